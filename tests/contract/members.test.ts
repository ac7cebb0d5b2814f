import { expectError, expectFieldErrors, expectNoContent } from './support/assertions';
import {
  createBook,
  createFamily,
  createLog,
  createOwner,
  fetchFamily,
  fetchMember,
  fetchRows,
  joinFamily,
} from './support/factories';

describe('PATCH /members/{member_id}', () => {
  let owner;
  let member;

  beforeAll(async () => {
    ({ owner, member } = await createFamily());
  });

  test('changes only the fields that are sent', async () => {
    const path = `/members/${member.memberId}`;
    expectNoContent(await member.patch(path, { interests: ['Dragons', '诗词'] }));
    expectNoContent(await member.patch(path, { display_name: ' Thomas ' }));
    expect(await fetchMember(owner, member.memberId)).toMatchObject({
      display_name: 'Thomas',
      interests: ['Dragons', '诗词'],
    });
  });

  test("renames the member's account too", async () => {
    await owner.patch(`/members/${owner.memberId}`, { display_name: 'Annie' });
    expect((await owner.get('/account')).body.display_name).toBe('Annie');
  });

  test.each([
    ['display_name', 'required', ''],
    ['interests', 'too_many', Array.from({ length: 21 }, (_, index) => `tag ${index}`)],
    ['interests', 'too_long', ['x'.repeat(31)]],
    ['interests', 'invalid', ['Dragons', 'dragons']],
  ])('reports %s as %s', async (field, code, value) => {
    const reply = await owner.patch(`/members/${owner.memberId}`, { [field]: value });
    expectFieldErrors(reply, { [field]: code });
  });

  test('refuses the owner for another adult', async () => {
    const reply = await owner.patch(`/members/${member.memberId}`, { display_name: 'Tim' });
    expectError(reply, 403, 'forbidden');
  });

  test("treats another family's member as missing", async () => {
    const stranger = await createOwner();
    const reply = await stranger.patch(`/members/${member.memberId}`, { display_name: 'Tim' });
    expectError(reply, 404, 'not_found');
  });
});

describe('POST /family/leave', () => {
  test("ends the member's access", async () => {
    const { member } = await createFamily();
    expectNoContent(await member.post('/family/leave'));
    expectError(await member.get('/sync'), 403, 'no_family');
  });

  test('is refused for the owner', async () => {
    const { owner } = await createFamily();
    expectError(await owner.post('/family/leave'), 409, 'ownership_not_transferred');
  });
});

describe('DELETE /members/{member_id}', () => {
  async function removeMemberWithHistory() {
    const { owner, member } = await createFamily();
    await member.patch(`/members/${member.memberId}`, { interests: ['History'] });
    await createLog(member, await createBook(member), { progress_pct: 100 });
    const previousRows = await fetchRows(owner);
    expectNoContent(await owner.delete(`/members/${member.memberId}`));
    return { owner, member, previousRows };
  }

  test("ends the member's access at their next request", async () => {
    const { member } = await removeMemberWithHistory();
    expectError(await member.get('/sync'), 403, 'no_family');
    expect((await member.get('/account')).body.member_id).toBeNull();
  });

  test('keeps the member as an inactive row without interests', async () => {
    const { owner, member } = await removeMemberWithHistory();
    expect(await fetchMember(owner, member.memberId)).toMatchObject({
      display_name: 'Tom',
      is_active: false,
      interests: [],
    });
  });

  test("keeps the member's books and hides their history", async () => {
    const { owner, previousRows } = await removeMemberWithHistory();
    expect(await fetchRows(owner)).toMatchObject({
      books: previousRows.books,
      reading_states: [],
      book_completions: [],
      reading_logs: [],
    });
  });

  test('renews the invite code', async () => {
    const { owner, previousRows } = await removeMemberWithHistory();
    expect((await fetchFamily(owner)).invite_code).not.toBe(previousRows.families[0].invite_code);
  });

  test('is undone by rejoining', async () => {
    const { owner, member, previousRows } = await removeMemberWithHistory();
    expect((await joinFamily(member, owner)).memberId).toBe(member.memberId);
    expect(await fetchRows(owner)).toEqual({ ...previousRows, families: expect.any(Array) });
  });

  test('is for the owner only', async () => {
    const { owner, member } = await createFamily();
    expectError(await member.delete(`/members/${owner.memberId}`), 403, 'forbidden');
  });

  test("treats another family's member as missing", async () => {
    const [owner, stranger] = [await createOwner(), await createOwner()];
    expectError(await stranger.delete(`/members/${owner.memberId}`), 404, 'not_found');
  });
});
