import { getLanguageTags } from '../../../src/device/native/languages';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'zh', scriptCode: 'Hans', countryCode: 'CN', languageTag: 'zh-Hans-CN' },
    { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
  ],
}));

test('returns the language tags in order of preference', () => {
  expect(getLanguageTags()).toEqual(['zh-Hans-CN', 'en-GB']);
});
