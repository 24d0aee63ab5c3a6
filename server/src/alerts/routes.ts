import { announcementsOf } from '@timeline/core/alerts/announcements';
import { alertPageSchema, announcementSchema, unreadSchema } from '@timeline/core/alerts/schemas';
import { LIMITS } from '@timeline/core/limits';
import { idSchema } from '@timeline/core/text';
import { and, eq, gt, lt, not, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isSessionOf } from '../auth/sessions';
import { alerts, sessions } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { type Api, DONE, doneResponse } from '../http/api';
import type { Services } from '../services';
import { isAmong, olderThan, readAlerts, stillWanted, unreadOf } from './read';
import { holdPolls, wakeApps } from './waiting-apps';

const config = { access: 'member' } as const;
const PAGE = LIMITS.alertsPerPage;

const cursorSchema = z
  .string()
  .regex(
    /^\d{1,16}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'Give the `next` of an earlier page as `before`.',
  );

export function alertRoutes(api: Api, services: Services): void {
  const { db, store } = services;
  const untilWoken = holdPolls(api, store);

  api.get(
    '/notifications',
    {
      config,
      schema: {
        summary: 'Your alerts, newest first, a page at a time',
        querystring: z.object({ before: cursorSchema.optional() }),
        response: { 200: alertPageSchema },
      },
    },
    async ({ userId, query: { before } }) => {
      const which = and(eq(alerts.userId, userId), before ? olderThan(before) : undefined);
      const found = await readAlerts(services, which, PAGE + 1);
      return {
        notifications: found.slice(0, PAGE),
        next: found.length > PAGE ? found[PAGE - 1]!.cursor : null,
      };
    },
  );

  api.get(
    '/notifications/unread',
    {
      config,
      schema: {
        summary: 'How many alerts are unread',
        description:
          'While `after` is still the current `version`, the answer is held for up to 25 seconds until there is news.',
        querystring: z.object({ after: z.string().max(32).optional() }),
        response: { 200: unreadSchema },
      },
    },
    async ({ userId, query: { after } }, reply) => {
      // Chromium makes a second tab's request wait for the first's if it might be cached.
      reply.header('cache-control', 'no-store');
      if (!after) return unreadOf(db, userId);
      // Waiting starts before the first look, so an alert stored between the two still wakes this poll.
      const woken = untilWoken(userId, reply);
      const unread = await unreadOf(db, userId);
      if (unread.version !== after) return unread;
      await woken;
      return reply.raw.closed ? unread : unreadOf(db, userId);
    },
  );

  api.post(
    '/notifications/announcements',
    {
      config,
      schema: {
        summary: 'Take the notifications that this session has yet to show',
        description: 'Each is given to a session once, and only if it is unread and newer than the session.',
        response: { 200: z.object({ announcements: z.array(announcementSchema) }) },
      },
    },
    async (request) => {
      const taken = await inTransaction(db, (tx) =>
        tx
          .update(alerts)
          .set({ shownOn: sql`${alerts.shownOn} || ${sessions.id}` })
          .from(sessions)
          .where(
            and(
              isSessionOf(request),
              eq(alerts.userId, request.userId),
              not(alerts.read),
              not(alerts.silent),
              gt(alerts.createdAt, sessions.createdAt),
              sql`${sessions.id} <> all(${alerts.shownOn})`,
            ),
          )
          .returning({ id: alerts.id }),
      );
      if (taken.length === 0) return { announcements: [] };
      const which = and(isAmong(taken.map(({ id }) => id)), stillWanted);
      return { announcements: announcementsOf(await readAlerts(services, which, taken.length)) };
    },
  );

  api.post(
    '/notifications/read',
    {
      config,
      schema: {
        summary: 'Mark alerts as read: those named, and all up to a `createdAt`',
        body: z.object({
          ids: z.array(idSchema).max(LIMITS.peoplePerList).nullish(),
          upTo: z.iso.datetime().regex(/^2/, 'Give the `createdAt` of an alert.').nullish(),
        }),
        response: doneResponse,
      },
    },
    async ({ userId, body: { ids, upTo } }) => {
      const older = upTo ? lt(alerts.createdAt, new Date(Date.parse(upTo) + 1)) : undefined;
      await inTransaction(db, (tx) =>
        tx
          .update(alerts)
          .set({ read: true })
          .where(and(eq(alerts.userId, userId), not(alerts.read), or(isAmong(ids ?? []), older))),
      );
      await wakeApps(db, [userId]);
      return DONE;
    },
  );
}
