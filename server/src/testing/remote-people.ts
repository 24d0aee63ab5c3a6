// People who use a server in another process, over real HTTP.
import { randomBytes, randomUUID } from 'node:crypto';
import { dayOnDevice } from '@timeline/core/days';

export interface RemoteServer {
  url: string;
  codeFor(email: string): Promise<string>;
}

/** Only ever sent as a header, to give each person a network of their own for the rate limits. */
export const madeUpAddress = () => `10.${[...randomBytes(3)].join('.')}`;

export function clientOf(server: Pick<RemoteServer, 'url'>, token?: string) {
  const address = madeUpAddress();

  /** Answers with the status and body, whatever they are. */
  async function send(method: string, path: string, body?: unknown) {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        'x-forwarded-for': address,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, ok: response.ok, body: text ? JSON.parse(text) : undefined };
  }

  /** Answers with the body, and throws on a refusal. */
  const succeeding = (method: string) => async (path: string, body?: unknown) => {
    const answer = await send(method, path, body);
    if (!answer.ok)
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
  };
}

export async function signIn(server: RemoteServer, email: string): Promise<string> {
  const visitor = clientOf(server);
  await visitor.post('/auth/code', { email });
  return (await visitor.post('/auth/verify', { email, code: await server.codeFor(email) })).token;
}

const knownPlaces = new Map<string, string>();

export async function placeIdOf(person: ReturnType<typeof clientOf>, city: string): Promise<string> {
  if (!knownPlaces.has(city))
    knownPlaces.set(city, (await person.get(`/places?q=${encodeURIComponent(city)}`))[0].id);
  return knownPlaces.get(city)!;
}

/** Signs someone up and takes them through onboarding. Further fields go into the onboarding call. */
export async function createPerson(
  server: RemoteServer,
  { name = 'Ana', home = 'Köln', ...fields }: Record<string, string | number> = {},
) {
  const handle = String(fields.handle ?? `p${randomBytes(6).toString('hex')}`);
  const email = `${handle}@example.com`;
  const token = await signIn(server, email);
  const client = clientOf(server, token);
  const { id } = await client.post('/me/onboarding', {
    displayName: name,
    handle,
    homePlaceId: await placeIdOf(client, String(home)),
    homeSince: `${Number(dayOnDevice(new Date()).slice(0, 4)) - 2}-01-01`,
    ...fields,
  });
  return { ...client, id: id as string, name: String(name), handle, email, token };
}

export type RemotePerson = Awaited<ReturnType<typeof createPerson>>;

export async function befriend(asker: RemotePerson, ...others: RemotePerson[]) {
  for (const other of others) {
    await asker.post('/friends/requests', { handle: other.handle });
    await other.post(`/friends/${asker.id}/accept`);
  }
}

/** Saves a trip for all friends, unless further fields say otherwise. */
export async function savePlan(
  owner: RemotePerson,
  { city, id = randomUUID(), ...fields }: { city: string; id?: string; [field: string]: unknown },
) {
  return owner.put(`/plans/${id}`, {
    kind: 'trip',
    audience: 'all',
    placeId: await placeIdOf(owner, city),
    ...fields,
  });
}
