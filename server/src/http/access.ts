import { conflict, Refusal } from '@timeline/core/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession, sessionToken } from '../auth/sessions';
import { spend } from '../limits/allowances';
import { createReadCounter } from '../limits/reads';
import type { Services } from '../services';

/** `session` is anyone signed in; `member` has also finished onboarding. */
export type Access = 'public' | 'session' | 'member';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** For a picture that a page loads with an image tag, which cannot add a header to the cookie. */
    cookieAlone?: true;
  }
  interface FastifyRequest {
    /** The signed-in person. Empty on public routes. */
    userId: string;
  }
}

const isRead = ({ method }: FastifyRequest): boolean => method === 'GET' || method === 'HEAD';

/** Signs requests in and counts them. The server does not start with a route that fails to say who may call it. */
export function guardRoutes(api: FastifyInstance, services: Services): void {
  const countRead = createReadCounter();
  api.decorateRequest('userId', '');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not declare config.access.`);
  });

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', isRead(request) ? 'private, no-cache' : 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = sessionToken(request);
    const session = token ? await findSession(services, token) : undefined;
    if (!session) throw new Refusal(401, { code: 'signed_out', message: 'Sign in to carry on.' });
    request.userId = session.userId;
    await (isRead(request) ? countRead(session.userId) : spend(services, 'writes', session.userId));
    if (access !== 'session' && !session.onboarded)
      throw conflict('onboarding_needed', 'Finish setting up your profile first.');
  });
}
