import { Agent, request, type IncomingMessage } from 'node:http';

export interface Call {
  method?: string;
  path: string;
  token?: string;
  /** Sent as JSON, unless it is already bytes. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Reply {
  status: number;
  bytes: Buffer;
}

const keepAlive = new Agent({ keepAlive: true });

/** One call to the API at `url`. Built on node:http, which adds less to a timing than fetch does. */
export function send(url: string, { method, path, token, body, headers }: Call): Promise<Reply> {
  const payload =
    body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
  const options = {
    agent: keepAlive,
    method: method ?? (payload ? 'POST' : 'GET'),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': 'application/json', 'content-length': payload.length }),
      ...headers,
    },
  };
  return new Promise((resolve, reject) => {
    const receive = (response: IncomingMessage): void => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () =>
        resolve({ status: response.statusCode!, bytes: Buffer.concat(chunks) }),
      );
    };
    request(`${url}/api${path}`, options, receive).on('error', reject).end(payload);
  });
}

export const jsonOf = <Body>({ bytes }: Reply): Body => JSON.parse(bytes.toString() || 'null');

export function requireSuccess(call: Call, reply: Reply): Reply {
  if (reply.status >= 300) throw new Error(`${call.path} answered ${reply.status}: ${reply.bytes}`);
  return reply;
}

/** The JSON answer to a call that must succeed. */
export const succeed = async <Body>(url: string, call: Call): Promise<Body> =>
  jsonOf(requireSuccess(call, await send(url, call)));

export function photoUpload(file: Buffer): Call {
  const boundary = 'edge-of-the-photo';
  const opening = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n`;
  return {
    path: '/photos',
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: Buffer.concat([Buffer.from(opening), file, Buffer.from(`\r\n--${boundary}--\r\n`)]),
  };
}
