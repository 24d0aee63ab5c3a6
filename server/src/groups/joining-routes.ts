import { groupLinkSchema, joinRequestListSchema } from '@timeline/core/groups/schemas';
import { inviteCodeSchema } from '@timeline/core/people/schemas';
import { Refusal } from '@timeline/core/refusal';
import { idSchema } from '@timeline/core/text';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { groups } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { type Api, DONE, doneResponse, idParams } from '../http/api';
import { spend } from '../limits/allowances';
import type { Services } from '../services';
import { changeMembership } from './membership';
import { checkRole, membersOf, requestsSeenBy, type StoredGroup } from './queries';
import { askToJoin, decideRequest, requestSeenBy, standingIn, withdrawRequest } from './requests';

const linkShapes = { params: z.object({ code: inviteCodeSchema }), response: { 200: groupLinkSchema } };
const requestParams = idParams.extend({ requestId: idSchema });

const DECISIONS = [
  ['approve', 'approved', 'Let someone into a group. It makes no friendship'],
  ['decline', 'declined', 'Turn a join request down'],
] as const;

export function joiningRoutes(api: Api, services: Services): void {
  const { db } = services;
  const config = { access: 'member' } as const;

  async function linkedGroup(code: string): Promise<StoredGroup> {
    const [group] = await db.select().from(groups).where(eq(groups.inviteCode, code));
    if (group) return group;
    throw new Refusal(404, {
      code: 'not_found',
      message: 'That link no longer works. Ask an admin of the group for a new one.',
    });
  }

  api.get(
    '/groups/:code/join',
    { config, schema: { summary: 'Which group a link leads to, and how you stand with it', ...linkShapes } },
    async ({ userId, params }) => {
      const { id, name } = await linkedGroup(params.code);
      return { id, name, status: await standingIn(db, id, userId) };
    },
  );

  api.post(
    '/groups/:code/join',
    { config, schema: { summary: 'Ask to join the group that a link leads to', ...linkShapes } },
    async ({ userId, params }) => {
      await spend(services, 'joins', userId);
      const group = await linkedGroup(params.code);
      return {
        id: group.id,
        name: group.name,
        status: await inTransaction(db, (tx) => askToJoin(tx, group, userId)),
      };
    },
  );

  api.delete(
    '/groups/:id/requests/mine',
    {
      config,
      schema: { summary: 'Withdraw your request to join', params: idParams, response: doneResponse },
    },
    async ({ userId, params }) => {
      await inTransaction(db, (tx) => withdrawRequest(tx, params.id, userId));
      return DONE;
    },
  );

  api.get(
    '/groups/:id/requests',
    {
      config,
      schema: {
        summary: 'Who is waiting to join, for admins',
        params: idParams,
        response: { 200: joinRequestListSchema },
      },
    },
    async ({ userId, params }) => {
      checkRole(await membersOf(db, params.id), userId, 'admin');
      return { requests: await requestsSeenBy(db, userId, [params.id]) };
    },
  );

  for (const [verb, decision, summary] of DECISIONS) {
    api.post(
      `/groups/:id/requests/:requestId/${verb}`,
      { config, schema: { summary, params: requestParams, response: doneResponse } },
      async ({ userId, params: { id, requestId } }) => {
        checkRole(await membersOf(db, id), userId, 'admin');
        const request = await requestSeenBy(db, userId, id, requestId);
        await changeMembership(services, id, request.userId, (tx, group) =>
          decideRequest(tx, group, userId, requestId, decision),
        );
        return DONE;
      },
    );
  }
}
