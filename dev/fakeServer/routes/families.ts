import { Hono } from 'hono';
import { z } from 'zod';
import type { Member } from '../../../src/api/types';
import { familyNameSchema } from '../../../src/domain/validation';
import {
  authorizeAdult,
  authorizeOwner,
  getAccount,
  getActiveMember,
  getCaller,
} from '../authorization';
import { createValidationError, RequestError } from '../errors';
import { FailureThrottle } from '../FailureThrottle';
import { FamilyStore } from '../FamilyStore';
import { idSchema, readBody } from '../input';
import { createInvite, isInviteValid } from '../invites';
import {
  createMember,
  findMembership,
  serializeAccount,
  type ServerState,
  type StoredAccount,
} from '../serverState';

const createSchema = z.object({ name: familyNameSchema });
const joinSchema = z.object({ invite_code: z.string().trim().toUpperCase().min(1, 'required') });
const ownerSchema = z.object({ member_id: idSchema });

function checkHasNoFamily(state: ServerState, account: StoredAccount): void {
  const membership = findMembership(state, account);
  if (membership) {
    authorizeAdult(membership);
    throw new RequestError('already_in_family', `Account ${account.id} is an active member`);
  }
}

export function createFamilyRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const inviteThrottle = new FailureThrottle(state.clock);

  routes.post('/family', async (context) => {
    const account = getAccount(state, context);
    const { name } = await readBody(context, createSchema);
    checkHasNoFamily(state, account);
    const now = state.clock.getNow();
    const owner: Member = {
      ...createMember(account.displayName, now),
      role: 'owner',
      is_guardian: true,
    };
    const store = new FamilyStore();
    store.write((draft) => {
      draft.putRow('members', owner);
      draft.putRow('families', {
        id: store.id,
        name,
        owner_id: owner.id,
        ...createInvite(now),
        created_at: now.toISOString(),
      });
    });
    store.memberIdsByAccountId.set(account.id, owner.id);
    state.families.add(store);
    return context.json(serializeAccount(state, account), 201);
  });

  routes.post('/family/join', async (context) => {
    const account = getAccount(state, context);
    const { invite_code } = await readBody(context, joinSchema);
    inviteThrottle.checkLimit(account.id);
    checkHasNoFamily(state, account);
    const now = state.clock.getNow();
    const store = [...state.families].find((candidate) =>
      isInviteValid(candidate.getFamily(), invite_code, now),
    );
    if (!store) {
      inviteThrottle.recordFailure(account.id);
      throw createValidationError({ invite_code: 'invite_code_not_found' });
    }
    const member = store.findAccountMember(account.id) ?? createMember(account.displayName, now);
    store.writeMembership((draft) =>
      draft.putRow('members', { ...member, display_name: account.displayName, is_active: true }),
    );
    store.memberIdsByAccountId.set(account.id, member.id);
    return context.json(serializeAccount(state, account));
  });

  routes.post('/family/invite-code', (context) => {
    const caller = getCaller(state, context);
    authorizeOwner(caller);
    const family = { ...caller.store.getFamily(), ...createInvite(state.clock.getNow()) };
    caller.store.write((draft) => draft.putRow('families', family));
    return context.body(null, 204);
  });

  routes.put('/family/owner', async (context) => {
    const caller = getCaller(state, context);
    const { member_id } = await readBody(context, ownerSchema);
    authorizeOwner(caller);
    const newOwner = getActiveMember(caller, member_id);
    if (newOwner.is_child) throw createValidationError({ member_id: 'invalid' });
    caller.store.writeMembership((draft) => {
      draft.putRow('members', { ...caller.member, role: 'member' });
      draft.putRow('members', { ...newOwner, role: 'owner', is_guardian: true });
      draft.putRow('families', { ...caller.store.getFamily(), owner_id: newOwner.id });
    });
    return context.body(null, 204);
  });

  routes.delete('/family', (context) => {
    const caller = getCaller(state, context);
    authorizeOwner(caller);
    const members = [...caller.store.tables.members.values()].filter(
      (member) => member.is_active && !member.is_child,
    );
    if (members.length > 1) {
      throw new RequestError('family_has_members', `The family has ${members.length} members`);
    }
    for (const { id, is_child } of caller.store.tables.members.values()) {
      if (is_child) state.sessions.deleteAccountSessions(id);
    }
    state.families.delete(caller.store);
    return context.body(null, 204);
  });

  return routes;
}
