import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { buildEpub } from '../../../dev/epub/buildEpub';
import { generateChapters, generatePng } from '../../../dev/epub/generateContent';

const tone = readFileSync(path.join(__dirname, '../../fixtures/tone-40s.mp3'));

export const photo = Buffer.from(generatePng(200, 300, 3));
export const epub = Buffer.from(
  buildEpub({
    title: 'Heidi',
    authors: ['Johanna Spyri'],
    chapters: generateChapters(2, 5),
    resources: { 'cover.png': photo },
    coverFileName: 'cover.png',
  }),
);

/** A playable MP3 of about 40 kB for each repetition. */
export function createTrack(repetitionCount = 1): Buffer {
  return Buffer.concat(Array(repetitionCount).fill(tone));
}

export function createPickedFile(name: string, buffer: Buffer) {
  return { name, buffer, mimeType: 'application/octet-stream' };
}

export function getFileRows(page: Page): Locator {
  return page.getByTestId('file-row').filter({ visible: true });
}

/** Records the offset of each chunk of an upload or download. Only the first chunk is answered until `release`. */
export async function stallAfterFirstChunk(page: Page) {
  const offsets: number[] = [];
  let isStalling = true;
  await page.route(/\/api\/.*files/, async (route) => {
    const request = route.request();
    const offsetText =
      new URL(request.url()).searchParams.get('offset') ??
      request.headers().range?.match(/\d+/)?.[0];
    if (offsetText !== undefined) offsets.push(Number(offsetText));
    if (!isStalling || !Number(offsetText)) await route.fallback();
  });
  return { offsets, release: () => void (isStalling = false) };
}
