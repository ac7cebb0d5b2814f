import {
  clampReaderSettings,
  DEFAULT_READER_SETTINGS,
  parseReaderSettings,
} from '../../../src/domain/readerSettings';

test.each([
  ['padTop', 0, 64],
  ['padBottom', 0, 64],
  ['barOffset', 0, 80],
  ['overlayOpacity', 0, 1],
  ['barFontSize', 10, 20],
])('%s is clamped to %d..%d', (name, min, max) => {
  expect(clampReaderSettings({ [name]: min - 1 })[name]).toBe(min);
  expect(clampReaderSettings({ [name]: max + 1 })[name]).toBe(max);
});

test('floating-point error from a step is rounded away', () => {
  expect(clampReaderSettings({ overlayOpacity: 0.1 + 0.2 }).overlayOpacity).toBe(0.3);
});

test('an invalid stored field falls back alone', () => {
  const json = JSON.stringify({ mode: 'flip', padTop: '8', overlayOpacity: 0 });

  expect(parseReaderSettings(json)).toEqual({ ...DEFAULT_READER_SETTINGS, overlayOpacity: 0 });
});

test.each([null, '{', 'null', '[]'])('stored text %p gives the defaults', (json) => {
  expect(parseReaderSettings(json)).toEqual(DEFAULT_READER_SETTINGS);
});
