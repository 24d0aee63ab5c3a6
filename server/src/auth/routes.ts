import { emailSchema, signInCodeSchema } from '@timeline/core/people/schemas';
import { z } from 'zod';
import { type Api, DONE, doneResponse } from '../http/api';
import { networkKey } from '../limits/network';
import { userWithEmail } from '../people/queries';
import type { Services } from '../services';
import { redeemCode, sendCode } from './codes';
import { signedInSchema, signIn, signOut } from './sessions';

export function authRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in code',
        body: z.object({ email: emailSchema }),
        response: doneResponse,
      },
    },
    async (request) => {
      await sendCode(services, request.body.email, networkKey(services, request));
      return DONE;
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a code for a session',
        description:
          'With the header `X-Session-Cookie: 1` the session is set as two cookies, one of them HttpOnly, which then work only with that header.',
        body: z.object({ email: emailSchema, code: signInCodeSchema }),
        response: { 200: signedInSchema },
      },
    },
    async (request, reply) => {
      const { email, code } = request.body;
      await redeemCode(services, email, code, networkKey(services, request));
      return signIn(services, reply, await userWithEmail(services.db, email));
    },
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'session' }, schema: { summary: 'End this session', response: doneResponse } },
    async (_request, reply) => {
      await signOut(services, reply);
      return DONE;
    },
  );
}
