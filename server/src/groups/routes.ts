import { type Group, groupInputSchema, groupListSchema, groupSchema } from '@timeline/core/groups/schemas';
import { notFound } from '@timeline/core/refusal';
import { idSchema } from '@timeline/core/text';
import { timelineRangeSchema, timelineSchema } from '@timeline/core/timeline/schemas';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { groups } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import { type Api, DONE, doneResponse, idParams } from '../http/api';
import { newInviteCode, publicLink } from '../http/links';
import type { Services } from '../services';
import { rangeOf, withPlaces } from '../timeline/answer';
import { loadCircle } from '../timeline/circle';
import { joiningRoutes } from './joining-routes';
import {
  changeMembership,
  createGroup,
  dropMember,
  type LockedGroup,
  lockGroup,
  makeAdmin,
} from './membership';
import { checkRole, groupsAskedToJoin, groupsOf, membersOf } from './queries';

const memberShapes = { params: idParams.extend({ userId: idSchema }), response: doneResponse };
const groupResponse = { 200: groupSchema };

export function groupRoutes(api: Api, services: Services): void {
  const { db, gazetteer, settings } = services;
  const config = { access: 'member' } as const;
  joiningRoutes(api, services);

  const shownTo = async (userId: string, onlyId?: string): Promise<Group[]> =>
    (await groupsOf(db, userId, onlyId)).map((group) => ({
      ...group,
      inviteCode: group.admin ? group.inviteCode : null,
      inviteUrl: group.admin ? publicLink(api, settings, `/join/${group.inviteCode}`) : null,
    }));

  async function oneGroup(userId: string, id: string): Promise<Group> {
    const [group] = await shownTo(userId, id);
    if (!group) throw notFound('group');
    return group;
  }

  const asAdmin = (
    userId: string,
    id: string,
    change: (tx: Database, group: LockedGroup) => Promise<unknown>,
  ): Promise<void> =>
    inTransaction(db, async (tx) => {
      const group = await lockGroup(tx, id);
      checkRole(group.members, userId, 'admin');
      await change(tx, group);
    });

  api.get(
    '/groups',
    {
      config,
      schema: {
        summary: 'Your groups, and those you have asked to join',
        response: { 200: groupListSchema },
      },
    },
    async ({ userId }) => ({ groups: await shownTo(userId), waiting: await groupsAskedToJoin(db, userId) }),
  );

  api.post(
    '/groups',
    {
      config,
      schema: { summary: 'Create a group, as its admin', body: groupInputSchema, response: groupResponse },
    },
    async ({ userId, body }) =>
      oneGroup(userId, await inTransaction(db, (tx) => createGroup(tx, userId, body.name))),
  );

  api.get(
    '/groups/:id',
    { config, schema: { summary: 'One of your groups', params: idParams, response: groupResponse } },
    ({ userId, params }) => oneGroup(userId, params.id),
  );

  api.get(
    '/groups/:id/timeline',
    {
      config,
      schema: {
        summary: 'A group’s tab: your row, then every other member’s as you may see it',
        params: idParams,
        querystring: timelineRangeSchema,
        response: { 200: timelineSchema },
      },
    },
    async ({ userId, params, query }) => {
      const members = await membersOf(db, params.id);
      checkRole(members, userId, 'member');
      const circle = await loadCircle(
        db,
        userId,
        rangeOf(query),
        members.map(({ id }) => id),
      );
      return withPlaces(gazetteer, circleAsSeen(circle, params.id));
    },
  );

  api.post(
    '/groups/:id/link',
    {
      config,
      schema: {
        summary: 'Replace a group’s link; the old one stops working',
        params: idParams,
        response: groupResponse,
      },
    },
    async ({ userId, params }) => {
      await asAdmin(userId, params.id, (tx) =>
        tx.update(groups).set({ inviteCode: newInviteCode() }).where(eq(groups.id, params.id)),
      );
      return oneGroup(userId, params.id);
    },
  );

  api.put(
    '/groups/:id/admins/:userId',
    { config, schema: { summary: 'Make a member an admin', ...memberShapes } },
    async ({ userId, params }) => {
      await asAdmin(userId, params.id, (tx, group) => makeAdmin(tx, group, params.userId));
      return DONE;
    },
  );

  api.delete(
    '/groups/:id/members/:userId',
    { config, schema: { summary: 'Remove a member, as an admin', ...memberShapes } },
    async ({ userId, params }) => {
      // Checked before the locks too, so that an outsider cannot hold up anyone's writes.
      checkRole(await membersOf(db, params.id), userId, 'admin');
      await changeMembership(services, params.id, params.userId, async (tx, group) => {
        checkRole(group.members, userId, 'admin');
        if (group.members.some(({ id }) => id === params.userId)) await dropMember(tx, group, params.userId);
      });
      return DONE;
    },
  );

  api.post(
    '/groups/:id/leave',
    {
      config,
      schema: {
        summary: 'Leave a group; its last admin names a successor',
        params: idParams,
        body: z.object({ successorId: idSchema.nullish() }).nullish(),
        response: doneResponse,
      },
    },
    async ({ userId, params, body }) => {
      await changeMembership(services, params.id, userId, (tx, group) =>
        dropMember(tx, group, userId, body?.successorId),
      );
      return DONE;
    },
  );
}
