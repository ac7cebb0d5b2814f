import { Hono, type Context } from 'hono';
import { z } from 'zod';
import type { Member } from '../../../src/api/types';
import { PAIRING_CODE_LENGTH } from '../../../src/domain/pairingCode';
import { displayNameSchema } from '../../../src/domain/validation';
import { authorizeGuardian, authorizeOwner, getActiveMember, getCaller } from '../authorization';
import { createValidationError, RequestError } from '../errors';
import { FailureThrottle } from '../FailureThrottle';
import type { FamilyStore } from '../FamilyStore';
import { idSchema, readBody } from '../input';
import { generateCode } from '../invites';
import { createMember, type Membership, type ServerState } from '../serverState';
import { createAuthResult, deviceNameSchema } from './accounts';

const codeLifetimeMs = 10 * 60 * 1000;
const maxPairingFailureCount = 50;
/** The fake server sees no IP addresses, so all callers share one limit. */
const throttleKey = 'pairing';

const guardianSchema = z.object({ is_guardian: z.boolean() });
const childSchema = z.object({ id: idSchema, display_name: displayNameSchema });
const pairSchema = z.object({
  code: z
    .string()
    .min(1, 'required')
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
  device_name: deviceNameSchema,
});

interface Pairing {
  store: FamilyStore;
  childId: string;
  guardianId: string;
  code: string;
  expiresAt: Date;
}

function isPairingValid({ store, childId, guardianId, expiresAt }: Pairing, now: Date): boolean {
  return (
    expiresAt > now &&
    store.getRow('members', childId).is_active &&
    store.getRow('members', guardianId).is_guardian
  );
}

function getManagedChild(caller: Membership, context: Context): Member {
  authorizeGuardian(caller);
  const member = getActiveMember(caller, context.req.param('memberId') ?? '');
  if (!member.is_child) {
    throw new RequestError('not_found', `Member ${member.id} is not a child profile`);
  }
  return member;
}

export function createChildRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const pairingsByChildId = new Map<string, Pairing>();
  const throttle = new FailureThrottle(state.clock, maxPairingFailureCount);

  routes.put('/members/:memberId/guardian', async (context) => {
    const caller = getCaller(state, context);
    const { is_guardian } = await readBody(context, guardianSchema);
    authorizeOwner(caller);
    const member = getActiveMember(caller, context.req.param('memberId'));
    if (is_guardian ? member.is_child : member.role === 'owner') {
      throw createValidationError({ is_guardian: 'invalid' });
    }
    if (member.is_guardian !== is_guardian) {
      caller.store.writeMembership((draft) => draft.putRow('members', { ...member, is_guardian }));
    }
    return context.body(null, 204);
  });

  routes.post('/children', async (context) => {
    const caller = getCaller(state, context);
    const { id, display_name } = await readBody(context, childSchema);
    authorizeGuardian(caller);
    if (caller.store.findRow('members', id)?.is_child) return context.body(null, 204);
    if ([...state.families].some((store) => store.findRow('members', id))) {
      throw createValidationError({ id: 'invalid' });
    }
    const child = { ...createMember(display_name, state.clock.getNow()), id, is_child: true };
    caller.store.write((draft) => draft.putRow('members', child));
    return context.body(null, 204);
  });

  routes.post('/children/:memberId/pairing-code', (context) => {
    const caller = getCaller(state, context);
    const childId = getManagedChild(caller, context).id;
    const code = generateCode(PAIRING_CODE_LENGTH);
    const expiresAt = new Date(state.clock.getNow().getTime() + codeLifetimeMs);
    const { store, member } = caller;
    pairingsByChildId.set(childId, { store, childId, guardianId: member.id, code, expiresAt });
    return context.json({ code, expires_at: expiresAt.toISOString() });
  });

  routes.post('/auth/pair', async (context) => {
    const { code, device_name } = await readBody(context, pairSchema);
    throttle.checkLimit(throttleKey);
    const pairing = [...pairingsByChildId.values()].find((candidate) => candidate.code === code);
    if (!pairing || !isPairingValid(pairing, state.clock.getNow())) {
      throttle.recordFailure(throttleKey);
      throw createValidationError({ code: 'code_not_found' });
    }
    const { id, display_name: displayName } = pairing.store.getRow('members', pairing.childId);
    // An account that nobody can sign in to, since an e-mail address must not be empty.
    const account = { id, email: '', password: '', displayName };
    state.accountsById.set(id, account);
    pairing.store.memberIdsByAccountId.set(id, id);
    pairingsByChildId.delete(id);
    return context.json(createAuthResult(state, account, device_name));
  });

  routes.get('/children/:memberId/devices', (context) => {
    const child = getManagedChild(getCaller(state, context), context);
    return context.json({
      devices: state.sessions.listSessions(child.id).map(({ device }) => device),
    });
  });

  routes.delete('/children/:memberId/devices/:sessionId', (context) => {
    const child = getManagedChild(getCaller(state, context), context);
    const sessionId = context.req.param('sessionId');
    const session = state.sessions
      .listSessions(child.id)
      .find(({ device }) => device.id === sessionId);
    if (session) state.sessions.deleteSession(session.refreshToken);
    return context.body(null, 204);
  });

  return routes;
}
