import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type { ApiMember } from '../../../dev/demo/apiActions';
import { getAudioOutput } from './deviceControls';
import { getLocalDate, type TestApi } from './TestApi';

export const AUDIOBOOK_TITLE = 'Peter Pan';

export function uploadTone(
  api: TestApi,
  member: ApiMember,
  bookId: string,
  track: { title: string; fixture: string; kind: 'audio' | 'narration' },
): Promise<string> {
  const { title, fixture, kind } = track;
  const bytes = readFileSync(`tests/fixtures/${fixture}`);
  return api.uploadFile(member, bookId, { kind, title, bytes, fileName: `${title} ${fixture}` });
}

/** A book with two 40-second tracks: "Chapter 1" is an MP3 and "Chapter 2" an M4A. */
export async function createAudiobook(api: TestApi) {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: AUDIOBOOK_TITLE, authors: ['J. M. Barrie'] });
  const trackIds: string[] = [];
  for (const [title, fixture] of [
    ['Chapter 1', 'tone-40s.mp3'],
    ['Chapter 2', 'tone-40s.m4a'],
  ] as const) {
    trackIds.push(await uploadTone(api, owner, bookId, { title, fixture, kind: 'audio' }));
  }
  return { owner, bookId, lastTrackId: trackIds.at(-1)! };
}

/** Saves a position, as another of the member's devices would. */
export async function saveAudioPosition(
  member: ApiMember,
  bookId: string,
  audio: { track_id: string; seconds: number },
): Promise<void> {
  await member.client.PUT('/books/{book_id}/position', {
    params: { path: { book_id: bookId } },
    body: {
      audio,
      member_id: member.memberId,
      read_index: 0,
      progress_pct: null,
      date: getLocalDate(),
      changed_at: new Date().toISOString(),
    },
  });
}

/** Waits until the audio output's position advances. */
export async function expectAudible(page: Page): Promise<void> {
  await expect.poll(async () => (await getAudioOutput(page)).isPlaying).toBe(true);
  const { positionSeconds } = await getAudioOutput(page);
  await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(positionSeconds + 0.2);
}

export async function getPositionSeconds(page: Page): Promise<number> {
  return (await getAudioOutput(page)).positionSeconds;
}

export async function dragPositionToEnd(page: Page): Promise<void> {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 5, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

export async function waitForRecordedSeconds(page: Page, minimumSeconds: number): Promise<void> {
  await expect
    .poll(async () => Number((await page.getByRole('timer').innerText()).split(':')[1]))
    .toBeGreaterThanOrEqual(minimumSeconds);
}
