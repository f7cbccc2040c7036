import {codeIn} from './mailbox.mjs';

/**
 * Calls the API as one person. `get`, `post` and the rest give the reply's body
 * and throw on a refusal; `send` gives `{status, headers, body}` either way.
 */
export function createApiClient(serverUrl, token) {
  async function send(method, path, body, headers) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        // A test process can stall for longer than the server keeps an idle socket.
        connection: 'close',
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const expectingSuccess = method => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    if (reply.status < 400) return reply.body;
    const failure = new Error(
      `${method} ${path} answered ${reply.status}: ${reply.body.error?.message}`,
    );
    throw Object.assign(failure, {
      status: reply.status,
      code: reply.body.error?.code,
    });
  };

  return {
    send,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
  };
}

export async function latestCode(serverUrl, email) {
  const {items} = await createApiClient(serverUrl).get(
    `/dev/mail?to=${encodeURIComponent(email)}`,
  );
  return items.map(codeIn).find(Boolean);
}

/** Signs in with a real code from the development mailbox. */
export async function signIn(serverUrl, {email, ...profile}) {
  const visitor = createApiClient(serverUrl);
  await visitor.post('/api/auth/codes', {email});
  const {token} = await visitor.post('/api/auth/sessions', {
    email,
    code: await latestCode(serverUrl, email),
  });
  const client = createApiClient(serverUrl, token);
  return {...(await client.patch('/api/me', profile)), ...client, token};
}
