// People who use a server over HTTP, whether it runs in this process or another.
import { randomBytes, randomUUID } from 'node:crypto';
import { dayOnDevice } from '@timeline/core/days';
import { bearer, type Client, clientOf } from './client';

interface Server {
  url: string;
  codeFor(email: string): Promise<string>;
}

export async function signIn(server: Server, email: string) {
  const visitor = clientOf(server);
  await visitor.post('/auth/code', { email });
  const { token } = await visitor.post('/auth/verify', { email, code: await server.codeFor(email) });
  return { ...clientOf(server, bearer(token)), email, token: token as string };
}

const knownPlaces = new Map<string, string>();

/** Takes a city's name or its id. */
export async function placeIdOf(person: Client, city: string): Promise<string> {
  if (/^\d+$/.test(city)) return city;
  if (!knownPlaces.has(city))
    knownPlaces.set(city, (await person.get(`/places?q=${encodeURIComponent(city)}`))[0].id);
  return knownPlaces.get(city)!;
}

/** Signs someone up and takes them through onboarding. Further fields go into the onboarding call. */
export async function createPerson(
  server: Server,
  { name = 'Ana', home = 'Köln', ...fields }: Record<string, string | number> = {},
) {
  const handle = String(fields.handle ?? `p${randomBytes(6).toString('hex')}`);
  const session = await signIn(server, `${handle}@example.com`);
  const { id } = await session.post('/me/onboarding', {
    displayName: name,
    handle,
    homePlaceId: await placeIdOf(session, String(home)),
    homeSince: `${Number(dayOnDevice(new Date()).slice(0, 4)) - 2}-01-01`,
    ...fields,
  });
  return { ...session, id: id as string, name: String(name), handle };
}

export type RemotePerson = Awaited<ReturnType<typeof createPerson>>;

export async function befriend(asker: RemotePerson, ...others: RemotePerson[]) {
  for (const other of others) {
    await asker.post('/friends/requests', { handle: other.handle });
    await other.post(`/friends/${asker.id}/accept`);
  }
}

/** Saves a trip for all friends, to a `city` or a `placeId`, unless further fields say otherwise. */
export async function savePlan(
  owner: Client,
  { city, id = randomUUID(), ...fields }: { city?: string; id?: string; [field: string]: unknown },
) {
  const placeId = city && (await placeIdOf(owner, city));
  return owner.put(`/plans/${id}`, { kind: 'trip', audience: 'all', placeId, ...fields });
}
