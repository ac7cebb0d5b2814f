import { EMPTY_TABLES } from '../../../src/domain/tables';
import { TablesDraft } from '../../../src/domain/TablesDraft';
import { TableCache } from '../../../src/sync/TableCache';
import { createMemoryStorage } from '../../support/memoryDevice';

async function saveBooks(cache, base, books, cursor) {
  const draft = new TablesDraft(base);
  for (const book of books) draft.putRow('books', book);
  const tables = draft.buildTables();
  await cache.savePull({ tables, draft, cursor, isReset: base === EMPTY_TABLES });
  return tables;
}

async function reloadCache(storage) {
  const cache = new TableCache(storage);
  await cache.loadManifest();
  const { books } = await cache.loadTables(['books']);
  return { cursor: cache.getCursor(), books: [...books.values()] };
}

test('no stored value reaches 1 MB', async () => {
  const storage = createMemoryStorage();
  const books = Array.from({ length: 500 }, (_, id) => ({ id: `${id}`, title: '书'.repeat(4000) }));

  await saveBooks(new TableCache(storage), EMPTY_TABLES, books, 'c1');

  const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect((await reloadCache(storage)).books).toEqual(books);
});

test('repeated edits do not grow the cache without bound', async () => {
  const storage = createMemoryStorage();
  const cache = new TableCache(storage);
  let tables = EMPTY_TABLES;

  for (let index = 0; index < 200; index++) {
    tables = await saveBooks(cache, tables, [{ id: 'a', title: `${index}` }], `c${index}`);
  }

  expect(storage.values.size).toBeLessThan(60);
  expect((await reloadCache(storage)).books).toEqual([{ id: 'a', title: '199' }]);
});

test('a kill before the manifest is written leaves the previous cache', async () => {
  const storage = createMemoryStorage();
  const cache = new TableCache(storage);
  await saveBooks(cache, EMPTY_TABLES, [{ id: 'a' }], 'c1');
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key === 'manifest' ? Promise.reject(new Error('killed')) : setItem(key, value);

  await expect(saveBooks(cache, EMPTY_TABLES, [{ id: 'b' }], 'c2')).rejects.toThrow('killed');

  expect(await reloadCache(storage)).toEqual({ cursor: 'c1', books: [{ id: 'a' }] });
});

test('a cache written before a table existed keeps its rows and asks for a full sync', async () => {
  const storage = createMemoryStorage();
  await saveBooks(new TableCache(storage), EMPTY_TABLES, [{ id: 'a' }], 'c1');
  const manifest = JSON.parse(storage.values.get('manifest'));
  delete manifest.tables.reading_logs;
  storage.values.set('manifest', JSON.stringify(manifest));

  expect(await reloadCache(storage)).toEqual({ cursor: null, books: [{ id: 'a' }] });
});
