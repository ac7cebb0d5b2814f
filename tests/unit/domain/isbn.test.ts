import fc from 'fast-check';
import { parseIsbn } from '../../../src/domain/isbn';

test.each([
  ['9780306406157', '9780306406157'],
  [' 978-0-306 40615–7 ', '9780306406157'],
  ['９７８０３０６４０６１５７', '9780306406157'],
  ['ISBN 0-306-40615-2', '9780306406157'],
  ['ISBN-13: 978-0306406157', '9780306406157'],
  ['080442957x', '9780804429573'],
])('parses %s', (text, expected) => {
  expect(parseIsbn(text)).toBe(expected);
});

test.each(['', '9780306406158', '0306406153', '4006381333931', '9.78E+12', 'X306406152'])(
  'refuses "%s"',
  (text) => {
    expect(parseIsbn(text)).toBeNull();
  },
);

test('exactly one check digit is valid for any ISBN-13 prefix', () => {
  const property = fc.property(fc.stringMatching(/^97[89]\d{9}$/), (prefix) => {
    const validIsbns = [...'0123456789'].filter((digit) => parseIsbn(prefix + digit) !== null);
    expect(validIsbns).toHaveLength(1);
  });
  fc.assert(property, { seed: 1 });
});
