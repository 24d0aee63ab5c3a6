import { dayAtLongitude, daySchema } from '@timeline/core/days';
import { festivalIdSchema, festivalListSchema, festivalMarkSchema } from '@timeline/core/festivals/schemas';
import { z } from 'zod';
import { inTransaction } from '../db/transaction';
import { type Api, DONE, doneResponse } from '../http/api';
import type { Services } from '../services';
import { festivalsAsSeenBy, markFestival, unmarkFestival } from './queries';

const markShapes = { params: z.object({ id: festivalIdSchema }), response: doneResponse };

export function festivalRoutes(api: Api, services: Services): void {
  const { db, now } = services;
  const config = { access: 'member' } as const;

  api.get(
    '/festivals',
    {
      config,
      schema: {
        summary: 'Festivals not yet over on a day (today by default), with the friends who might go',
        querystring: z.object({ from: daySchema.optional() }),
        response: { 200: festivalListSchema },
      },
    },
    async ({ userId, query }) => ({
      festivals: await festivalsAsSeenBy(services, userId, query.from ?? dayAtLongitude(now(), 0)),
    }),
  );

  api.put(
    '/festivals/:id/mark',
    {
      config,
      schema: {
        summary: 'Say that you might go, or hide a festival',
        body: z.object({ state: festivalMarkSchema }),
        ...markShapes,
      },
    },
    async ({ userId, params, body }) => {
      await inTransaction(db, (tx) => markFestival(tx, userId, params.id, body.state));
      return DONE;
    },
  );

  api.delete(
    '/festivals/:id/mark',
    { config, schema: { summary: 'Withdraw “might go”, or show a hidden festival again', ...markShapes } },
    async ({ userId, params }) => {
      await unmarkFestival(db, userId, params.id);
      return DONE;
    },
  );
}
