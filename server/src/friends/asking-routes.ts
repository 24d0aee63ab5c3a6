import { handleSchema, inviteCodeSchema } from '@timeline/core/people/schemas';
import { notFound, Refusal } from '@timeline/core/refusal';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../db/schema';
import { type Api, DONE, doneResponse } from '../http/api';
import { refund, spend } from '../limits/allowances';
import type { User } from '../people/queries';
import type { Services } from '../services';
import { changePair } from './pair';
import { askToBeFriends, dropRequest } from './requests';

const handleOnly = z.object({ handle: handleSchema });
const codeParams = z.object({ code: inviteCodeSchema });
const askedSchema = z.object({ status: z.enum(['pending', 'friends']) });

export function askingRoutes(api: Api, services: Services): void {
  const config = { access: 'member' } as const;

  /** Misses are counted, so that handles cannot be harvested by guessing. */
  async function lookUp(userId: string, match: SQL, miss: Refusal): Promise<User> {
    await spend(services, 'unknownHandles', userId);
    const [user] = await services.db
      .select()
      .from(users)
      .where(and(match, isNotNull(users.handle)));
    if (!user) throw miss;
    await refund(services, 'unknownHandles', userId);
    return user;
  }
  const byLink = (userId: string, code: string): Promise<User> =>
    lookUp(userId, eq(users.inviteCode, code), notFound('invite link'));
  const byHandle = (userId: string, handle: string): Promise<User> => {
    const message = 'Nobody has that handle. Check its spelling with your friend.';
    return lookUp(
      userId,
      eq(users.handle, handle),
      new Refusal(404, { code: 'unknown_handle', message, field: 'handle' }),
    );
  };

  async function ask(userId: string, { id }: User): Promise<z.infer<typeof askedSchema>> {
    await spend(services, 'friendRequests', userId);
    return { status: await changePair(services, userId, id, (tx) => askToBeFriends(tx, userId, id)) };
  }

  api.post(
    '/friends/requests',
    {
      config,
      schema: {
        summary: 'Ask someone by their exact handle',
        body: handleOnly,
        response: { 200: askedSchema },
      },
    },
    async ({ userId, body }) => ask(userId, await byHandle(userId, body.handle)),
  );

  api.delete(
    '/friends/requests/:handle',
    { config, schema: { summary: 'Withdraw your request', params: handleOnly, response: doneResponse } },
    async ({ userId, params }) => {
      const { id } = await byHandle(userId, params.handle);
      await changePair(services, userId, id, (tx) => dropRequest(tx, userId, id));
      return DONE;
    },
  );

  api.get(
    '/invites/:code',
    {
      config,
      schema: {
        summary: 'Whose invite link this is',
        params: codeParams,
        response: { 200: z.object({ handle: z.string() }) },
      },
    },
    async ({ userId, params }) => ({ handle: (await byLink(userId, params.code)).handle! }),
  );

  api.post(
    '/invites/:code',
    {
      config,
      schema: {
        summary: 'Ask the owner of an invite link',
        params: codeParams,
        response: { 200: askedSchema },
      },
    },
    async ({ userId, params }) => ask(userId, await byLink(userId, params.code)),
  );
}
