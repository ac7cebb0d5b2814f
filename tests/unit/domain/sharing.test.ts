import { randomUUID } from 'node:crypto';
import { calculateAverageRating } from '../../../src/domain/bookItems';
import { canPublish, createShareId, getServerHost } from '../../../src/domain/sharing';

test('a share id is 64 hex characters', () => {
  expect(createShareId(randomUUID)).toMatch(/^[0-9a-f]{64}$/);
});

test('a member publishes only their own items', () => {
  const member = { id: 'tom', is_active: true };
  const other = { id: 'mei', is_active: true };
  expect(canPublish(member, member)).toBe(true);
  expect(canPublish(member, other)).toBeFalsy();
});

test("only a guardian publishes a child profile's items", () => {
  const child = { id: 'ben', is_active: true, is_child: true, is_guardian: false };
  const guardian = { id: 'mei', is_active: true, is_child: false, is_guardian: true };
  const member = { id: 'tom', is_active: true, is_child: false, is_guardian: false };
  expect([guardian, member, child].map((actor) => canPublish(actor, child))).toEqual([
    true,
    false,
    false,
  ]);
});

test('the host keeps the port and drops the path', () => {
  expect(getServerHost('https://books.test:8443/api')).toBe('books.test:8443');
});

test('the average rating is rounded to one decimal', () => {
  expect(calculateAverageRating([{ rating: 5 }, { rating: 5 }, { rating: 4 }])).toBe(4.7);
});

test('a book without reviews has no average rating', () => {
  expect(calculateAverageRating([])).toBeNull();
});
