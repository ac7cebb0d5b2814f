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
