import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import { getReviewId } from '../../src/domain/reviewMutations';
import { getWordId } from '../../src/domain/wordMutations';
import type { ApiMember } from './apiActions';

type ReviewBody = Schemas['ReviewRequest'];
type ExcerptBody = Schemas['ExcerptCreateRequest'];
type WordBody = Schemas['WordSaveRequest'];
type WordReviewBody = Schemas['WordReviewRequest'];

export type ReviewFields = Pick<ReviewBody, 'rating'> & Partial<ReviewBody>;
export type ExcerptFields = Pick<ExcerptBody, 'text'> & Partial<ExcerptBody>;
export type WordFields = Pick<WordBody, 'headword'> & Partial<WordBody>;
export type WordReviewFields = Pick<WordReviewBody, 'result'> & Partial<WordReviewBody>;

export interface FileFields {
  kind: 'epub' | 'audio' | 'narration';
  fileName: string;
  bytes: Uint8Array;
  title?: string;
}

const chunkSizeBytes = 8 * 1024 * 1024;

/** Resolves with the file's id. */
export async function uploadFile(
  member: ApiMember,
  bookId: string,
  { kind, fileName, bytes, title }: FileFields,
): Promise<string> {
  const query = {
    upload_id: randomUUID(),
    member_id: member.memberId,
    size_bytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    file_name: fileName,
    kind,
    title,
  };
  for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
    await member.client.POST('/books/{book_id}/files', {
      params: { path: { book_id: bookId }, query: { ...query, offset } },
      headers: { 'Content-Type': 'application/octet-stream' },
      // The generated type of a binary body is string, so the serializer supplies the bytes.
      body: '',
      bodySerializer: () => bytes.subarray(offset, offset + chunkSizeBytes),
    });
  }
  return query.upload_id;
}

/** Resolves with the review's id. */
export async function saveReview(
  member: ApiMember,
  bookId: string,
  fields: ReviewFields,
): Promise<string> {
  await member.client.PUT('/books/{book_id}/review', {
    params: { path: { book_id: bookId } },
    body: { member_id: member.memberId, text: '', changed_at: new Date().toISOString(), ...fields },
  });
  return getReviewId(member.memberId, bookId);
}

/** Resolves with the excerpt's id. */
export async function createExcerpt(
  member: ApiMember,
  bookId: string,
  fields: ExcerptFields,
): Promise<string> {
  const body: ExcerptBody = {
    id: randomUUID(),
    member_id: member.memberId,
    book_id: bookId,
    changed_at: new Date().toISOString(),
    ...fields,
  };
  await member.client.POST('/excerpts', { body });
  return body.id;
}

/** Resolves with the share's id. */
export async function publishShare(
  member: ApiMember,
  kind: Schemas['ShareKind'],
  itemId: string,
): Promise<string> {
  const shareId = randomBytes(32).toString('hex');
  await member.client.PUT('/shares/{share_id}', {
    params: { path: { share_id: shareId } },
    body: { member_id: member.memberId, kind, item_id: itemId },
  });
  return shareId;
}

/** Resolves with the word's id. `lang` defaults to `zh` for a Chinese headword, else to `en`. */
export async function saveWord(
  member: ApiMember,
  bookId: string,
  fields: WordFields,
): Promise<string> {
  const body: WordBody = {
    member_id: member.memberId,
    book_id: bookId,
    book_title: '',
    lang: /\p{Script=Han}/u.test(fields.headword) ? 'zh' : 'en',
    readings: [],
    chosen_reading_index: null,
    definition: '',
    is_definition_pending: false,
    context: '',
    epub_cfi: null,
    epub_file_id: null,
    changed_at: new Date().toISOString(),
    ...fields,
  };
  await member.client.PUT('/words', { body });
  return getWordId(body);
}

export async function createWordReview(
  member: ApiMember,
  wordId: string,
  fields: WordReviewFields,
): Promise<void> {
  await member.client.POST('/word-reviews', {
    body: {
      id: randomUUID(),
      member_id: member.memberId,
      word_id: wordId,
      reviewed_at: new Date().toISOString(),
      ...fields,
    },
  });
}
