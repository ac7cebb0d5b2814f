export class PlaybackService {
  constructor(_options: object) {}
  startService(_prerequisite: Promise<void>): void {}
  stopService(): Promise<void> {
    return Promise.resolve();
  }
}
