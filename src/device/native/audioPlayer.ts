import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategoryMode,
  PitchAlgorithm,
} from 'react-native-track-player';

import { SKIP_INTERVAL_SECONDS, type AudioPlayer } from '../audioPlayer';
import { getFileUri } from './fileSystem';
import { playerEvents } from './playbackService';

async function setUpPlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: true,
    // Speech pauses for another app's sound, where music would only become quieter.
    androidAudioContentType: AndroidAudioContentType.Speech,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  });
  await TrackPlayer.updateOptions({
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SeekTo,
      Capability.JumpBackward,
      Capability.JumpForward,
      Capability.SkipToPrevious,
      Capability.SkipToNext,
    ],
    compactCapabilities: [Capability.JumpBackward, Capability.Play, Capability.JumpForward],
    forwardJumpInterval: SKIP_INTERVAL_SECONDS,
    backwardJumpInterval: SKIP_INTERVAL_SECONDS,
    progressUpdateEventInterval: 1,
    android: {
      alwaysPauseOnInterruption: true,
      // Dismissing the app unmounts it, and nothing would save the position any longer.
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

/** The first `load` sets the player up, because that starts a foreground service on Android. */
export function createAudioPlayer(): AudioPlayer {
  let setup: Promise<void> | null = null;

  /** The library rejects every call before its setup, when there is no track to act on. */
  async function runIfSetUp<Result>(command: () => Promise<Result>): Promise<Result | undefined> {
    return setup ? setup.then(command) : undefined;
  }

  return {
    async load({ source, title, artist, artworkPath }, positionSeconds) {
      setup ??= setUpPlayer().catch((error: unknown) => {
        setup = null;
        throw error;
      });
      await setup;
      await TrackPlayer.pause();
      await TrackPlayer.load({
        url: 'url' in source ? source.url : getFileUri(source.path),
        title,
        artist,
        artwork: artworkPath && getFileUri(artworkPath),
        pitchAlgorithm: PitchAlgorithm.Voice,
      });
      await TrackPlayer.seekTo(positionSeconds);
    },
    play: () => runIfSetUp(() => TrackPlayer.play()),
    pause: () => runIfSetUp(() => TrackPlayer.pause()),
    seekTo: (positionSeconds) => runIfSetUp(() => TrackPlayer.seekTo(positionSeconds)),
    setRate: (rate) => runIfSetUp(() => TrackPlayer.setRate(rate)),
    async getProgress() {
      const progress = await runIfSetUp(() => TrackPlayer.getProgress());
      return { positionSeconds: progress?.position ?? 0, durationSeconds: progress?.duration ?? 0 };
    },
    stop: () => runIfSetUp(() => TrackPlayer.reset()),
    subscribe: playerEvents.subscribe,
  };
}
