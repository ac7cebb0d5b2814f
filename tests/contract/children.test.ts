import { randomUUID } from 'node:crypto';
import { expectError, expectFieldErrors, expectNoContent } from './support/assertions';
import {
  buildLog,
  createBook,
  createFamily,
  createLog,
  createOwner,
  fetchFamily,
  fetchMember,
  fetchRows,
} from './support/factories';
import { anonymous, createClient } from './support/http';

async function createChild(guardian) {
  const id = randomUUID();
  expectNoContent(await guardian.post('/children', { id, display_name: 'Ben' }));
  return id;
}

async function createPairingCode(guardian, childId) {
  return (await guardian.post(`/children/${childId}/pairing-code`)).body.code;
}

async function pairDevice(guardian, childId) {
  const code = await createPairingCode(guardian, childId);
  const { body } = await anonymous.post('/auth/pair', { code, device_name: 'iPad' });
  return { ...createClient(body.access_token), account: body.account, memberId: childId };
}

let owner;
let member;
let childId;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
  childId = await createChild(owner);
});

describe('guardians', () => {
  test('a member who is no guardian cannot add a child', async () => {
    const reply = await member.post('/children', { id: randomUUID(), display_name: 'Lily' });
    expectError(reply, 403, 'forbidden');
  });

  test('a member who is no guardian cannot log for a child', async () => {
    const log = buildLog(member, await createBook(member), { member_id: childId });
    expectError(await member.post('/logs', log), 403, 'forbidden');
  });

  test('an appointed guardian can add a child', async () => {
    const family = await createFamily();
    const path = `/members/${family.member.memberId}/guardian`;
    expectNoContent(await family.owner.put(path, { is_guardian: true }));
    const id = await createChild(family.member);
    expect(await fetchMember(family.owner, id)).toMatchObject({ is_child: true });
  });

  test('the owner stays a guardian', async () => {
    const reply = await owner.put(`/members/${owner.memberId}/guardian`, { is_guardian: false });
    expectFieldErrors(reply, { is_guardian: 'invalid' });
  });

  test("a child's log keeps its group_id, and a repeat changes nothing", async () => {
    const fields = { member_id: childId, group_id: randomUUID() };
    const log = await createLog(owner, await createBook(owner), fields);
    expectNoContent(await owner.post('/logs', log));
    const { reading_logs } = await fetchRows(owner);
    expect(reading_logs.filter(({ id }) => id === log.id)).toMatchObject([fields]);
  });
});

describe('child profiles', () => {
  test('cannot become the owner', async () => {
    expectFieldErrors(await owner.put('/family/owner', { member_id: childId }), {
      member_id: 'invalid',
    });
  });

  test('do not prevent deleting the family', async () => {
    const soleAdult = await createOwner();
    await createChild(soleAdult);
    expectNoContent(await soleAdult.delete('/family'));
  });

  test('removal keeps the invite code', async () => {
    const { invite_code } = await fetchFamily(owner);
    expectNoContent(await owner.delete(`/members/${await createChild(owner)}`));
    expect(await fetchFamily(owner)).toMatchObject({ invite_code });
  });
});

describe("a child's device", () => {
  test('signs in as the child', async () => {
    const { account } = await pairDevice(owner, childId);
    expect(account).toMatchObject({ email: '', member_id: childId, is_child_device: true });
  });

  test('cannot use a code twice', async () => {
    const code = await createPairingCode(owner, childId);
    expect((await anonymous.post('/auth/pair', { code })).status).toBe(200);
    expectFieldErrors(await anonymous.post('/auth/pair', { code }), { code: 'code_not_found' });
  });

  test('cannot delete even the book that it added', async () => {
    const device = await pairDevice(owner, childId);
    const book = await createBook(device);
    expectError(await device.delete(`/books/${book.id}`), 403, 'forbidden');
  });

  test('cannot leave the family', async () => {
    const device = await pairDevice(owner, childId);
    expectError(await device.post('/family/leave'), 403, 'forbidden');
  });

  test('is signed out once revoked', async () => {
    const id = await createChild(owner);
    const device = await pairDevice(owner, id);
    const [{ id: sessionId }] = (await owner.get(`/children/${id}/devices`)).body.devices;
    expectNoContent(await owner.delete(`/children/${id}/devices/${sessionId}`));
    expectError(await device.get('/sync'), 401, 'not_authenticated');
  });
});
