import { UnreachableError } from '../../../src/api/errors';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/transport';
import { ChunkSizer } from '../../../src/transfers/ChunkSizer';
import { createTestClock } from '../../support/memoryDevice';

/** Sends chunks over a simulated link, and returns the length of the eighth. */
async function measureChunkLength(bytesPerSecond) {
  const clock = createTestClock();
  const sizer = new ChunkSizer(clock);
  let lastLength;
  async function sendChunk(length) {
    const durationMs = (1000 * length) / bytesPerSecond;
    lastLength = length;
    clock.advanceBy(Math.min(durationMs, REQUEST_TIMEOUT_MS));
    if (durationMs > REQUEST_TIMEOUT_MS) throw new UnreachableError('timeout');
  }
  for (let count = 0; count < 8; count++)
    await sizer.sendChunk(2 ** 30, sendChunk).catch(() => undefined);
  return lastLength;
}

test.each([4_000, 50_000, 500_000])(
  'a chunk takes under half the timeout at %i bytes a second',
  async (bytesPerSecond) => {
    const durationMs = (1000 * (await measureChunkLength(bytesPerSecond))) / bytesPerSecond;
    expect(durationMs).toBeLessThan(REQUEST_TIMEOUT_MS / 2);
  },
);

test("a chunk on a fast link stops at the server's limit of 8 MB", async () => {
  expect(await measureChunkLength(100_000_000)).toBe(8 * 1024 * 1024);
});
