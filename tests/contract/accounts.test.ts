import { anyUuid, expectError, expectFieldErrors, expectNoContent } from './support/assertions';
import { buildSignUp, createAccount, password } from './support/factories';
import { anonymous, createClient } from './support/http';

test('GET /health needs no token', async () => {
  expectNoContent(await anonymous.get('/health'));
});

describe('POST /auth/signup', () => {
  test('returns tokens and an account without a family', async () => {
    const signUp = buildSignUp();
    const { status, body } = await anonymous.post('/auth/signup', signUp);
    expect(status).toBe(201);
    expect(body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      account: {
        id: anyUuid,
        email: signUp.email,
        display_name: 'Anna',
        member_id: null,
        is_child_device: false,
      },
    });
  });

  test('returns an access token that is a JWT lasting 15 minutes', async () => {
    const { body } = await anonymous.post('/auth/signup', buildSignUp());
    const claims = JSON.parse(Buffer.from(body.access_token.split('.')[1], 'base64url').toString());
    expect((claims.exp - Date.now() / 1000) / 60).toBeCloseTo(15, 0);
  });

  test('refuses an e-mail address that is taken, ignoring case', async () => {
    const { account } = await createAccount();
    const signUp = buildSignUp({ email: account.email.toUpperCase() });
    expectFieldErrors(await anonymous.post('/auth/signup', signUp), { email: 'email_taken' });
  });

  test('names every missing field', async () => {
    expectFieldErrors(await anonymous.post('/auth/signup', {}), {
      email: 'required',
      password: 'required',
      display_name: 'required',
    });
  });

  test.each([
    ['email', 'invalid', 'anna'],
    ['password', 'too_short', 'x7#kq2m'],
    ['password', 'too_long', 'x'.repeat(129)],
    ['password', 'password_too_common', 'password'],
    ['display_name', 'required', '  '],
    ['display_name', 'too_long', 'x'.repeat(41)],
    ['display_name', 'invalid', 7],
  ])('reports %s as %s', async (field, code, value) => {
    const reply = await anonymous.post('/auth/signup', buildSignUp({ [field]: value }));
    expectFieldErrors(reply, { [field]: code });
  });
});

describe('POST /auth/signin', () => {
  test('ignores the case and padding of the e-mail address', async () => {
    const { account } = await createAccount();
    const email = ` ${account.email.toUpperCase()} `;
    const { status, body } = await anonymous.post('/auth/signin', { email, password });
    expect(status).toBe(200);
    expect((await createClient(body.access_token).get('/account')).body).toEqual(account);
  });

  test('refuses a wrong password', async () => {
    const { account } = await createAccount();
    const reply = await anonymous.post('/auth/signin', { email: account.email, password: 'no' });
    expectError(reply, 401, 'invalid_credentials');
  });

  test('refuses an unknown address like a wrong password', async () => {
    const reply = await anonymous.post('/auth/signin', { email: buildSignUp().email, password });
    expectError(reply, 401, 'invalid_credentials');
  });

  test('throttles repeated failures, and says when to retry', async () => {
    const { account } = await createAccount();
    const credentials = { email: account.email, password: 'wrong-password' };
    let reply;
    for (let attemptCount = 0; attemptCount < 20 && reply?.status !== 429; attemptCount += 1) {
      reply = await anonymous.post('/auth/signin', credentials);
    }
    expectError(reply, 429, 'throttled');
    expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(0);
  });
});

describe('POST /auth/refresh', () => {
  test('returns a working access token', async () => {
    const { account, refreshToken } = await createAccount();
    const { body } = await anonymous.post('/auth/refresh', { refresh_token: refreshToken });
    expect(body).toEqual({ access_token: expect.any(String) });
    expect((await createClient(body.access_token).get('/account')).body).toEqual(account);
  });

  test('accepts the same refresh token again', async () => {
    const { refreshToken } = await createAccount();
    await anonymous.post('/auth/refresh', { refresh_token: refreshToken });
    const reply = await anonymous.post('/auth/refresh', { refresh_token: refreshToken });
    expect(reply.status).toBe(200);
  });

  test('refuses an unknown token', async () => {
    const reply = await anonymous.post('/auth/refresh', { refresh_token: 'unknown' });
    expectError(reply, 401, 'invalid_refresh_token');
  });
});

describe('POST /auth/signout', () => {
  test('revokes both tokens at once', async () => {
    const caller = await createAccount();
    const body = { refresh_token: caller.refreshToken };
    expectNoContent(await anonymous.post('/auth/signout', body));
    expectError(await caller.get('/account'), 401, 'not_authenticated');
    expectError(await anonymous.post('/auth/refresh', body), 401, 'invalid_refresh_token');
  });

  test('leaves other devices signed in', async () => {
    const caller = await createAccount();
    const { body } = await anonymous.post('/auth/signin', {
      email: caller.account.email,
      password,
    });
    await anonymous.post('/auth/signout', { refresh_token: body.refresh_token });
    expect((await caller.get('/account')).status).toBe(200);
  });

  test('accepts an unknown token', async () => {
    expectNoContent(await anonymous.post('/auth/signout', { refresh_token: 'unknown' }));
  });
});
