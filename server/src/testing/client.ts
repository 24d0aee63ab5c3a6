import { randomBytes } from 'node:crypto';

/** Only ever sent as a header, to give each caller a network of its own for the rate limits. */
export const madeUpAddress = () => `10.${[...randomBytes(3)].join('.')}`;

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** Calls a server's API over HTTP, with these headers on every request. */
export function clientOf(server: { url: string }, headers: Record<string, string> = {}) {
  const always = { 'x-forwarded-for': madeUpAddress(), ...headers };

  /** The answer, whatever its status. */
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: body === undefined ? always : { 'content-type': 'application/json', ...always },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      ok: response.ok,
      text,
      body: isJson && text ? JSON.parse(text) : undefined,
      headers: response.headers,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const answer = await call(method, path, body);
    if (!answer.ok) throw new Error(`${method} ${path} answered ${answer.status} ${answer.text}`);
    return answer.body;
  }

  const verb = (method: string) => (path: string, body?: unknown) => ok(method, path, body);
  return { call, ok, get: verb('GET'), post: verb('POST'), put: verb('PUT'), delete: verb('DELETE') };
}

export type Client = ReturnType<typeof clientOf>;
