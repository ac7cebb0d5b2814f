import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';

export const server =
  globalThis.contractTarget === 'real'
    ? { url: process.env.CONTRACT_SERVER_URL, fetch: (request) => fetch(request) }
    : { url: 'http://127.0.0.1', fetch: createFakeServer().fetch };

/** A client that sends any body, valid or not. A string is sent as it is. */
export function createClient(accessToken?) {
  async function send(method, path, body?) {
    const response = await server.fetch(
      new Request(`${server.url}${path}`, {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
    );
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text === '' ? undefined : JSON.parse(text),
    };
  }

  return {
    send,
    get: (path) => send('GET', path),
    post: (path, body?) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
  };
}

export const anonymous = createClient();
