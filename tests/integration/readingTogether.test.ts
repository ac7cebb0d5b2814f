import { addChild } from '../../src/sync/actions/childActions';
import { removeMember } from '../../src/sync/actions/familyActions';
import {
  addLog,
  editLog,
  removeLog,
  setStatus,
  startReread,
} from '../../src/sync/actions/readingActions';
import { createTestFamily, TODAY } from '../support/testFamily';

const fields = { date: TODAY, seconds: 1200, pages_to: null, progress_pct: null };

let phone;
let clock;
let bookId;
let childContext;

beforeEach(async () => {
  ({ owner: phone, clock, bookId } = await createTestFamily());
  const id = phone.device.createUuid();
  await addChild(phone.engine, { id, display_name: 'Ben' });
  childContext = { ...phone.context, memberId: id };
});

function findLog({ memberId }) {
  return phone.listRows('reading_logs').find((log) => log.member_id === memberId);
}

async function getSecondsByName() {
  await phone.sync();
  expect(phone.writes).toEqual([]);
  const secondsByName = {};
  for (const log of phone.listRows('reading_logs')) {
    const name = phone.tables.members.get(log.member_id).display_name;
    secondsByName[name] = (secondsByName[name] ?? 0) + log.seconds;
  }
  return secondsByName;
}

describe('a manual log with a child', () => {
  beforeEach(async () => {
    await setStatus(childContext, bookId, 'finished');
    await startReread(childContext, bookId);
    await addLog(phone.context, bookId, fields, [childContext.memberId]);
    await phone.sync();
  });

  test('is one row per member with a shared group_id', () => {
    const { group_id } = findLog(phone.context);
    expect(group_id).toEqual(expect.any(String));
    expect(findLog(childContext)).toMatchObject({ group_id, seconds: 1200 });
  });

  test("has each member's own read_index", () => {
    expect([findLog(phone.context).read_index, findLog(childContext).read_index]).toEqual([0, 1]);
  });

  test('is edited for both by the guardian', async () => {
    await editLog(phone.context, findLog(phone.context), { ...fields, seconds: 600 });
    expect(await getSecondsByName()).toEqual({ Mei: 600, Ben: 600 });
  });

  test('is deleted for both by the guardian', async () => {
    await removeLog(phone.context, findLog(phone.context));
    expect(await getSecondsByName()).toEqual({});
  });

  test('is deleted only for the child by the child', async () => {
    await removeLog(childContext, findLog(childContext));
    expect(await getSecondsByName()).toEqual({ Mei: 1200 });
  });
});

describe.each(['reader', 'audio'])('a %s session', (source) => {
  let session;

  function setCompanions(childIds) {
    phone.engine.sessionRecorder.setCompanions(phone.engine.memberId, bookId, childIds);
  }

  async function spendSeconds(seconds) {
    clock.advanceBy(seconds * 1000);
    await session.addTime(seconds * 1000);
  }

  beforeEach(() => {
    const { memberId, sessionRecorder } = phone.engine;
    session = sessionRecorder.startSession({ memberId, bookId, source });
  });

  test('credits a child only while the child is selected', async () => {
    await spendSeconds(60);
    setCompanions([childContext.memberId]);
    await spendSeconds(120);
    setCompanions([]);
    await spendSeconds(60);
    await session.writeLogs();
    expect(await getSecondsByName()).toEqual({ Mei: 240, Ben: 120 });
  });

  test('recovers the whole group from a checkpoint', async () => {
    setCompanions([childContext.memberId]);
    await spendSeconds(120);
    await phone.restartApp();
    const { group_id } = findLog(phone.context);
    expect(group_id).toEqual(expect.any(String));
    expect(findLog(childContext)).toMatchObject({ group_id, seconds: 120, source });
  });

  test('does not credit a child who has been removed', async () => {
    setCompanions([childContext.memberId]);
    await removeMember(phone.engine, childContext.memberId);
    await spendSeconds(120);
    await session.writeLogs();
    expect(await getSecondsByName()).toEqual({ Mei: 120 });
  });
});
