import type { Device, KeyValueStorage } from '../../device/types';
import { getReadingState } from '../../domain/readingState';
import type { SyncEngine } from '../SyncEngine';
import { ReadingSession, type LogRequest } from './ReadingSession';

export interface SessionSubject {
  memberId: string;
  bookId: string;
  source: 'reader' | 'audio';
}

/** Turns reader and listening time into logs. */
export class SessionRecorder {
  private readonly engine: SyncEngine;
  private readonly device: Pick<Device, 'clock' | 'createUuid'>;
  private readonly storage: KeyValueStorage;
  private readonly listeningMsByMember = new Map<string, number>();

  constructor(
    engine: SyncEngine,
    device: Pick<Device, 'clock' | 'createUuid'>,
    storage: KeyValueStorage,
  ) {
    this.engine = engine;
    this.device = device;
    this.storage = storage;
  }

  startSession({ memberId, bookId, source }: SessionSubject): ReadingSession {
    const { read_index } = getReadingState(this.engine.getSnapshot().tables, memberId, bookId);
    return new ReadingSession({
      device: this.device,
      storage: this.storage,
      logFields: { member_id: memberId, book_id: bookId, source, read_index },
      claimTime:
        source === 'audio'
          ? (durationMs) => this.claimListeningTime(memberId, durationMs)
          : this.createReaderTimeClaim(memberId),
      enqueueLog: (log) => this.enqueueLog(log),
    });
  }

  /** Logs the sessions that a kill interrupted. A log that was already queued counts once. */
  async recoverSessions(): Promise<void> {
    for (const key of await this.storage.getAllKeys()) {
      const logs = JSON.parse((await this.storage.getItem(key)) ?? '[]') as LogRequest[];
      for (const log of logs) await this.enqueueLog(log);
      await this.storage.removeItems([key]);
    }
  }

  private claimListeningTime(memberId: string, durationMs: number): number {
    this.listeningMsByMember.set(memberId, this.getListeningMs(memberId) + durationMs);
    return durationMs;
  }

  /** Reading while listening counts once: reader time counts only beyond the listening time. */
  private createReaderTimeClaim(memberId: string): (durationMs: number) => number {
    let offsetListeningMs = this.getListeningMs(memberId);
    return (durationMs) => {
      const listeningMs = this.getListeningMs(memberId);
      const overlapMs = Math.min(listeningMs - offsetListeningMs, durationMs);
      // Up to one tick carries over, because the two sources report at different moments.
      offsetListeningMs = Math.max(offsetListeningMs + overlapMs, listeningMs - durationMs);
      return durationMs - overlapMs;
    };
  }

  private getListeningMs(memberId: string): number {
    return this.listeningMsByMember.get(memberId) ?? 0;
  }

  private enqueueLog(body: LogRequest): Promise<void> {
    return this.engine.enqueueWrite({ type: 'create_log', body });
  }
}
