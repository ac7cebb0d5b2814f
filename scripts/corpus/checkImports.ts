import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { startTemporaryServer } from '../../dev/commands/startTemporaryServer';
import { createFamily, signUp, type ApiMember } from '../../dev/demo/apiActions';
import type { Schemas } from '../../src/api/types';
import { readManifest } from './manifest';

/** Throws if the server refuses the file. */
export async function importCsv(
  member: ApiMember,
  content: Buffer,
): Promise<Schemas['ImportSummary']> {
  const { data } = await member.client.POST('/imports', {
    params: { query: { member_id: member.memberId } },
    headers: { 'Content-Type': 'application/octet-stream' },
    // The generated type of a binary body is `string`, so the serializer supplies the bytes.
    body: '',
    bodySerializer: () => new Uint8Array(content),
  });
  if (!data?.summary) throw new Error(`The file was refused with cause ${data?.refusal?.cause}`);
  return data.summary;
}

/** Imports every CSV export of a corpus twice on a real server, and returns the failures. */
export async function checkImports(corpusDirectory: string): Promise<string[]> {
  const server = await startTemporaryServer();
  try {
    const failures: string[] = [];
    for (const [index, row] of (await readManifest(corpusDirectory, 'imports')).entries()) {
      const login = { email: `${index}@example.com`, password: 'corpus passphrase' };
      const account = await signUp(server, { ...login, displayName: 'Mei' });
      const owner = await createFamily(account, 'Reed');
      try {
        const content = await readFile(path.join(corpusDirectory, row.file));
        for (const expectedCount of [Number(row.row_count), 0]) {
          const { added_book_count: count } = await importCsv(owner, content);
          if (count !== expectedCount) {
            throw new Error(`added_book_count is ${count}, expected ${expectedCount}`);
          }
        }
      } catch (error) {
        failures.push(`${row.file}: ${String(error)}`);
      }
    }
    return failures;
  } finally {
    await server.stop();
  }
}
