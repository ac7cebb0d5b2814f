import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, openAsBlob } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ApiMember } from '../../dev/demo/apiActions';

const CHUNK_SIZE_BYTES = 8 * 1024 * 1024;

async function calculateSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Adds a book, uploads the file to it in chunks, and resolves with the file's id. */
export async function uploadFileToNewBook(
  member: ApiMember,
  filePath: string,
  kind: 'epub' | 'audio',
): Promise<string> {
  const bookId = randomUUID();
  const fileName = path.basename(filePath);
  await member.client.POST('/books', {
    body: { id: bookId, member_id: member.memberId, title: fileName },
  });

  const content = await openAsBlob(filePath);
  const query = {
    upload_id: randomUUID(),
    member_id: member.memberId,
    size_bytes: content.size,
    sha256: await calculateSha256(filePath),
    file_name: fileName,
    kind,
  };
  let isComplete = false;
  for (let offset = 0; offset < content.size; offset += CHUNK_SIZE_BYTES) {
    const chunk = await content.slice(offset, offset + CHUNK_SIZE_BYTES).arrayBuffer();
    const { data } = await member.client.POST('/books/{book_id}/files', {
      params: { path: { book_id: bookId }, query: { ...query, offset } },
      headers: { 'Content-Type': 'application/octet-stream' },
      // The generated type of a binary body is `string`.
      body: '',
      bodySerializer: () => chunk,
    });
    isComplete = data?.is_complete ?? false;
  }
  if (!isComplete) {
    throw new Error(`The upload of ${filePath} is not complete after its last chunk`);
  }
  return query.upload_id;
}
