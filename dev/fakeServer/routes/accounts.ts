import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { Schemas } from '../../../src/api/types';
import {
  createTextSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
} from '../../../src/domain/validation';
import { getAccount } from '../authorization';
import { createValidationError, RequestError } from '../errors';
import { FailureThrottle } from '../FailureThrottle';
import { readBody } from '../input';
import { serializeAccount, type ServerState, type StoredAccount } from '../serverState';

/** A sample of the real server's list. */
const commonPasswords = ['password', 'password1', 'password123', '12345678', 'qwertyuiop'];

export const strongPasswordSchema = newPasswordSchema.refine(
  (password) => !commonPasswords.includes(password.toLowerCase()),
  'password_too_common',
);
export const deviceNameSchema = createTextSchema(100).default('');

const signUpSchema = z.object({
  email: emailSchema,
  password: strongPasswordSchema,
  device_name: deviceNameSchema,
  display_name: displayNameSchema,
});
const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  device_name: deviceNameSchema,
});
const refreshTokenSchema = z.object({ refresh_token: z.string().min(1, 'required') });

export function findAccount(state: ServerState, email: string): StoredAccount | undefined {
  return [...state.accountsById.values()].find((account) => account.email === email);
}

export function createAuthResult(
  state: ServerState,
  account: StoredAccount,
  deviceName: string,
): Schemas['AuthResult'] {
  const refreshToken = state.sessions.createSession(account.id, deviceName);
  return {
    access_token: state.sessions.createAccessToken(refreshToken),
    refresh_token: refreshToken,
    account: serializeAccount(state, account),
  };
}

export function createAccountRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const signInThrottle = new FailureThrottle(state.clock);

  routes.post('/auth/signup', async (context) => {
    const { email, password, display_name, device_name } = await readBody(context, signUpSchema);
    if (findAccount(state, email)) {
      throw createValidationError({ email: 'email_taken' });
    }
    const account = { id: randomUUID(), email, password, displayName: display_name };
    state.accountsById.set(account.id, account);
    return context.json(createAuthResult(state, account, device_name), 201);
  });

  routes.post('/auth/signin', async (context) => {
    const { email, password, device_name } = await readBody(context, signInSchema);
    signInThrottle.checkLimit(email);
    const account = findAccount(state, email);
    if (account?.password !== password) {
      signInThrottle.recordFailure(email);
      throw new RequestError('invalid_credentials', 'email and password match no account');
    }
    return context.json(createAuthResult(state, account, device_name));
  });

  routes.post('/auth/refresh', async (context) => {
    const { refresh_token } = await readBody(context, refreshTokenSchema);
    return context.json({ access_token: state.sessions.createAccessToken(refresh_token) });
  });

  routes.post('/auth/signout', async (context) => {
    const { refresh_token } = await readBody(context, refreshTokenSchema);
    state.sessions.deleteSession(refresh_token);
    return context.body(null, 204);
  });

  routes.get('/account', (context) =>
    context.json(serializeAccount(state, getAccount(state, context))),
  );

  return routes;
}
