import type { ErrorBody } from '@foyer/domain';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read replies as plain JSON
export type Json = any;
type Headers = Record<string, string>;

export interface Reply {
  status: number;
  headers: globalThis.Headers;
  body: Json;
}

/** Paths are relative to `/api`. The four verbs return the body, and throw on a refusal. */
export interface Client {
  get(path: string): Promise<Json>;
  post(path: string, body?: unknown, headers?: Headers): Promise<Json>;
  patch(path: string, body?: unknown): Promise<Json>;
  delete(path: string): Promise<Json>;
  upload(file: Uint8Array): Promise<{ id: string }>;
  /** Returns any reply, refusals too. */
  send(method: string, path: string, body?: unknown, headers?: Headers): Promise<Reply>;
}

/** Has the status, and the error body's `code`, `message`, `fields` and `recordId`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    Object.assign(this, body);
  }
}

export function clientFor(url: string, token?: string): Client {
  const send: Client['send'] = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      // A connection kept alive across a restart would fail its next call.
      headers: {
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };

  const call =
    (method: string): Client['post'] =>
    async (...args) => {
      const { status, body } = await send(method, ...args);
      if (status >= 400) throw new ApiError(status, body);
      return body;
    };

  function upload(file: Uint8Array): Promise<{ id: string }> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
    return call('POST')('/photos', form);
  }

  return {
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    upload,
    send,
  };
}
