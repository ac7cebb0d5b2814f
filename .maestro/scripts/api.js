/* global http, json, output */

// Arranges and inspects data on the development server. Flows call it through `output.api`.

const SERVER_URL = 'http://localhost:8000';

function sendRequest(method, route, { account, body } = {}) {
  const headers = { 'Content-Type': 'application/json' };
  if (account) headers.Authorization = `Bearer ${account.accessToken}`;
  const options = body ? { method, headers, body: JSON.stringify(body) } : { method, headers };
  const response = http.request(SERVER_URL + route, options);
  if (!response.ok) {
    throw new Error(`${method} ${route} replied ${response.status}: ${response.body}`);
  }
  return response.body ? json(response.body) : null;
}

/** Maestro's JavaScript engine has no `crypto`. */
function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** An account without a family, with a generated e-mail address and password. */
function createAccount(displayName) {
  const email = `reader-${createUuid().slice(0, 8)}@reed.example`;
  const password = createUuid();
  const body = { email, password, display_name: displayName };
  return {
    email,
    password,
    accessToken: sendRequest('POST', '/auth/signup', { body }).access_token,
  };
}

/** Returns the owner. */
function createFamily() {
  const account = createAccount('Anna Reed');
  const reply = sendRequest('POST', '/family', { account, body: { name: 'The Reeds' } });
  return { ...account, memberId: reply.member_id };
}

function createMember(inviteCode) {
  const account = createAccount('Tom Reed');
  sendRequest('POST', '/family/join', { account, body: { invite_code: inviteCode } });
  return account;
}

function createBook(owner, title) {
  const body = {
    id: createUuid(),
    member_id: owner.memberId,
    title,
    authors: [],
    isbn: null,
    description: '',
    page_count: null,
    has_paper_copy: true,
  };
  sendRequest('POST', '/books', { account: owner, body });
}

/** A flow's family fits in the first page of a sync. */
function fetchRows(account, tableName) {
  return sendRequest('GET', '/sync', { account }).rows[tableName];
}

function fetchInviteCode(owner) {
  return fetchRows(owner, 'families')[0].invite_code;
}

/** The share id of the family's only review, or null while it is private or not synced. */
function fetchShareId(account) {
  const [review] = fetchRows(account, 'reviews');
  return review ? review.share_id : null;
}

function buildShareLink(shareId) {
  return `hearthleaf://public/${shareId}?server=${encodeURIComponent(SERVER_URL)}`;
}

output.api = {
  buildShareLink,
  createAccount,
  createBook,
  createFamily,
  createMember,
  fetchInviteCode,
  fetchRows,
  fetchShareId,
};
