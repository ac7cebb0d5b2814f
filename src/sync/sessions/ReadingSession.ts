import type { Schemas } from '../../api/types';
import type { Device, KeyValueStorage } from '../../device/types';
import { splitByLocalDate } from '../../domain/localDate';

const MIN_SESSION_MS = 60_000;
const CHECKPOINT_INTERVAL_MS = 15_000;
const MAX_LOG_SECONDS = 86_400;

export type LogRequest = Schemas['LogCreateRequest'];

export type LogOwner = Pick<LogRequest, 'member_id' | 'read_index'>;

export interface ReadingSessionOptions {
  device: Pick<Device, 'clock' | 'createUuid'>;
  /** Holds one checkpoint per session: the logs that it would write if it ended now. */
  storage: KeyValueStorage;
  logFields: Pick<LogRequest, 'member_id' | 'book_id' | 'source' | 'read_index'>;
  /** Returns the children who are credited at this moment, besides the member. */
  listCompanions(): LogOwner[];
  /** Returns the part of `durationMs` that no other session has counted. */
  claimTime(durationMs: number): number;
  enqueueLog(log: LogRequest): Promise<void>;
}

/** The time on one date with one set of companions. It becomes one log per member. */
interface SessionPart {
  date: string;
  logs: (LogOwner & Pick<LogRequest, 'id' | 'group_id'>)[];
  startedAt: string;
  durationMs: number;
}

/** The time spent in the reader or the player on one book. Under 60 s in total writes no log. */
export class ReadingSession {
  private readonly options: ReadingSessionOptions;
  private checkpointKey: string;
  private partsByKey = new Map<string, SessionPart>();
  private totalMs = 0;
  private totalMsAtCheckpoint = 0;

  constructor(options: ReadingSessionOptions) {
    this.options = options;
    this.checkpointKey = options.device.createUuid();
  }

  /** Counts the `durationMs` that end at `end`. Call it at least every few seconds while active. */
  async addTime(durationMs: number, end = this.options.device.clock.getNow()): Promise<void> {
    const companions = this.options.listCompanions();
    const claimedMs = this.options.claimTime(durationMs);
    for (const { date, durationMs: partMs } of splitByLocalDate(end, claimedMs)) {
      const key = [date, ...companions.map((companion) => companion.member_id)].join();
      const part = this.partsByKey.get(key) ?? {
        date,
        logs: this.createPartLogs(companions),
        startedAt: new Date(end.getTime() - claimedMs).toISOString(),
        durationMs: 0,
      };
      this.partsByKey.set(key, { ...part, durationMs: part.durationMs + partMs });
      this.totalMs += partMs;
    }

    const isCheckpointDue = this.totalMs - this.totalMsAtCheckpoint >= CHECKPOINT_INTERVAL_MS;
    if (this.totalMs < MIN_SESSION_MS || !isCheckpointDue) return;
    this.totalMsAtCheckpoint = this.totalMs;
    await this.options.storage.setItem(this.checkpointKey, JSON.stringify(this.buildLogs()));
  }

  /** Logs the time so far. Call it on a pause, in the background and at the end; it may go on. */
  async writeLogs(): Promise<void> {
    if (this.totalMs < MIN_SESSION_MS) return;
    const logs = this.buildLogs();
    const { checkpointKey } = this;
    this.partsByKey = new Map();
    this.checkpointKey = this.options.device.createUuid();
    for (const log of logs) await this.options.enqueueLog(log);
    await this.options.storage.removeItems([checkpointKey]);
  }

  private createPartLogs(companions: LogOwner[]): SessionPart['logs'] {
    const { device, logFields } = this.options;
    const groupId = companions.length > 0 ? device.createUuid() : null;
    return [logFields, ...companions].map(({ member_id, read_index }) => ({
      id: device.createUuid(),
      member_id,
      read_index,
      group_id: groupId,
    }));
  }

  /** A log's `changed_at` is its start, so it cannot undo a status that was set during it. */
  private buildLogs(): LogRequest[] {
    return [...this.partsByKey.values()]
      .flatMap((part) =>
        part.logs.map((log) => ({
          ...this.options.logFields,
          ...log,
          date: part.date,
          seconds: Math.min(Math.round(part.durationMs / 1000), MAX_LOG_SECONDS),
          changed_at: part.startedAt,
        })),
      )
      .filter((log) => log.seconds > 0);
  }
}
