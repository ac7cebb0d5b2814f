import { randomUUID } from 'node:crypto';
import { expectError } from './support/assertions';
import { buildSignUp, createAccount } from './support/factories';
import { anonymous, createClient } from './support/http';

const memberRoutes = [
  ['POST', '/family/invite-code'],
  ['PUT', '/family/owner'],
  ['POST', '/family/leave'],
  ['DELETE', '/family'],
  ['PATCH', '/members/{id}'],
  ['DELETE', '/members/{id}'],
  ['POST', '/books'],
  ['PATCH', '/books/{id}'],
  ['DELETE', '/books/{id}'],
  ['PUT', '/books/{id}/state'],
  ['POST', '/logs'],
  ['PATCH', '/logs/{id}'],
  ['DELETE', '/logs/{id}'],
  ['GET', '/sync'],
];
const accountRoutes = [
  ['GET', '/account'],
  ['POST', '/family'],
  ['POST', '/family/join'],
];

let callerWithoutFamily;

beforeAll(async () => {
  callerWithoutFamily = await createAccount();
});

test.each([...accountRoutes, ...memberRoutes])('%s %s needs a token', async (method, path) => {
  const reply = await anonymous.send(method, path.replace('{id}', randomUUID()));
  expectError(reply, 401, 'not_authenticated');
});

test.each(memberRoutes)('%s %s needs a family', async (method, path) => {
  const reply = await callerWithoutFamily.send(method, path.replace('{id}', randomUUID()));
  expectError(reply, 403, 'no_family');
});

test('an unreadable access token is not_authenticated', async () => {
  expectError(await createClient('unreadable').get('/account'), 401, 'not_authenticated');
});

test.each(['{"email":', '[]'])('the body %s is malformed_request', async (body) => {
  expectError(await anonymous.post('/auth/signup', body), 400, 'malformed_request');
});

test('a body over 1 MB is request_too_large', async () => {
  const signUp = buildSignUp({ display_name: 'x'.repeat(1024 * 1024) });
  expectError(await anonymous.post('/auth/signup', signUp), 413, 'request_too_large');
});

test('an unknown path is not_found', async () => {
  expectError(await anonymous.get('/unknown'), 404, 'not_found');
});
