import {
  createPageSchema,
  createPastDateSchema,
  createServerUrlSchema,
  emailSchema,
  familyNameSchema,
  interestsSchema,
  inviteCodeSchema,
  minutesSchema,
  parseIntegerText,
} from '../../../src/domain/validation';

const releaseUrlSchema = createServerUrlSchema(false);

test.each([
  ['an e-mail address', emailSchema, ' Mei@Example.COM ', 'mei@example.com'],
  ['40 emoji as a name', familyNameSchema, '📚'.repeat(40), '📚'.repeat(40)],
  ['an invite code', inviteCodeSchema, ' k7mq4ｘ', 'K7MQ4X'],
  ['a bare host', releaseUrlSchema, ' Books.Example.com/ ', 'https://books.example.com'],
  ['the default port', releaseUrlSchema, 'https://example.com:443/a/', 'https://example.com/a'],
  ['HTTP in development', createServerUrlSchema(true), 'http://[::1]:8000', 'http://[::1]:8000'],
])('accepts %s', (_name, schema, input, expected) => {
  expect(schema.parse(input)).toBe(expected);
});

test.each([
  ['a blank name', familyNameSchema, '  ', 'required'],
  ['a name of 41 characters', familyNameSchema, 'a'.repeat(41), 'too_long'],
  ['an address with no domain', emailSchema, 'mei@', 'invalid'],
  ['21 interests', interestsSchema, Array.from({ length: 21 }, (_, i) => `t${i}`), 'too_many'],
  ['a repeated interest', interestsSchema, ['Dragons', 'dragons'], 'invalid'],
  ['empty minutes', minutesSchema, parseIntegerText(''), 'required'],
  ['fractional minutes', minutesSchema, parseIntegerText('1.5'), 'invalid'],
  ['601 minutes', minutesSchema, parseIntegerText('６０１'), 'out_of_range'],
  ['a page past the end', createPageSchema(200), 201, 'out_of_range'],
  ['tomorrow', createPastDateSchema('2024-03-13'), '2024-03-14', 'future_date'],
  ['30 February', createPastDateSchema('2024-03-13'), '2024-02-30', 'invalid'],
  ['HTTP in a release', releaseUrlSchema, 'http://example.com', 'https_required'],
  ['a URL with credentials', releaseUrlSchema, 'https://a@example.com', 'invalid'],
])('refuses %s', (_name, schema, input, expectedCode) => {
  expect(schema.safeParse(input).error.issues[0].message).toBe(expectedCode);
});
