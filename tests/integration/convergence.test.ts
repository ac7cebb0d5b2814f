import fc from 'fast-check';
import { editBook } from '../../src/sync/actions/bookActions';
import { editLog, removeLog, setStatus, startReread } from '../../src/sync/actions/readingActions';
import {
  addTestBook,
  addTestLog,
  createTestFamily,
  dropResponse,
  launchPhone,
  signIn,
  syncPhones,
} from '../support/testFamily';

const STATUSES = ['want', 'reading', 'paused', 'finished'];

function pickItem(items, value) {
  return items[value % items.length];
}

/** The logs that this phone created and has not deleted, so that `expected` has one writer each. */
function pickOwnLog({ phone, expected, value }) {
  const logs = phone.listRows('reading_logs');
  return pickItem(
    logs.filter((log) => expected.logs.get(log.id)?.phone === phone),
    value,
  );
}

function pickBook({ phone, value }) {
  return pickItem(phone.listRows('books'), value);
}

function failNextRequests(phone, requestCount, fail) {
  let remainingCount = requestCount;
  phone.interceptRequests(({ forward }) => (remainingCount-- > 0 ? fail(forward) : undefined));
}

const ACTIONS = {
  async addBook({ phone, expected }) {
    expected.bookIds.push(await addTestBook(phone));
  },
  editBook: (step) => editBook(step.phone.context, pickBook(step), { title: `T${step.value}` }),
  async addLog(step) {
    const seconds = 60 * step.value;
    const fields = { seconds, progress_pct: step.value };
    const id = await addTestLog(step.phone, pickBook(step).id, fields);
    step.expected.logs.set(id, { phone: step.phone, seconds });
  },
  async editLog(step) {
    const log = pickOwnLog(step);
    if (!log) return;
    await editLog(step.phone.context, log, { seconds: 60 * step.value });
    step.expected.logs.get(log.id).seconds = 60 * step.value;
  },
  async removeLog(step) {
    const log = pickOwnLog(step);
    if (!log) return;
    await removeLog(step.phone.context, log);
    step.expected.logs.delete(log.id);
  },
  setStatus: (step) =>
    setStatus(step.phone.context, pickBook(step).id, pickItem(STATUSES, step.value >> 2)),
  startReread: (step) => startReread(step.phone.context, pickBook(step).id),
  toggleNetwork: ({ phone }) => phone.setOnline(!phone.device.connectivity.getValue()),
  dropResponses: ({ phone, value }) => failNextRequests(phone, 1 + (value % 4), dropResponse),
  dropRequests: ({ phone, value }) =>
    failNextRequests(phone, 1 + (value % 4), () => Promise.reject(new TypeError('dropped'))),
  restartApp: ({ phone }) => phone.restartApp(),
  sync: ({ phone }) => phone.sync(),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    phoneIndex: fc.integer({ min: 0, max: 1 }),
    value: fc.integer({ min: 1, max: 100 }),
  }),
  { minLength: 20, maxLength: 60, size: 'max' },
);

async function runSteps(steps) {
  const { backend, clock, owner, member, bookId } = await createTestFamily({ pageSize: 5 });
  member.killApp();
  const secondPhone = await launchPhone(backend);
  await signIn(secondPhone, 'Mei');
  const phones = [owner, secondPhone];
  const expected = { bookIds: [bookId], logs: new Map() };

  for (const { action, phoneIndex, value } of steps) {
    clock.advanceBy(1000);
    await ACTIONS[action]({ phone: phones[phoneIndex], expected, value });
  }
  for (const phone of phones) {
    phone.interceptRequests(undefined);
    phone.setOnline(true);
  }
  await syncPhones(...phones);

  const newPhone = await launchPhone(backend);
  await signIn(newPhone, 'Mei');
  return { phones, newPhone, expected };
}

test('two devices with random writes, lost responses and restarts converge', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { phones, newPhone, expected } = await runSteps(steps);

    expect([...newPhone.tables.books.keys()].sort()).toEqual(expected.bookIds.sort());
    expect(new Map(newPhone.listRows('reading_logs').map((log) => [log.id, log.seconds]))).toEqual(
      new Map([...expected.logs].map(([id, log]) => [id, log.seconds])),
    );
    for (const phone of phones) {
      phone.setOnline(false);
      await phone.restartApp();
      expect(phone.writes).toEqual([]);
      expect(phone.tables).toEqual(newPhone.tables);
    }
    for (const phone of [...phones, newPhone]) phone.killApp();
  });

  await fc.assert(property, { seed: 20240313, numRuns: 60 });
}, 120_000);
