import { Hono } from 'hono';
import { z } from 'zod';
import { updateMember } from '../../../src/domain/members';
import { TABLE_BY_SHARE_KIND } from '../../../src/domain/reviewMutations';
import type { TablesDraft } from '../../../src/domain/TablesDraft';
import {
  createIntegerSchema,
  displayNameSchema,
  interestsSchema,
} from '../../../src/domain/validation';
import {
  authorizeAdult,
  authorizeGuardian,
  authorizeMember,
  authorizeOwner,
  getAccount,
  getActiveMember,
  getCaller,
} from '../authorization';
import { RequestError } from '../errors';
import { readBody } from '../input';
import { createInvite } from '../invites';
import type { Membership, ServerState } from '../serverState';

const minutesPerWeek = 7 * 24 * 60;

const updateSchema = z
  .object({
    display_name: displayNameSchema,
    interests: interestsSchema,
    weekly_goal_minutes: createIntegerSchema(1, minutesPerWeek).nullable(),
  })
  .partial();

function revokeMemberShares(draft: TablesDraft, memberId: string): void {
  for (const table of Object.values(TABLE_BY_SHARE_KIND)) {
    for (const item of draft.getRows(table)) {
      if (item.member_id === memberId && item.share_id !== null) {
        draft.putRow(table, { ...item, share_id: null });
      }
    }
  }
}

function deactivateMember({ store, member }: Membership, now: Date): void {
  if (member.role === 'owner') {
    throw new RequestError('ownership_not_transferred', `Member ${member.id} is the owner`);
  }
  store.writeMembership((draft) => {
    draft.putRow('members', { ...member, is_active: false, is_guardian: false });
    if (!member.is_child) draft.putRow('families', { ...store.getFamily(), ...createInvite(now) });
    revokeMemberShares(draft, member.id);
  });
}

export function createMemberRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.patch('/members/:memberId', async (context) => {
    const account = getAccount(state, context);
    const caller = getCaller(state, context);
    const body = await readBody(context, updateSchema);
    const memberId = context.req.param('memberId');
    authorizeMember(caller, memberId);
    caller.store.write((draft) => updateMember(draft, memberId, body));
    if (memberId === caller.member.id)
      account.displayName = body.display_name ?? account.displayName;
    return context.body(null, 204);
  });

  routes.delete('/members/:memberId', (context) => {
    const caller = getCaller(state, context);
    authorizeGuardian(caller);
    const member = getActiveMember(caller, context.req.param('memberId'));
    if (member.is_child) state.sessions.deleteAccountSessions(member.id);
    else authorizeOwner(caller);
    deactivateMember({ store: caller.store, member }, state.clock.getNow());
    return context.body(null, 204);
  });

  routes.post('/family/leave', (context) => {
    const caller = getCaller(state, context);
    authorizeAdult(caller);
    deactivateMember(caller, state.clock.getNow());
    return context.body(null, 204);
  });

  return routes;
}
