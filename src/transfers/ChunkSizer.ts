import { UnreachableError } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../api/transport';
import type { Clock } from '../device/types';

const MIN_CHUNK_BYTES = 16 * 1024;
const FIRST_CHUNK_BYTES = 256 * 1024;
const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
const MAX_CHANGE_FACTOR = 4;
/** Leaves room for the link to become four times slower. */
const TARGET_DURATION_MS = REQUEST_TIMEOUT_MS / 4;

/** Adapts the size of a chunk to the link's speed, so that each request fits its timeout. */
export class ChunkSizer {
  private readonly clock: Clock;
  private chunkSizeBytes = FIRST_CHUNK_BYTES;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Calls `send` with the length of the next chunk, and measures it. */
  async sendChunk<Result>(
    remainingBytes: number,
    send: (length: number) => Promise<Result>,
  ): Promise<Result> {
    const length = Math.min(this.chunkSizeBytes, remainingBytes);
    const startMs = this.clock.getNow().getTime();
    try {
      const result = await send(length);
      const durationMs = Math.max(1, this.clock.getNow().getTime() - startMs);
      const factor = Math.min(MAX_CHANGE_FACTOR, TARGET_DURATION_MS / durationMs);
      // A file's last chunk can be tiny, which says little about the link.
      if (length < remainingBytes) this.setChunkSize(length * factor);
      return result;
    } catch (error) {
      // A proxy that limits the body's size shows as an unexpected reply, so that shrinks it too.
      if (error instanceof UnreachableError) this.setChunkSize(length / MAX_CHANGE_FACTOR);
      throw error;
    }
  }

  private setChunkSize(sizeBytes: number): void {
    this.chunkSizeBytes = Math.round(
      Math.min(MAX_CHUNK_BYTES, Math.max(MIN_CHUNK_BYTES, sizeBytes)),
    );
  }
}
