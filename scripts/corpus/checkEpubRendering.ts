import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createMemorySource } from '../../dev/epub/createMemorySource';
import { HarnessServer } from '../../dev/epub/HarnessServer';
import { launchChromium, PHONE_VIEWPORT } from '../../dev/epub/launchChromium';
import { formatHref } from '../../src/epub/href';
import { parseEpub } from '../../src/epub/parseEpub';
import { flattenToc } from '../../src/epub/toc';
import type { EpubBook } from '../../src/epub/types';
import { readManifest, type ManifestRow } from './manifest';

function compareWithManifest(book: EpubBook, row: ManifestRow): string[] {
  const isMixed = new Set(book.spine.map((item) => item.layout)).size > 1;
  const actualValues = {
    title: book.metadata.title,
    spine_item_count: String(book.spine.length),
    toc_entry_count: String(flattenToc(book.toc).length),
    layout: isMixed ? 'mixed' : book.layout,
    page_progression: book.pageProgression,
  };
  return Object.entries(actualValues)
    .filter(([column, actual]) => actual !== row[column])
    .map(([column, actual]) => `${column} is "${actual}", expected "${row[column]}"`);
}

async function checkSpineItem(page: Page, book: EpubBook, spineIndex: number): Promise<string[]> {
  const href = formatHref({ path: book.spine[spineIndex]!.path, fragment: null });
  const shown = await page.evaluate(async (href) => {
    const { harness } = window;
    await harness.waitForRelocation(() => harness.host.goTo({ href }));
    const { probe, location } = harness;
    return {
      spineIndex: location.spineIndex,
      itemCount: probe.getVisibleWords().length + probe.getVisibleElements('img, svg').length,
      hasContent: probe
        .getDocuments()
        .some(({ body }) => body.textContent.trim() || body.querySelector('img, svg')),
      hasParserError: probe.getDocuments().some((doc) => doc.querySelector('parsererror')),
    };
  }, href);
  if (shown.spineIndex !== spineIndex) return [`${href} opened spineIndex ${shown.spineIndex}`];
  if (shown.hasParserError) return [`${href} shows a parser error`];
  return shown.hasContent && shown.itemCount === 0 ? [`${href} shows a blank page`] : [];
}

/** Pages from the start to the end, and returns what went wrong on the way. */
async function checkPaging(page: Page): Promise<string[]> {
  const events = await page.evaluate(async () => {
    const { harness } = window;
    await harness.waitForRelocation(() => harness.host.goTo({ percentage: 0 }));
    await harness.turnToEnd();
    return harness.events;
  });
  const percentages = events.flatMap((event) =>
    event.type === 'relocated' && event.cause === 'pageTurn' ? event.location.percentage : [],
  );
  const failures = events.flatMap((event) =>
    event.type === 'chapterFailed' || event.type === 'readerFailed' ? event.message : [],
  );
  const regression = percentages.find((value, index) => value < (percentages[index - 1] ?? 0));
  if (regression !== undefined) failures.push(`a page turn went back to percentage ${regression}`);
  return failures;
}

async function checkBook(page: Page, server: HarnessServer, bytes: Uint8Array, row: ManifestRow) {
  const book = await parseEpub(createMemorySource(bytes));
  const failures = compareWithManifest(book, row);
  await page.goto(server.harnessUrl);
  await page.evaluate((options) => window.harness.open(options), server.addBook(bytes));
  for (const spineIndex of book.spine.keys()) {
    failures.push(...(await checkSpineItem(page, book, spineIndex)));
  }
  return [...failures, ...(await checkPaging(page))];
}

/** Opens each EPUB of the corpus in the reader page. Returns one line for each failure. */
export async function checkEpubRendering(corpusDirectory: string): Promise<string[]> {
  const rows = await readManifest(corpusDirectory, 'epub');
  const browser = await launchChromium();
  const server = await HarnessServer.start();
  const failures: string[] = [];
  try {
    const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
    for (const row of rows) {
      const bytes = await readFile(path.join(corpusDirectory, row.file));
      const messages = await checkBook(page, server, bytes, row).catch((error) => [String(error)]);
      failures.push(...messages.map((message) => `${row.file}: ${message}`));
    }
  } finally {
    await browser.close();
    await server.close();
  }
  return failures;
}
