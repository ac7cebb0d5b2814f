import { randomUUID } from 'node:crypto';
import { expectError, expectFieldErrors, expectNoContent } from './support/assertions';
import { changeStatus, createBook, createFamily, fetchState } from './support/factories';

const epub = { file_id: randomUUID(), cfi: 'epubcfi(/6/2!/4/2/1:0)', pct: 12.5 };
const audio = { track_id: randomUUID(), seconds: 61.5 };

let owner;
let member;
let book;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
});

beforeEach(async () => {
  book = await createBook(owner);
});

function putPosition(fields, bookId = book.id) {
  return owner.put(`/books/${bookId}/position`, {
    member_id: owner.memberId,
    read_index: 0,
    date: '2024-03-10',
    changed_at: '2024-03-10T19:00:00Z',
    progress_pct: 12,
    ...fields,
  });
}

test('an EPUB position sets the progress and leaves the status at want', async () => {
  expectNoContent(await putPosition({ epub }));
  expect(await fetchState(owner, book)).toMatchObject({
    status: 'want',
    progress_pct: 12,
    last_read_on: '2024-03-10',
    epub_file_id: epub.file_id,
    epub_cfi: epub.cfi,
    epub_pct: 12.5,
  });
});

test('an audio position keeps the EPUB position', async () => {
  await putPosition({ epub });
  await putPosition({ audio });
  expect(await fetchState(owner, book)).toMatchObject({
    epub_cfi: epub.cfi,
    audio_track_id: audio.track_id,
    audio_position_seconds: 61.5,
  });
});

test('an older position is ignored', async () => {
  await putPosition({ epub });
  const older = {
    epub: { ...epub, pct: 80 },
    progress_pct: 80,
    changed_at: '2024-03-10T18:00:00Z',
  };
  expectNoContent(await putPosition(older));
  expect(await fetchState(owner, book)).toMatchObject({ epub_pct: 12.5, progress_pct: 12 });
});

test('a position of another reading is ignored', async () => {
  await changeStatus(owner, book);
  expectNoContent(await putPosition({ epub, read_index: 1 }));
  expect(await fetchState(owner, book)).toMatchObject({ epub_cfi: null, progress_pct: 0 });
});

test('a position at the end does not finish the book', async () => {
  await changeStatus(owner, book);
  await putPosition({ epub, progress_pct: 100 });
  expect(await fetchState(owner, book)).toMatchObject({ status: 'reading', progress_pct: 99 });
});

test.each([
  ['neither epub nor audio', {}, { epub: 'required', audio: 'required' }],
  ['both epub and audio', { epub, audio }, { epub: 'invalid', audio: 'invalid' }],
  ['a pct over 100', { epub: { ...epub, pct: 101 } }, { epub: 'out_of_range' }],
  ['negative seconds', { audio: { ...audio, seconds: -1 } }, { audio: 'out_of_range' }],
])('a position with %s is refused', async (_name, fields, expectedErrors) => {
  expectFieldErrors(await putPosition(fields), expectedErrors);
});

test("another member's position is forbidden", async () => {
  expectError(await putPosition({ epub, member_id: member.memberId }), 403, 'forbidden');
});

test('a position in an unknown book is not found', async () => {
  expectError(await putPosition({ epub }, randomUUID()), 404, 'not_found');
});
