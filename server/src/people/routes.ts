import { accountSchema, onboardingSchema } from '@timeline/core/people/schemas';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import type { Api } from '../http/api';
import { newInviteCode } from '../http/links';
import type { Services } from '../services';
import { accountOf } from './account';
import { onboard } from './onboarding';
import { userById } from './queries';

export function peopleRoutes(api: Api, services: Services): void {
  const { db, settings } = services;
  const response = { 200: accountSchema };

  api.get(
    '/me',
    { config: { access: 'session' }, schema: { summary: 'The signed-in account', response } },
    async ({ userId }) => accountOf(api, settings, await userById(db, userId)),
  );

  api.post(
    '/me/onboarding',
    {
      config: { access: 'session' },
      schema: { summary: 'Set up a profile and its first chapter', body: onboardingSchema, response },
    },
    async ({ userId, body }) => accountOf(api, settings, await onboard(services, userId, body)),
  );

  api.post(
    '/me/invite-link',
    {
      config: { access: 'member' },
      schema: { summary: 'Replace the invite link; the old one stops working', response },
    },
    async ({ userId }) => {
      await db.update(users).set({ inviteCode: newInviteCode() }).where(eq(users.id, userId));
      return accountOf(api, settings, await userById(db, userId));
    },
  );
}
