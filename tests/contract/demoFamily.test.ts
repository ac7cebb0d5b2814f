import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { fetchFamilyRows } from '../../dev/demo/apiActions';
import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { server } from './support/http';

const today = '2024-03-20';

let owner;
let rows;

beforeAll(async () => {
  ({ owner } = await seedDemoFamily(server, { emailTag: randomUUID(), today }));
  rows = await fetchFamilyRows(owner);
}, 120_000);

test('the demo family has four members and 40 books', () => {
  expect([rows.members.length, rows.books.length]).toEqual([4, 40]);
});

test('the demo owner has books in progress, paused and finished', () => {
  const states = rows.reading_states.filter(({ member_id }) => member_id === owner.memberId);
  expect(new Set(states.map(({ status }) => status))).toEqual(
    new Set(['reading', 'paused', 'finished']),
  );
});

test('the demo owner has a 12-day streak that ends today', () => {
  const logs = rows.reading_logs.filter(({ member_id }) => member_id === owner.memberId);
  const daysAgo = new Set(logs.map(({ date }) => moment(today).diff(date, 'days')));
  expect(Array.from({ length: 13 }, (_, index) => daysAgo.has(index)).indexOf(false)).toBe(12);
});

test('the demo family has two EPUBs, an audio track and a narration', () => {
  expect(rows.epub_files).toHaveLength(2);
  expect(rows.audio_tracks.map(({ kind }) => kind).sort()).toEqual(['audio', 'narration']);
});

test('every demo member has written a review', () => {
  expect(new Set(rows.reviews.map(({ member_id }) => member_id)).size).toBe(4);
});

test('one demo excerpt is public', () => {
  expect(rows.excerpts.filter(({ share_id }) => share_id !== null)).toHaveLength(1);
});

test('the demo owner has five saved words and six word reviews', () => {
  expect([rows.vocab_words.length, rows.word_reviews.length]).toEqual([5, 6]);
});
