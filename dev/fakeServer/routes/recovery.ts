import { Hono } from 'hono';
import { z } from 'zod';
import { emailSchema } from '../../../src/domain/validation';
import { createValidationError, RequestError } from '../errors';
import { FailureThrottle } from '../FailureThrottle';
import { readBody } from '../input';
import { generateCode } from '../invites';
import type { ServerState } from '../serverState';
import { createAuthResult, deviceNameSchema, findAccount, strongPasswordSchema } from './accounts';

const codeLength = 8;
const codeLifetimeMs = 30 * 60 * 1000;
const maxWrongCodeCount = 5;

const requestSchema = z.object({ email: emailSchema, language: z.enum(['en', 'zh']).optional() });
const confirmSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .min(1, 'required')
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
  new_password: strongPasswordSchema,
  device_name: deviceNameSchema,
});

export type RecoveryCodeSender = (email: string, code: string) => void;

export function printRecoveryCode(email: string, code: string): void {
  console.info(`Recovery code for ${email}: ${code}`);
}

export function createRecoveryRoutes(
  state: ServerState,
  sendCode: RecoveryCodeSender | null,
): Hono {
  const routes = new Hono();
  const codeThrottle = new FailureThrottle(state.clock, maxWrongCodeCount);

  routes.post('/auth/recovery', async (context) => {
    const { email } = await readBody(context, requestSchema);
    if (!sendCode) {
      throw new RequestError('email_not_configured', 'sendRecoveryCode is null');
    }
    const account = findAccount(state, email);
    if (account) {
      const code = generateCode(codeLength);
      const expiresAtMs = state.clock.getNow().getTime() + codeLifetimeMs;
      account.recoveryCodes = [...(account.recoveryCodes ?? []), { code, expiresAtMs }];
      sendCode(email, code);
    }
    return context.body(null, 204);
  });

  routes.post('/auth/recovery/confirm', async (context) => {
    const body = await readBody(context, confirmSchema);
    codeThrottle.checkLimit(body.email);
    const account = findAccount(state, body.email);
    const nowMs = state.clock.getNow().getTime();
    const isCodeValid = account?.recoveryCodes?.some(
      ({ code, expiresAtMs }) => code === body.code && expiresAtMs > nowMs,
    );
    if (!account || !isCodeValid) {
      codeThrottle.recordFailure(body.email);
      throw createValidationError({ code: 'code_not_found' });
    }
    account.password = body.new_password;
    account.recoveryCodes = [];
    state.sessions.deleteAccountSessions(account.id);
    return context.json(createAuthResult(state, account, body.device_name));
  });

  return routes;
}
