import { hash, randomBytes } from 'node:crypto';
import { SESSION_COOKIE } from '@timeline/core/people/session-cookie';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sessions } from '../db/schema';
import { statement } from '../db/statement';
import type { Services } from '../services';

const SESSION_SECONDS = 365 * 24 * 60 * 60;
const { hiddenHalf, removableHalf, path } = SESSION_COOKIE;

const hashOf = (token: string): string => hash('sha256', token, 'base64url');

// A page on another site cannot add this header: the API grants no cross-origin access.
const usesCookie = (request: FastifyRequest): boolean => request.headers['x-session-cookie'] === '1';

export function sessionToken(request: FastifyRequest): string | undefined {
  const { authorization } = request.headers;
  if (authorization) return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!usesCookie(request) && !request.routeOptions.config.cookieAlone) return undefined;
  return (request.cookies[hiddenHalf] ?? '') + (request.cookies[removableHalf] ?? '');
}

interface Session {
  userId: string;
  onboarded: boolean;
}

const liveSession = statement<{ tokenHash: string; now: Date }, Session>(
  'live_session',
  (value) => sql`
    select users.id as "userId", users.handle is not null as onboarded
    from sessions join users on users.id = sessions.user_id
    where token_hash = ${value('tokenHash')} and expires_at > ${value('now')}`,
);

export async function findSession({ db, now }: Services, token: string): Promise<Session | undefined> {
  return (await liveSession(db, { tokenHash: hashOf(token), now: now() }))[0];
}

export async function createSession(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now().getTime() + SESSION_SECONDS * 1000);
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, expiresAt });
  return token;
}

export const signedInSchema = z.object({
  /** Null when it was set as a cookie instead. */
  token: z.string().nullable(),
  onboarded: z.boolean(),
});

export async function signIn(
  services: Services,
  reply: FastifyReply,
  user: { id: string; handle: string | null },
): Promise<z.infer<typeof signedInSchema>> {
  const token = await createSession(services, user.id);
  const onboarded = user.handle !== null;
  if (!usesCookie(reply.request)) return { token, onboarded };
  const secure = services.settings.publicUrl?.startsWith('https:') || 'auto';
  const options = { sameSite: 'strict', path, maxAge: SESSION_SECONDS, secure } as const;
  const middle = Math.ceil(token.length / 2);
  reply.setCookie(hiddenHalf, token.slice(0, middle), { ...options, httpOnly: true });
  reply.setCookie(removableHalf, token.slice(middle), options);
  return { token: null, onboarded };
}

export const isSessionOf = (request: FastifyRequest): SQL =>
  eq(sessions.tokenHash, hashOf(sessionToken(request)!));

export const clearSessionCookie = (reply: FastifyReply): void =>
  void reply.clearCookie(hiddenHalf, { path }).clearCookie(removableHalf, { path });

export async function signOut({ db }: Services, reply: FastifyReply): Promise<void> {
  await db.delete(sessions).where(isSessionOf(reply.request));
  clearSessionCookie(reply);
}
