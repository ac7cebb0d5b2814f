import { Hono } from 'hono';
import { z } from 'zod';
import { passwordSchema } from '../../../src/domain/validation';
import { deleteAccount, summarizeDeletion } from '../accountData';
import { findCallerSession, getAdultAccount } from '../authorization';
import { createValidationError } from '../errors';
import { FailureThrottle } from '../FailureThrottle';
import { readBody } from '../input';
import type { ServerState, StoredAccount } from '../serverState';
import { strongPasswordSchema } from './accounts';

const passwordChangeSchema = z.object({
  current_password: passwordSchema,
  new_password: strongPasswordSchema,
});
const deletionSchema = z.object({ password: passwordSchema });

/** The signed-in account's devices, password and deletion. */
export function createAccountManagementRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const passwordThrottle = new FailureThrottle(state.clock);

  function verifyPassword(account: StoredAccount, password: string, fieldName: string): void {
    passwordThrottle.checkLimit(account.id);
    if (account.password !== password) {
      passwordThrottle.recordFailure(account.id);
      throw createValidationError({ [fieldName]: 'wrong_password' });
    }
  }

  routes.get('/account/sessions', (context) => {
    const account = getAdultAccount(state, context);
    const currentSession = findCallerSession(state, context);
    const sessions = state.sessions
      .listSessions(account.id)
      .map((session) => ({ ...session.device, is_current: session === currentSession }));
    return context.json({ sessions });
  });

  routes.delete('/account/sessions/:sessionId', (context) => {
    const account = getAdultAccount(state, context);
    state.sessions.deleteDevice(account.id, context.req.param('sessionId'));
    return context.body(null, 204);
  });

  routes.put('/account/password', async (context) => {
    const account = getAdultAccount(state, context);
    const body = await readBody(context, passwordChangeSchema);
    verifyPassword(account, body.current_password, 'current_password');
    account.password = body.new_password;
    account.recoveryCodes = [];
    state.sessions.deleteAccountSessions(account.id, findCallerSession(state, context));
    return context.body(null, 204);
  });

  routes.get('/account/deletion-summary', (context) =>
    context.json(summarizeDeletion(state, getAdultAccount(state, context))),
  );

  routes.post('/account/deletion', async (context) => {
    const account = getAdultAccount(state, context);
    const { password } = await readBody(context, deletionSchema);
    verifyPassword(account, password, 'password');
    deleteAccount(state, account);
    return context.body(null, 204);
  });

  return routes;
}
