import { TurboModuleRegistry } from 'react-native';

// Removes the globals that Node has and Hermes lacks, then installs the polyfills.
beforeAll(() => {
  delete globalThis.crypto;
  delete globalThis.TextDecoder;
  delete Intl.PluralRules;
  globalThis.RN$Bridgeless = true;
  jest.requireActual('../../../src/device/native/polyfills');
});

test('jose decodes a token with non-ASCII claims', () => {
  const { decodeJwt } = jest.requireActual('jose');
  const claims = { name: '小美', exp: 1_800_000_000 };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');

  expect(decodeJwt(`header.${payload}.signature`)).toEqual(claims);
});

test('createUuid takes its bytes from the native random source', () => {
  const { createUuid } = jest.requireActual('../../../src/device/native/uuid');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
    getRandomBase64: (byteCount) => Buffer.alloc(byteCount, 0x11).toString('base64'),
  });

  expect(createUuid()).toBe('11111111-1111-4111-9111-111111111111');
});

test.each([
  ['en', 'one'],
  ['zh-Hans', 'other'],
])('the plural category of 1 in %s is %s', (languageTag, expectedCategory) => {
  expect(new Intl.PluralRules(languageTag).select(1)).toBe(expectedCategory);
});
