import type { AudioTrack, ReadingState } from '../api/types';
import {
  calculateProgressPct,
  getAudioPosition,
  isSamePosition,
  resolvePosition,
  type AudioPosition,
  type TrackPosition,
} from '../domain/listening';
import { getReadingState } from '../domain/readingState';
import { savePosition } from '../sync/actions/positionActions';
import { setStatus } from '../sync/actions/readingActions';
import type { WriteContext } from '../sync/actions/writeContext';
import type { ReadingSession } from '../sync/sessions/ReadingSession';
import type { ListeningPreferences } from './ListeningPreferences';

const SAVE_INTERVAL_MS = 15_000;
/** Events arrive every second, so a longer gap is a suspended app or a changed clock. */
const MAX_EVENT_GAP_MS = 10_000;

export interface ListeningSessionOptions {
  context: WriteContext;
  bookId: string;
  preferences: ListeningPreferences;
  onSaveResult(hasFailed: boolean): void;
}

/** Writes one member's position, status and listening time for one book. No method rejects. */
export class ListeningSession {
  private readonly options: ListeningSessionOptions;
  private readonly timeLog: ReadingSession;
  private readonly readIndex: number;
  /** Null unless audio is playing. */
  private countedUntilMs: number | null = null;
  private playedMsSinceSave = 0;
  private hasStarted = false;
  private unsavedMove: { position: TrackPosition; tracks: readonly AudioTrack[] } | null = null;
  /** The stored position that this session last wrote or saw. */
  private knownPosition: AudioPosition | null;
  private pendingSaveCount = 0;

  constructor(options: ListeningSessionOptions) {
    const { context, bookId } = options;
    const { engine, memberId } = context;
    this.options = options;
    this.timeLog = engine.sessionRecorder.startSession({ memberId, bookId, source: 'audio' });
    this.readIndex = this.getState().read_index;
    this.knownPosition = getAudioPosition(this.getState());
  }

  /** False once "Read again" has started another reading, which resets the position. */
  isCurrentReading(): boolean {
    return this.getState().read_index === this.readIndex;
  }

  /** Logs and returns the playing time since the previous call. */
  countTime(isPlaying: boolean): number {
    const nowMs = this.options.context.device.clock.getNow().getTime();
    const gapMs = nowMs - (this.countedUntilMs ?? nowMs);
    const elapsedMs = Math.min(Math.max(gapMs, 0), MAX_EVENT_GAP_MS);
    this.countedUntilMs = isPlaying ? nowMs : null;
    this.playedMsSinceSave += elapsedMs;
    if (elapsedMs > 0) this.timeLog.addTime(elapsedMs).catch(console.warn);
    return elapsedMs;
  }

  /** Call it when `track` becomes audible. */
  markStarted(track: AudioTrack): void {
    const { context, bookId, preferences } = this.options;
    if (track.kind === 'narration') preferences.markTrackSeen(context.memberId, track.id);
    if (!this.hasStarted && this.getState().status === 'want') {
      void this.runWrite(() => setStatus(context, bookId, 'reading'));
    }
    this.hasStarted = true;
  }

  /** Notes that the member has moved. It is saved every `SAVE_INTERVAL_MS` of playing time. */
  recordMove(tracks: readonly AudioTrack[], { track, seconds }: TrackPosition): void {
    this.unsavedMove = { tracks, position: { track, seconds: Math.floor(seconds) } };
    if (this.playedMsSinceSave >= SAVE_INTERVAL_MS) void this.saveMove();
  }

  discardMove(): void {
    this.unsavedMove = null;
  }

  async saveMove(): Promise<void> {
    if (!this.unsavedMove) return;
    const { context, bookId } = this.options;
    const { tracks, position } = this.unsavedMove;
    const { track, seconds } = position;
    this.unsavedMove = null;
    this.playedMsSinceSave = 0;
    this.keepAudiobookPosition(tracks, track);
    this.pendingSaveCount += 1;
    await this.runWrite(async () => {
      await savePosition(context, bookId, {
        audio: { track_id: track.id, seconds },
        progress_pct: calculateProgressPct(tracks, position),
      });
      this.knownPosition = { trackId: track.id, seconds };
    });
    this.pendingSaveCount -= 1;
  }

  /** Saves the position and the time so far. The session may go on. */
  async saveProgress(): Promise<void> {
    this.countTime(false);
    await Promise.all([this.saveMove(), this.timeLog.writeLogs().catch(console.warn)]);
  }

  finishBook(): Promise<void> {
    return this.runWrite(() => setStatus(this.options.context, this.options.bookId, 'finished'));
  }

  /** Returns a stored position that this session did not write, once. */
  takeRemotePosition(): AudioPosition | null {
    const stored = getAudioPosition(this.getState());
    if (this.pendingSaveCount > 0 || isSamePosition(stored, this.knownPosition)) return null;
    this.knownPosition = stored;
    return stored;
  }

  /** A reading state holds one audio position, which a narration is about to replace. */
  private keepAudiobookPosition(tracks: readonly AudioTrack[], track: AudioTrack): void {
    const { context, bookId, preferences } = this.options;
    const stored = getAudioPosition(this.getState());
    if (track.kind === 'audio') {
      preferences.setAudiobookPosition(context.memberId, bookId, undefined);
    } else if (stored && resolvePosition(tracks, stored)?.track.kind === 'audio') {
      preferences.setAudiobookPosition(context.memberId, bookId, stored);
    }
  }

  private getState(): ReadingState {
    const { context, bookId } = this.options;
    return getReadingState(context.engine.getSnapshot().tables, context.memberId, bookId);
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    try {
      await write();
      this.options.onSaveResult(false);
    } catch (error) {
      console.warn(`saving progress failed for bookId ${this.options.bookId}`, error);
      this.options.onSaveResult(true);
    }
  }
}
