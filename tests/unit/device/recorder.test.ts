import Sound from 'react-native-nitro-sound';

import { recorder } from '../../../src/device/native/recorder';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' }, mkdir: jest.fn() },
}));
jest.mock('react-native-nitro-sound', () => ({
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  pauseRecorder: jest.fn(),
  resumeRecorder: jest.fn(),
  stopRecorder: jest.fn(),
}));

test('records to the absolute path with metering', async () => {
  await recorder.start('recordings/a.m4a');

  expect(Sound.startRecorder).toHaveBeenCalledWith(
    '/documents/files/recordings/a.m4a',
    expect.any(Object),
    true,
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %i dB as level %d', async (currentMetering, level) => {
  const listener = jest.fn();
  const unsubscribe = recorder.subscribe(listener);
  await recorder.start('recordings/a.m4a');

  Sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 1200, currentMetering });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith({ elapsedMs: 1200, level });
});

test.each(['pause', 'resume', 'stop'])('forwards %s', async (method) => {
  await recorder[method]();

  expect(Sound[`${method}Recorder`]).toHaveBeenCalledTimes(1);
});
