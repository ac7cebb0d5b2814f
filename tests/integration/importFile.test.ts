import { importFile, MAX_IMPORT_BYTES } from '../../src/features/imports/importFile';
import { createMemoryFiles } from '../support/memoryFiles';
import { createHtmlResponse, createTestFamily } from '../support/testFamily';

const TEXT = 'Title\nMomo';

async function sendFile(phone, { sizeBytes = TEXT.length, isDryRun = false } = {}) {
  const file = { path: 'picked/books.csv', name: 'books.csv', sizeBytes };
  const { engine, device } = phone;
  const files = createMemoryFiles({ fetch: device.fetch });
  await files.writeText(file.path, TEXT);
  return importFile(engine.api, files, { file, memberId: engine.memberId, isDryRun });
}

function listTitles(phone) {
  return phone.listRows('books').map(({ title }) => title);
}

test('an imported book reaches another member', async () => {
  const { owner, member } = await createTestFamily();

  await sendFile(owner);
  await member.sync();

  expect(listTitles(member)).toContain('Momo');
});

test('a preview saves nothing', async () => {
  const { owner } = await createTestFamily();

  const { summary } = await sendFile(owner, { isDryRun: true });
  await owner.sync();

  expect(summary.added_book_count).toBe(1);
  expect(listTitles(owner)).not.toContain('Momo');
});

test.each([
  [0, 'no_rows'],
  [MAX_IMPORT_BYTES + 1, 'too_large'],
])('a file of %i bytes is refused without a request', async (sizeBytes, cause) => {
  const { owner } = await createTestFamily();

  const { refusal } = await sendFile(owner, { sizeBytes });

  expect(refusal.cause).toBe(cause);
  expect(owner.requestLog).not.toContain('POST /imports');
});

test("a captive portal's page is not taken for a result", async () => {
  const { owner } = await createTestFamily();
  owner.interceptRequests(() => createHtmlResponse(200));

  await expect(sendFile(owner)).rejects.toMatchObject({ reason: 'unexpected_reply' });
});
