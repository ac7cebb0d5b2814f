import type { AudioPlayer } from '../device/audioPlayer';

export type PlayerCommand = (player: AudioPlayer) => Promise<void>;

/** Runs commands in sequence, so that the steps of two loads cannot interleave. */
export class CommandQueue {
  private readonly player: AudioPlayer;
  private lastCommand: Promise<void> = Promise.resolve();

  constructor(player: AudioPlayer) {
    this.player = player;
  }

  runCommand(command: PlayerCommand): Promise<void> {
    const result = this.lastCommand.then(() => command(this.player));
    this.lastCommand = result.catch(() => undefined);
    return result;
  }
}
