import { expectError } from './support/assertions';
import { createBook, createFamily, createOwner, fetchRows } from './support/factories';

function sendImport(caller, text, { memberId = caller.memberId, isDryRun = false } = {}) {
  return caller.post(`/imports?member_id=${memberId}&dry_run=${isDryRun}`, text);
}

async function fetchTitles(caller) {
  return (await fetchRows(caller)).books.map(({ title }) => title).sort();
}

test('an import adds new books, matches others and explains the rest', async () => {
  const owner = await createOwner();
  await createBook(owner);
  const lines = [
    'Title,Author,ISBN',
    ',Nobody,',
    'MATILDA,Roald Dahl,',
    '"Salt, Smoke",Kit Hays,12345',
    '"Salt, Smoke",Kit Hays,',
  ];

  const { status, body } = await sendImport(owner, lines.join('\n'));

  expect(status).toBe(200);
  expect(body).toEqual({
    refusal: null,
    summary: {
      file_format: 'spreadsheet',
      row_count: 4,
      added_book_count: 1,
      matched_book_count: 1,
      skipped_count: 2,
      status_count: 0,
      undated_count: 0,
      review_count: 0,
      warning_count: 1,
      skipped_rows: [
        { row_number: 2, title: '', reason: 'missing_title' },
        { row_number: 5, title: 'Salt, Smoke', reason: 'duplicate_row' },
      ],
      warnings: [{ row_number: 4, title: 'Salt, Smoke', reason: 'invalid_isbn' }],
    },
  });
  expect(await fetchTitles(owner)).toEqual(['Matilda', 'Salt, Smoke']);
});

test('a dry run saves nothing', async () => {
  const owner = await createOwner();

  const { body } = await sendImport(owner, 'Title\nHeidi', { isDryRun: true });

  expect(body.summary.added_book_count).toBe(1);
  expect(await fetchTitles(owner)).toEqual([]);
});

test('a repeated import adds nothing', async () => {
  const owner = await createOwner();
  await sendImport(owner, 'Title\nHeidi');

  const { body } = await sendImport(owner, 'Title\nHeidi');

  expect(body.summary).toMatchObject({ added_book_count: 0, matched_book_count: 1 });
  expect(await fetchTitles(owner)).toEqual(['Heidi']);
});

test.each([
  ['no_title_column', 'Heidi,Johanna Spyri'],
  ['no_rows', 'Title,Author\n'],
  ['not_csv', 'PK\x03\x04'],
  ['too_many_rows', `Title\n${'Heidi\n'.repeat(20_001)}`],
])('a file is refused with the cause %s', async (cause, text) => {
  const { status, body } = await sendImport(await createOwner(), text);

  expect(status).toBe(200);
  expect(body).toEqual({ refusal: { cause, row_number: null, value: null }, summary: null });
});

test('a member may not import for another member', async () => {
  const { owner, member } = await createFamily();

  const reply = await sendImport(member, 'Title\nHeidi', { memberId: owner.memberId });

  expectError(reply, 403, 'forbidden');
});
