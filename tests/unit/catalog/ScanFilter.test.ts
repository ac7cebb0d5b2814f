import { REPEAT_TIMEOUT_MS, ScanFilter } from '../../../src/features/catalog/ScanFilter';

const MATILDA = '9780141301068';
const HOLES = '9780439244190';

test('a barcode that is not an ISBN is ignored', () => {
  expect(new ScanFilter().acceptCode('4006381333931', 0)).toBeNull();
});

test('a code that stays in view is accepted once', () => {
  const filter = new ScanFilter();
  const results = [0, 2000, 4000, 6000].map((nowMs) => filter.acceptCode(MATILDA, nowMs));
  expect(results).toEqual([MATILDA, null, null, null]);
});

test('two codes in view together are each accepted once', () => {
  const filter = new ScanFilter();
  const results = [MATILDA, HOLES, MATILDA, HOLES].map((code) => filter.acceptCode(code, 0));
  expect(results).toEqual([MATILDA, HOLES, null, null]);
});

test('a code that left the view is accepted again', () => {
  const filter = new ScanFilter();
  filter.acceptCode(MATILDA, 0);
  expect(filter.acceptCode(MATILDA, REPEAT_TIMEOUT_MS)).toBe(MATILDA);
});

test('a code that is still in view when the camera restarts is ignored', () => {
  const filter = new ScanFilter();
  filter.acceptCode(MATILDA, 0);
  filter.restartTimeout(60_000);
  expect(filter.acceptCode(MATILDA, 60_100)).toBeNull();
});
