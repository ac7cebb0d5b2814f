import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** One file of a corpus, by the manifest's column names. A cell that does not apply is empty. */
export interface ManifestRow extends Record<string, string | undefined> {
  /** Relative to the corpus directory. */
  file: string;
}

function unquoteCell(cell: string): string {
  return /^".*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

/** Reads the rows of `MANIFEST.tsv` whose files are in `subdirectory`, such as `epub`. */
export async function readManifest(
  corpusDirectory: string,
  subdirectory: string,
): Promise<ManifestRow[]> {
  const text = await readFile(path.join(corpusDirectory, 'MANIFEST.tsv'), 'utf8');
  const [columnNames = [], ...rows] = text
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t').map(unquoteCell));
  return rows
    .map((cells) => columnNames.map((name, index) => [name, cells[index] ?? '']))
    .map((entries) => Object.fromEntries(entries) as ManifestRow)
    .filter((row) => row.file.startsWith(`${subdirectory}/`));
}
