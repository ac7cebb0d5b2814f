import { expect } from '@playwright/test';
import { buildEpub } from '../../../dev/epub/buildEpub';
import { generateParagraphs } from '../../../dev/epub/generateContent';
import type { HarnessOptions } from '../../../dev/epub/harnessPage';

const SIDE_PADDING_PX = 24;

/** Enough pages for a fraction of a pixel on each to add up, then an element taller than a page. */
export const LONG_BOOK = buildEpub({
  chapters: [
    {
      title: 'Only',
      body: `${generateParagraphs(600)}<p>Finis.</p><div style="height: 900px"></div>`,
    },
  ],
});

export const LAST_PAGE_CASES = [
  { width: 320, fontScale: 1 },
  { width: 393, fontScale: 1.3 },
  { width: 411, fontScale: 2 },
  { width: 744, fontScale: 0.8 },
].map(({ width, fontScale }) => ({
  name: `width ${width} and font scale ${fontScale}`,
  options: { size: { width, height: 700 }, settings: { fontScale } },
}));

/** Runs in the harness page. */
export async function readToLastPage(options: HarnessOptions) {
  const { harness } = window;
  await harness.open(options);
  await harness.turnToEnd();
  const eventAfterEnd = await harness.waitForRelocation(() => harness.host.turnPage('next'));
  const endEvents = harness.events.filter(
    (event) => event.type === 'relocated' && event.cause === 'pageTurn' && event.location.isAtEnd,
  );
  return {
    words: harness.probe.getVisibleWords(),
    percentage: harness.location.percentage,
    eventTypeAfterEnd: eventAfterEnd.type,
    endEventCount: endEvents.length,
    devicePixelRatio,
  };
}

export function expectWholeLastPage(result: Awaited<ReturnType<typeof readToLastPage>>) {
  expect(result.words.at(-1)?.text).toBe('Finis.');
  expect(result.words.filter((word) => !word.isWhole)).toEqual([]);
  expect(Math.abs(result.words.at(-1)!.left - SIDE_PADDING_PX)).toBeLessThan(1.5);
  expect(result).toMatchObject({
    percentage: 100,
    eventTypeAfterEnd: 'turnedPastEnd',
    endEventCount: 1,
  });
}
