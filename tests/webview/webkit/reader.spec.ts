import { expect, test } from '@playwright/test';
import { buildEpub } from '../../../dev/epub/buildEpub';
import { generateChapters } from '../../../dev/epub/generateContent';
import { HarnessServer } from '../../../dev/epub/HarnessServer';
import {
  expectWholeLastPage,
  LAST_PAGE_CASES,
  LONG_BOOK,
  readToLastPage,
} from '../support/lastPage';
import { buildUntrustedBook, readUntrustedBook, startRemoteServer } from '../support/untrustedBook';
import { WebKitSession } from '../support/WebKitSession';

let server: HarnessServer;
let session: WebKitSession;

test.beforeAll(async () => {
  server = await HarnessServer.start();
  session = await WebKitSession.start();
});

test.beforeEach(() => session.goTo(server.harnessUrl));

test.afterAll(async () => {
  session?.stop();
  await server.close();
});

for (const { name, options } of LAST_PAGE_CASES) {
  test(`R2: the last page is whole at ${name}`, async () => {
    const book = server.addBook(LONG_BOOK);
    expectWholeLastPage(await session.evaluate(readToLastPage, { ...book, ...options }));
  });
}

test('R5: a book runs no script and makes no request', async () => {
  const remote = await startRemoteServer();
  const result = await session.evaluate(
    readUntrustedBook,
    server.addBook(buildUntrustedBook(remote.url)),
  );
  remote.close();
  expect(result).toEqual({ texts: ['Harmless', 'Harmless'], title: '' });
  expect(remote.getConnectionCount()).toBe(0);
});

const VERTICAL_HEAD = '<style>html { writing-mode: vertical-rl }</style>';
const DIRECTIONS = {
  horizontal: '',
  vertical: VERTICAL_HEAD,
  'right-to-left': '<style>html { direction: rtl }</style>',
};

for (const mode of ['paged', 'scroll'] as const) {
  for (const [direction, head] of Object.entries(DIRECTIONS)) {
    test(`${direction} text reads to its last word in ${mode} mode`, async () => {
      const chapters = generateChapters(3, 12).map((chapter) => ({ ...chapter, head }));
      chapters[2].body += '<p>Finis</p>';
      const book = server.addBook(buildEpub({ chapters }));
      const options = { ...book, size: { width: 390, height: 700 }, settings: { mode } };
      const { words } = await session.evaluate(readToLastPage, options);
      expect(words.at(-1)).toMatchObject({ text: 'Finis', isWhole: true });
    });
  }
}
