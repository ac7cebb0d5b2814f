import type { FileStore } from '../../device/files';
import { parseCachedBook, parseEpub } from '../../epub/parseEpub';
import type { ByteSource, EpubBook } from '../../epub/types';

const INDEX_FILE_NAME = 'index.json';

/** Parses `source` once, and keeps the index in `directory`. Rejects with an `EpubError`. */
export async function loadEpub(
  files: FileStore,
  source: ByteSource,
  directory: string,
): Promise<EpubBook> {
  const indexPath = `${directory}/${INDEX_FILE_NAME}`;
  const cachedEpub = parseCachedBook(await files.readText(indexPath).catch(() => ''), source);
  if (cachedEpub) return cachedEpub;

  const epub = await parseEpub(source);
  // The index only saves time, so a full disk must not keep the book from opening.
  await files.writeText(indexPath, JSON.stringify(epub)).catch(() => undefined);
  return epub;
}
