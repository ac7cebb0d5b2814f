import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createPoetryCommand } from '../../dev/commands/django';
import { serverDirectory } from '../../dev/commands/paths';
import { runCommand } from '../../dev/commands/processes';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../../dev/commands/startTemporaryServer';

const starterPath = path.join(serverDirectory, 'catalog/data/starter.jsonl');

function parseJsonLines<Row>(content: Buffer): Row[] {
  const lines = content.toString().split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line) as Row);
}

function normalizeTitle(title: string): string {
  return title
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Case, accents and punctuation may differ, and the reference may add a series or a subtitle. */
function isSameTitle(title: string, referenceTitle: string): boolean {
  const forms = [referenceTitle, referenceTitle.split('(')[0], referenceTitle.split(/[(:]/)[0]];
  return forms.some((form = '') => normalizeTitle(form) === normalizeTitle(title));
}

function checkStarterIsbns(referencePath: string): string[] {
  const references = parseJsonLines<{ isbn13: string; title: string }>(
    gunzipSync(readFileSync(referencePath)),
  );
  const entries = parseJsonLines<{ isbn?: string; title: string }>(readFileSync(starterPath));
  const entriesWithIsbn = entries.filter((entry) => entry.isbn);
  const failures = entriesWithIsbn
    .filter(
      ({ isbn, title }) =>
        !references.some((row) => row.isbn13 === isbn && isSameTitle(title, row.title)),
    )
    .map(({ isbn, title }) => `Starter ISBN ${isbn} is not in goodbooks with the title "${title}"`);
  const verifiedCount = entriesWithIsbn.length - failures.length;
  console.log(`Starter catalog: ${entries.length} entries, ${verifiedCount} verified ISBNs`);
  return failures;
}

/** Every line in the corpus has a title or a name, so none may be skipped. */
async function checkImport(server: TemporaryServer, args: string[]): Promise<string[]> {
  const command = ['python', 'manage.py', 'import_catalog', ...args];
  try {
    const output = await runCommand(createPoetryCommand(command, server.environment));
    console.log(output.trimEnd());
    return output.split('\n').filter((line) => /, [1-9][\d,]* skipped$/.test(line));
  } catch (error) {
    return [String(error)];
  }
}

/** Resolves with one message per failure. */
export async function checkCatalog(corpusDirectory: string): Promise<string[]> {
  const getPath = (name: string): string => path.resolve(corpusDirectory, 'catalog', name);
  const goodbooksPath = getPath('goodbooks.jsonl.gz');
  const server = await startTemporaryServer({ workerCount: 1 });
  try {
    return [
      ...checkStarterIsbns(goodbooksPath),
      ...(await checkImport(server, [goodbooksPath])),
      ...(await checkImport(server, [
        getPath('openlibrary-editions.txt'),
        `--authors=${getPath('openlibrary-authors.txt')}`,
      ])),
    ];
  } finally {
    await server.stop();
  }
}
