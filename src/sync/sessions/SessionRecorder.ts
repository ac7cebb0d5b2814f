import { z } from 'zod';
import { createStore } from 'zustand';
import type { Device, KeyValueStorage } from '../../device/types';
import { listManagedChildren } from '../../domain/profiles';
import { getReadingState, getStateId } from '../../domain/readingState';
import type { SyncEngine } from '../SyncEngine';
import { ReadingSession, type LogOwner, type LogRequest } from './ReadingSession';

export interface SessionSubject {
  memberId: string;
  bookId: string;
  source: 'reader' | 'audio';
}

const checkpointSchema = z.array(z.looseObject({ id: z.string(), book_id: z.string() }));

/** A corrupt checkpoint gives no logs, so that it cannot block the others. */
function parseCheckpoint(text: string | null): LogRequest[] {
  try {
    return checkpointSchema.parse(JSON.parse(text ?? '')) as LogRequest[];
  } catch (error) {
    console.warn('session checkpoint is unreadable', error);
    return [];
  }
}

/** Turns reader and listening time into logs. */
export class SessionRecorder {
  /** The "Reading with" choice by reading state id. The reader and the player share it. */
  readonly companionStore = createStore<Partial<Record<string, string[]>>>(() => ({}));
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
      listCompanions: () => this.listCompanions(memberId, bookId),
      claimTime:
        source === 'audio'
          ? (durationMs) => this.claimListeningTime(memberId, durationMs)
          : this.createReaderTimeClaim(memberId),
      enqueueLog: (log) => this.enqueueLog(log),
    });
  }

  /** Credits `childIds` with the member's time in the book from now on, until the app ends. */
  setCompanions(memberId: string, bookId: string, childIds: string[]): void {
    this.companionStore.setState({ [getStateId(memberId, bookId)]: childIds });
  }

  /** Logs the sessions that a kill interrupted. A log that was already queued counts once. */
  async recoverSessions(): Promise<void> {
    for (const key of await this.storage.getAllKeys()) {
      const logs = parseCheckpoint(await this.storage.getItem(key));
      for (const log of logs) await this.enqueueLog(log);
      await this.storage.removeItems([key]);
    }
  }

  private listCompanions(memberId: string, bookId: string): LogOwner[] {
    const childIds = this.companionStore.getState()[getStateId(memberId, bookId)];
    if (!childIds) return [];
    const { tables } = this.engine.getSnapshot();
    return listManagedChildren(tables.members, memberId)
      .filter(({ id }) => childIds.includes(id))
      .map(({ id }) => ({
        member_id: id,
        read_index: getReadingState(tables, id, bookId).read_index,
      }));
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
