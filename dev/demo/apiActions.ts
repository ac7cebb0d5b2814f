import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/api/schema.generated';
import type { Schemas } from '../../src/api/types';
import { TABLE_NAMES } from '../../src/domain/tables';

type BookBody = Schemas['BookCreateRequest'];
type StateBody = Schemas['StatusChangeRequest'];
type LogBody = Schemas['LogCreateRequest'];

export type BookFields = Pick<BookBody, 'title'> & Partial<BookBody>;
export type StatusFields = Pick<StateBody, 'status' | 'date'> & Partial<StateBody>;
export type LogFields = Pick<LogBody, 'date' | 'seconds'> & Partial<LogBody>;
export type FamilyRows = Schemas['SyncRows'];

export interface ServerAddress {
  url: string;
  /** Defaults to the global `fetch`. Pass a fake server's to call it in-process. */
  fetch?: (request: Request) => Promise<Response>;
}

export interface Login {
  email: string;
  password: string;
  displayName: string;
}

export interface ApiAccount extends Login {
  /** Sends this account's access token, and throws on a status that is not 2xx. */
  client: Client<paths>;
}

export interface ApiMember extends ApiAccount {
  memberId: string;
}

export function createApiClient(server: ServerAddress, accessToken?: string): Client<paths> {
  return createClient<paths>({
    baseUrl: server.url,
    fetch: server.fetch,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
}

function createThrowingClient(server: ServerAddress, accessToken?: string): Client<paths> {
  const client = createApiClient(server, accessToken);
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${request.url} replied ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`The reply has no ${name}`);
  }
  return value;
}

export async function signUp(server: ServerAddress, login: Login): Promise<ApiAccount> {
  const { data } = await createThrowingClient(server).POST('/auth/signup', {
    body: { email: login.email, password: login.password, display_name: login.displayName },
  });
  const accessToken = requireValue(data?.access_token, 'access_token');
  return { ...login, client: createThrowingClient(server, accessToken) };
}

export async function createFamily(account: ApiAccount, name: string): Promise<ApiMember> {
  const { data } = await account.client.POST('/family', { body: { name } });
  return { ...account, memberId: requireValue(data?.member_id, 'member_id') };
}

export async function joinFamily(account: ApiAccount, inviteCode: string): Promise<ApiMember> {
  const { data } = await account.client.POST('/family/join', { body: { invite_code: inviteCode } });
  return { ...account, memberId: requireValue(data?.member_id, 'member_id') };
}

/** Runs a full sync, and merges its pages. */
export async function fetchFamilyRows(member: ApiMember): Promise<FamilyRows> {
  let page = requireValue((await member.client.GET('/sync')).data, 'body');
  const { rows } = page;
  while (page.has_more) {
    const query = { cursor: page.cursor };
    page = requireValue((await member.client.GET('/sync', { params: { query } })).data, 'body');
    for (const table of TABLE_NAMES) {
      const tableRows: unknown[] = rows[table];
      tableRows.push(...page.rows[table]);
    }
  }
  return rows;
}

export async function fetchInviteCode(owner: ApiMember): Promise<string> {
  const { families } = await fetchFamilyRows(owner);
  return requireValue(families[0]?.invite_code, 'invite_code');
}

export async function setInterests(member: ApiMember, interests: string[]): Promise<void> {
  await member.client.PATCH('/members/{member_id}', {
    params: { path: { member_id: member.memberId } },
    body: { interests },
  });
}

/** Resolves with the book's id. */
export async function createBook(member: ApiMember, fields: BookFields): Promise<string> {
  const body: BookBody = {
    id: randomUUID(),
    member_id: member.memberId,
    authors: [],
    isbn: null,
    description: '',
    page_count: null,
    has_paper_copy: true,
    ...fields,
  };
  await member.client.POST('/books', { body });
  return body.id;
}

export async function setStatus(
  member: ApiMember,
  bookId: string,
  fields: StatusFields,
): Promise<void> {
  await member.client.PUT('/books/{book_id}/state', {
    params: { path: { book_id: bookId } },
    body: {
      member_id: member.memberId,
      read_index: 0,
      changed_at: new Date().toISOString(),
      ...fields,
    },
  });
}

/** Resolves with the log's id. */
export async function createLog(
  member: ApiMember,
  bookId: string,
  fields: LogFields,
): Promise<string> {
  const body: LogBody = {
    id: randomUUID(),
    member_id: member.memberId,
    book_id: bookId,
    pages_to: null,
    progress_pct: null,
    source: 'manual',
    read_index: 0,
    changed_at: new Date().toISOString(),
    ...fields,
  };
  await member.client.POST('/logs', { body });
  return body.id;
}
