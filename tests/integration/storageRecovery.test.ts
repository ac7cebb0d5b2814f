import { loadPreferencesStore } from '../../src/state/preferencesStore';
import { createMemoryStorage } from '../support/memoryDevice';
import { addTestBook, addTestLog, createTestFamily } from '../support/testFamily';
import { createTransferFamily, generateTrack } from '../support/transferPhone';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

function findStorageKey(phone, pattern) {
  return [...phone.device.storage.values.keys()].find((key) => pattern.test(key));
}

async function createFamilyWithQueuedLog() {
  const family = await createTestFamily();
  family.owner.setOnline(false);
  await addTestLog(family.owner, family.bookId);
  return family;
}

/** Returns the mock that keeps `getAllKeys` failing until it is restored. */
async function restartWithUnlistableStorage(phone) {
  const mock = jest.spyOn(phone.device.storage, 'getAllKeys');
  mock.mockRejectedValue(new Error('I/O error'));
  await phone.restartApp();
  return mock;
}

describe('a write queue that fails to load', () => {
  test('is reported, even while the server answers', async () => {
    const { owner } = await createFamilyWithQueuedLog();
    await restartWithUnlistableStorage(owner);

    owner.setOnline(true);
    await owner.sync();

    expect(owner.engine.statusStore.getState().problem).toBe('storage');
  });

  test('leaves the cached shelf visible', async () => {
    const { owner } = await createFamilyWithQueuedLog();
    await restartWithUnlistableStorage(owner);
    expect(owner.tables.books.size).toBe(1);
  });

  test('is sent without a restart once storage works', async () => {
    const { owner, member } = await createFamilyWithQueuedLog();
    (await restartWithUnlistableStorage(owner)).mockRestore();

    owner.setOnline(true);
    await owner.sync();
    await member.sync();

    expect(member.tables.reading_logs.size).toBe(1);
  });

  test('takes a new offline write after the stored ones once storage works', async () => {
    const { owner } = await createFamilyWithQueuedLog();
    (await restartWithUnlistableStorage(owner)).mockRestore();

    await addTestBook(owner);

    expect(owner.writes.map(({ write }) => write.type)).toEqual(['create_log', 'create_book']);
  });
});

test('a queued write that was unreadable at launch is read again in the next cycle', async () => {
  const { owner } = await createFamilyWithQueuedLog();
  const { values } = owner.device.storage;
  const key = findStorageKey(owner, /queue/);
  const text = values.get(key);
  values.set(key, '');
  await owner.restartApp();

  values.set(key, text);
  await owner.sync();

  expect(owner.tables.reading_logs.size).toBe(1);
});

test('a queued write without its payload counts as unreadable', async () => {
  const { owner } = await createFamilyWithQueuedLog();
  const queued = { ...owner.writes[0], write: { type: 'create_log' } };
  owner.device.storage.values.set(findStorageKey(owner, /queue/), JSON.stringify(queued));

  await owner.restartApp();

  expect(owner.engine.queue.store.getState()).toEqual({ writes: [], unreadableCount: 1 });
});

test('a corrupt upload record does not hide the other uploads', async () => {
  const { tom, bookId } = await createTransferFamily();
  tom.phone.setOnline(false);
  const corruptId = await tom.enqueueUpload('audio', bookId, generateTrack());
  const intactId = await tom.enqueueUpload('audio', bookId, generateTrack());
  tom.phone.device.storage.values.set(findStorageKey(tom.phone, new RegExp(corruptId)), 'null');

  await tom.restartApp();

  expect(tom.uploads).toMatchObject([{ id: intactId }]);
});

test.each(['{', '{"state":{"appearance":"sepia","language":7},"version":0}'])(
  'the stored preferences %s load as the defaults',
  async (text) => {
    const storage = createMemoryStorage(new Map([['v1/preferences', text]]));
    const store = await loadPreferencesStore(storage);
    expect(store.getState()).toEqual({ appearance: 'system', language: 'system' });
  },
);
