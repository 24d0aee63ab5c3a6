import { profileEditSchema } from '@timeline/core/people/profile-edit';
import { accountSchema } from '@timeline/core/people/schemas';
import { z } from 'zod';
import { clearSessionCookie } from '../auth/sessions';
import { inTransaction } from '../db/transaction';
import { type Api, DONE, doneResponse } from '../http/api';
import { spend } from '../limits/allowances';
import { accountOf } from '../people/account';
import type { Services } from '../services';
import { deleteAccount } from './deletion';
import { editProfile } from './edit';
import { exportAccount } from './export';

export function accountRoutes(api: Api, services: Services): void {
  const { db, settings } = services;

  api.patch(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change your name, birthday, colour pair or alert switches',
        body: profileEditSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ userId, body }) =>
      accountOf(api, settings, await inTransaction(db, (tx) => editProfile(tx, userId, body))),
  );

  api.get(
    '/me/export',
    {
      config: { access: 'session' },
      schema: { summary: 'All of your own data', response: { 200: z.record(z.string(), z.unknown()) } },
    },
    async ({ userId }, reply) => {
      await spend(services, 'exports', userId);
      reply.header('cache-control', 'no-store');
      return exportAccount(services, userId);
    },
  );

  api.delete(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'Delete your account, at once and whole', response: doneResponse },
    },
    async ({ userId }, reply) => {
      await deleteAccount(services, userId);
      clearSessionCookie(reply);
      return DONE;
    },
  );
}
