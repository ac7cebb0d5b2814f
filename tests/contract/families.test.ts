import {
  anyTimestamp,
  anyUuid,
  expectError,
  expectFieldErrors,
  expectNoContent,
} from './support/assertions';
import {
  createAccount,
  createFamily,
  createOwner,
  fetchFamily,
  fetchMember,
  fetchRows,
} from './support/factories';

const dayMs = 24 * 60 * 60 * 1000;

describe('POST /family', () => {
  test('returns the account with its member', async () => {
    const caller = await createAccount();
    const { status, body } = await caller.post('/family', { name: 'The Reeds' });
    expect(status).toBe(201);
    expect(body).toEqual({ ...caller.account, member_id: anyUuid });
  });

  test('makes the caller the owner and a guardian', async () => {
    const owner = await createOwner();
    const { families, members } = await fetchRows(owner);
    expect(families).toEqual([
      {
        id: anyUuid,
        name: 'The Reeds',
        owner_id: owner.memberId,
        invite_code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{6}$/),
        invite_expires_at: anyTimestamp,
        created_at: anyTimestamp,
      },
    ]);
    expect(members).toEqual([
      {
        id: owner.memberId,
        display_name: 'Anna',
        role: 'owner',
        is_guardian: true,
        is_child: false,
        weekly_goal_minutes: null,
        is_active: true,
        interests: [],
        avatar_id: null,
        joined_at: anyTimestamp,
      },
    ]);
  });

  test('refuses a blank name', async () => {
    const caller = await createAccount();
    expectFieldErrors(await caller.post('/family', { name: ' ' }), { name: 'required' });
  });

  test('refuses a second family', async () => {
    const owner = await createOwner();
    expectError(await owner.post('/family', { name: 'Another' }), 409, 'already_in_family');
  });
});

describe('POST /family/join', () => {
  test('adds a member who is not a guardian', async () => {
    const { owner, member } = await createFamily();
    expect(await fetchMember(owner, member.memberId)).toMatchObject({
      display_name: 'Tom',
      role: 'member',
      is_guardian: false,
      is_active: true,
    });
  });

  test('ignores the case of the code', async () => {
    const { invite_code } = await fetchFamily(await createOwner());
    const caller = await createAccount();
    const { body } = await caller.post('/family/join', { invite_code: invite_code.toLowerCase() });
    expect(body).toEqual({ ...caller.account, member_id: anyUuid });
  });

  test('refuses an active member', async () => {
    const owner = await createOwner();
    const { invite_code } = await fetchFamily(owner);
    expectError(await owner.post('/family/join', { invite_code }), 409, 'already_in_family');
  });
});

describe('the invite code', () => {
  test('is hidden from a member who is not the owner', async () => {
    const { member } = await createFamily();
    expect(await fetchFamily(member)).toMatchObject({ invite_code: null, invite_expires_at: null });
  });

  test('is renewed for 14 days', async () => {
    const owner = await createOwner();
    expectNoContent(await owner.post('/family/invite-code'));
    const { invite_expires_at } = await fetchFamily(owner);
    expect((Date.parse(invite_expires_at) - Date.now()) / dayMs).toBeCloseTo(14);
  });

  test('stops working once it is renewed', async () => {
    const owner = await createOwner();
    const { invite_code } = await fetchFamily(owner);
    await owner.post('/family/invite-code');
    const reply = await (await createAccount()).post('/family/join', { invite_code });
    expectFieldErrors(reply, { invite_code: 'invite_code_not_found' });
  });

  test('is renewed by the owner only', async () => {
    const { member } = await createFamily();
    expectError(await member.post('/family/invite-code'), 403, 'forbidden');
  });
});

describe('PUT /family/owner', () => {
  test('swaps the roles', async () => {
    const { owner, member } = await createFamily();
    expectNoContent(await owner.put('/family/owner', { member_id: member.memberId }));
    expect((await fetchFamily(owner)).owner_id).toBe(member.memberId);
    expect(await fetchMember(owner, member.memberId)).toMatchObject({
      role: 'owner',
      is_guardian: true,
    });
    expect((await fetchMember(owner, owner.memberId)).role).toBe('member');
  });

  test('shows the invite code to the new owner only', async () => {
    const { owner, member } = await createFamily();
    await owner.put('/family/owner', { member_id: member.memberId });
    expect((await fetchFamily(member)).invite_code).toEqual(expect.any(String));
    expect((await fetchFamily(owner)).invite_code).toBeNull();
  });

  test('is for the owner only', async () => {
    const { member } = await createFamily();
    expectError(
      await member.put('/family/owner', { member_id: member.memberId }),
      403,
      'forbidden',
    );
  });

  test("treats another family's member as missing", async () => {
    const [owner, stranger] = [await createOwner(), await createOwner()];
    expectError(
      await owner.put('/family/owner', { member_id: stranger.memberId }),
      404,
      'not_found',
    );
  });
});

describe('DELETE /family', () => {
  test('leaves a sole owner without a family', async () => {
    const owner = await createOwner();
    expectNoContent(await owner.delete('/family'));
    expect((await owner.get('/account')).body.member_id).toBeNull();
  });

  test('is refused while there are other members', async () => {
    const { owner } = await createFamily();
    expectError(await owner.delete('/family'), 409, 'family_has_members');
  });

  test('is for the owner only', async () => {
    const { member } = await createFamily();
    expectError(await member.delete('/family'), 403, 'forbidden');
  });
});
