import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { addBook } from '../../src/sync/actions/bookActions';
import { createFamily, joinFamily } from '../../src/sync/actions/familyActions';
import { addLog } from '../../src/sync/actions/readingActions';
import { createTestClock } from './memoryDevice';
import { SERVER_URL, TestPhone } from './TestPhone';

export const TODAY = '2024-03-13';

function getCredentials(name) {
  return { email: `${name.toLowerCase()}@example.com`, password: 'a long test passphrase' };
}

export async function signIn(phone, name) {
  await phone.sessionManager.signIn(SERVER_URL, getCredentials(name));
  await phone.sync();
}

export async function launchPhone(backend) {
  const phone = new TestPhone(backend);
  await phone.launchApp();
  return phone;
}

export async function launchPhoneWithAccount(backend, name) {
  const phone = await launchPhone(backend);
  await phone.sessionManager.signUp(SERVER_URL, { ...getCredentials(name), display_name: name });
  return phone;
}

export async function syncPhones(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

export function addTestBook(phone, fields = {}) {
  return addBook(phone.context, {
    title: 'Heidi',
    authors: [],
    isbn: null,
    description: '',
    page_count: 200,
    has_paper_copy: true,
    ...fields,
  });
}

export function addTestLog(phone, bookId, fields = {}) {
  return addLog(phone.context, bookId, {
    date: TODAY,
    seconds: 1200,
    pages_to: null,
    progress_pct: null,
    ...fields,
  });
}

/** An owner (Mei) and a member (Tom) on two synced phones, with one book that Tom added. */
export async function createTestFamily(serverOptions = {}) {
  const clock = createTestClock(`${TODAY}T12:00:00Z`);
  const backend = { clock, server: createFakeServer({ clock, ...serverOptions }) };
  const owner = await launchPhoneWithAccount(backend, 'Mei');
  await createFamily(owner.sessionManager, 'Reed');
  await owner.sync();
  const member = await launchPhoneWithAccount(backend, 'Tom');
  await joinFamily(member.sessionManager, owner.listRows('families')[0].invite_code);
  const bookId = await addTestBook(member);
  await syncPhones(member, owner);
  return { backend, clock, owner, member, bookId };
}

export function createErrorResponse(status, code, fields = {}, headers = {}) {
  return Response.json({ code, message: code, fields }, { status, headers });
}

export function createHtmlResponse(status) {
  return new Response('<html></html>', { status, headers: { 'Content-Type': 'text/html' } });
}

/** Lets the server process the request, then fails as if the reply never arrived. */
export async function dropResponse(forward) {
  await forward();
  throw new TypeError('Network request failed');
}

/** Never answers; rejects when the request is aborted. */
export function waitForAbort(request) {
  return new Promise((_resolve, reject) => {
    request.signal.addEventListener('abort', () => reject(request.signal.reason));
  });
}
