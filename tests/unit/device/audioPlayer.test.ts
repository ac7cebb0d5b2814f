import { DeviceEventEmitter } from 'react-native';
import TrackPlayerModule from 'react-native-track-player/lib/src/TrackPlayerModule';

import { createAudioPlayer } from '../../../src/device/native/audioPlayer';
import { runPlaybackService } from '../../../src/device/native/playbackService';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { DocumentDir: '/documents' } } }));
jest.mock('react-native-track-player/lib/src/TrackPlayerModule', () => {
  const methodNames = [
    'setupPlayer',
    'updateOptions',
    'load',
    'play',
    'pause',
    'seekTo',
    'setRate',
    'reset',
    'getProgress',
    'addListener',
    'removeListeners',
  ];
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
});

const track = { source: { path: 'a.m4a' }, title: 'One', artist: 'Anna', artworkPath: 'a.jpg' };

function collectEvents(nativeEvents) {
  const events = [];
  const unsubscribe = createAudioPlayer().subscribe((event) => events.push(event));
  void runPlaybackService();
  nativeEvents.forEach(([name, payload]) => DeviceEventEmitter.emit(name, payload));
  unsubscribe();
  return events;
}

test('loads a local track paused at a position', async () => {
  await createAudioPlayer().load(track, 42);

  expect(TrackPlayerModule.load.mock.lastCall[0]).toMatchObject({
    url: 'file:///documents/files/a.m4a',
    artwork: 'file:///documents/files/a.jpg',
    title: 'One',
  });
  expect(TrackPlayerModule.pause).toHaveBeenCalled();
  expect(TrackPlayerModule.seekTo).toHaveBeenCalledWith(42);
});

test('sets up once for concurrent loads', async () => {
  const player = createAudioPlayer();

  await Promise.all([player.load(track, 0), player.load(track, 0)]);

  expect(TrackPlayerModule.setupPlayer).toHaveBeenCalledTimes(1);
});

test('repeats a failed setup', async () => {
  const player = createAudioPlayer();
  TrackPlayerModule.setupPlayer.mockRejectedValueOnce(new Error('in background'));
  await expect(player.load(track, 0)).rejects.toThrow('in background');

  await player.load(track, 0);

  expect(TrackPlayerModule.load).toHaveBeenCalledTimes(1);
});

test.each([
  ['play', 'play', []],
  ['setRate', 'setRate', [1.5]],
  ['stop', 'reset', []],
])('forwards %s only after a load', async (method, nativeMethod, parameters) => {
  const player = createAudioPlayer();

  await player[method](...parameters);
  await player.load(track, 0);
  await player[method](...parameters);

  expect(TrackPlayerModule[nativeMethod].mock.calls).toEqual([parameters]);
});

test.each([
  ['playback-state', { state: 'buffering' }, { type: 'state', state: 'loading' }],
  [
    'playback-progress-updated',
    { position: 3, duration: 9 },
    { type: 'progress', positionSeconds: 3, durationSeconds: 9 },
  ],
  ['playback-queue-ended', {}, { type: 'end' }],
  ['playback-error', { error: '404' }, { type: 'error', message: '{"error":"404"}' }],
  ['remote-jump-backward', {}, { type: 'remote', command: { name: 'skipBackward' } }],
  [
    'remote-seek',
    { position: 5 },
    { type: 'remote', command: { name: 'seek', positionSeconds: 5 } },
  ],
])('translates %s', (name, payload, expectedEvent) => {
  expect(collectEvents([[name, payload]])).toEqual([expectedEvent]);
});

test.each([
  [true, 'loading'],
  [false, 'paused'],
])('with playWhenReady %s, reports ready as %s', (playWhenReady, state) => {
  const events = collectEvents([
    ['playback-play-when-ready-changed', { playWhenReady }],
    ['playback-state', { state: 'ready' }],
  ]);

  expect(events).toEqual([{ type: 'state', state }]);
});

test('emits an event once after the service restarts', () => {
  void runPlaybackService();

  expect(collectEvents([['remote-play']])).toHaveLength(1);
});

test('keeps the headless task pending, so that timers fire in the background', async () => {
  const onSettled = jest.fn();

  void runPlaybackService().then(onSettled, onSettled);
  await new Promise((resolve) => setImmediate(resolve));

  expect(onSettled).not.toHaveBeenCalled();
});
