import { z } from 'zod';
import { createStore } from 'zustand';
import { parseJson } from '../api/transport';
import { DiskFullError } from '../device/files';
import type { Device, Unsubscribe } from '../device/types';
import type { TransferService } from '../transfers/TransferService';
import type { PlaybackService } from './PlaybackService';

/** Android cannot complete a file that holds no audio yet. */
export const MIN_RECORDING_MS = 1000;
export const LEVEL_COUNT = 36;

const draftSchema = z.object({ elapsedMs: z.number(), title: z.string().nullable() });

export interface RecordingState {
  /** `stopped`: a complete draft is on the device, and has not been saved. */
  phase: 'restoring' | 'idle' | 'recording' | 'paused' | 'stopped' | 'saved';
  elapsedMs: number;
  /** The latest loudness values from 0 to 1, oldest first. At most `LEVEL_COUNT`. */
  levels: readonly number[];
  /** Null until the member has edited it. */
  title: string | null;
  /** The draft is from an earlier visit. */
  isRestored: boolean;
  problem: 'denied' | 'unavailable' | 'disk_full' | 'failed' | null;
}

export interface NarrationRecorderOptions {
  device: Pick<Device, 'files' | 'recorder' | 'permissions' | 'keepAwake' | 'lifecycle'>;
  transfers: TransferService;
  playback: PlaybackService;
  memberId: string;
  bookId: string;
}

const IDLE_STATE: RecordingState = {
  phase: 'idle',
  elapsedMs: 0,
  levels: [],
  title: null,
  isRestored: false,
  problem: null,
};

/** Records a member's narration of a book. A stopped recording stays until saved or discarded. */
export class NarrationRecorder {
  readonly store = createStore<RecordingState>(() => ({ ...IDLE_STATE, phase: 'restoring' }));
  readonly audioPath: string;
  private readonly options: NarrationRecorderOptions;
  private readonly directory: string;
  /** Exists only while `audioPath` is a complete file. */
  private readonly draftPath: string;
  private lastStep: Promise<void> = Promise.resolve();

  constructor(options: NarrationRecorderOptions) {
    this.options = options;
    this.directory = `members/${options.memberId}/narrations/${options.bookId}`;
    this.audioPath = `${this.directory}/narration.m4a`;
    this.draftPath = `${this.directory}/draft.json`;
  }

  /** Restores a draft and follows the device. Disconnecting stops a recording into a draft. */
  connect(): Unsubscribe {
    const { recorder, lifecycle } = this.options.device;
    void this.runStep(['restoring'], () => this.restoreDraft());
    const subscriptions = [
      recorder.subscribe(({ elapsedMs, level }) => {
        const { phase, levels } = this.store.getState();
        if (phase !== 'recording') return;
        this.store.setState({ elapsedMs, levels: [...levels, level].slice(-LEVEL_COUNT) });
      }),
      lifecycle.subscribe((isForeground) => {
        void (isForeground ? this.recheckPermission() : this.pauseRecording());
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      void this.stopRecording();
    };
  }

  startRecording(): Promise<void> {
    const { device, playback } = this.options;
    return this.runStep(['idle'], async () => {
      const permission = await device.permissions.request('microphone');
      if (permission !== 'granted') return { problem: permission };
      await playback.stopPlayback();
      await device.recorder.start(this.audioPath);
      return { ...IDLE_STATE, phase: 'recording' };
    });
  }

  pauseRecording(): Promise<void> {
    return this.runStep(['recording'], async () => {
      await this.options.device.recorder.pause();
      return { phase: 'paused' };
    });
  }

  resumeRecording(): Promise<void> {
    return this.runStep(['paused'], async () => {
      await this.options.device.recorder.resume();
      return { phase: 'recording', problem: null };
    });
  }

  stopRecording(): Promise<void> {
    return this.runStep(['recording', 'paused'], async () => {
      try {
        await this.options.device.recorder.stop();
      } catch (error) {
        this.store.setState(IDLE_STATE);
        throw error;
      }
      this.store.setState({ phase: 'stopped', problem: null });
      await this.writeDraft();
      return {};
    });
  }

  setTitle(title: string): Promise<void> {
    return this.runStep(['stopped'], async () => {
      this.store.setState({ title });
      await this.writeDraft();
      return {};
    });
  }

  async discardRecording(): Promise<void> {
    await this.stopRecording();
    await this.runStep(['idle', 'stopped'], async () => {
      await this.options.device.files.remove(this.directory);
      return IDLE_STATE;
    });
  }

  /** Moves the draft into the upload queue. If it rejects, the draft stays. */
  async saveRecording(title: string): Promise<void> {
    const { device, transfers, memberId, bookId } = this.options;
    await transfers.enqueueUpload({
      kind: 'narration',
      ownerId: bookId,
      memberId,
      title,
      file: { path: this.audioPath, name: 'narration.m4a' },
    });
    this.store.setState({ phase: 'saved' });
    await this.lastStep;
    await device.files.remove(this.directory).catch(console.warn);
  }

  private async restoreDraft(): Promise<RecordingState> {
    const { files } = this.options.device;
    const sizes = await Promise.all([files.getSize(this.audioPath), files.getSize(this.draftPath)]);
    if (sizes.includes(null)) {
      await files.remove(this.directory);
      return IDLE_STATE;
    }
    // The audio is complete even if a kill has truncated its description.
    const { data } = draftSchema.safeParse(parseJson(await files.readText(this.draftPath)));
    return { ...IDLE_STATE, ...data, phase: 'stopped', isRestored: true };
  }

  private writeDraft(): Promise<void> {
    const { elapsedMs, title } = this.store.getState();
    const text = JSON.stringify({ elapsedMs, title });
    return this.options.device.files.writeText(this.draftPath, text);
  }

  private recheckPermission(): Promise<void> {
    return this.runStep(['idle'], async () => {
      const permission = await this.options.device.permissions.getStatus('microphone');
      return permission === 'granted' ? { problem: null } : {};
    });
  }

  /** Runs `step` after the previous one, if the phase is then one of `phases`. Never rejects. */
  private runStep(
    phases: readonly RecordingState['phase'][],
    step: () => Promise<Partial<RecordingState>>,
  ): Promise<void> {
    this.lastStep = this.lastStep.then(async () => {
      if (!phases.includes(this.store.getState().phase)) return;
      try {
        this.store.setState(await step());
      } catch (error) {
        this.store.setState(({ phase }) => ({
          phase: phase === 'restoring' ? 'idle' : phase,
          problem: error instanceof DiskFullError ? 'disk_full' : 'failed',
        }));
      }
      this.options.device.keepAwake.setEnabled(this.store.getState().phase === 'recording');
    });
    return this.lastStep;
  }
}
