import {
  exclusionsSchema,
  ownPlanListSchema,
  ownPlanSchema,
  planInputSchema,
  seenPlanSchema,
} from '@timeline/core/plans/schemas';
import { notFound } from '@timeline/core/refusal';
import { z } from 'zod';
import { inTransaction } from '../db/transaction';
import { type Api, DONE, doneResponse, idParams } from '../http/api';
import { placesNamedBy } from '../places/lookup';
import type { Place } from '@timeline/core/places/schemas';
import type { Services } from '../services';
import { plansOf } from './queries';
import { addExclusions, deletePlan, savePlan } from './save';
import { planAsSeenBy } from './seen';

export function planRoutes(api: Api, services: Services): void {
  const { db, gazetteer } = services;
  const config = { access: 'member' } as const;
  const withPlace = <P extends { placeId: string }>(plan: P): P & { place: Place } => ({
    ...plan,
    place: gazetteer.find(plan.placeId)!,
  });

  api.get(
    '/plans',
    { config, schema: { summary: 'All your own plans', response: { 200: ownPlanListSchema } } },
    async ({ userId }) => {
      const plans = await plansOf(db, userId);
      return { plans, places: placesNamedBy(gazetteer, plans) };
    },
  );

  api.get(
    '/plans/:id',
    {
      config,
      schema: {
        summary: 'A plan as you may see it',
        params: idParams,
        response: { 200: z.union([ownPlanSchema, seenPlanSchema]) },
      },
    },
    async ({ userId, params }) => {
      const plan = await planAsSeenBy(db, userId, params.id);
      if (!plan) throw notFound('plan');
      return withPlace(plan);
    },
  );

  api.put(
    '/plans/:id',
    {
      config,
      schema: {
        summary: 'Create or replace a plan',
        params: idParams,
        body: planInputSchema,
        response: { 200: ownPlanSchema },
      },
    },
    async ({ userId, params, body }) =>
      withPlace(await inTransaction(db, (tx) => savePlan(tx, services, userId, params.id, body))),
  );

  api.post(
    '/plans/:id/exclusions',
    {
      config,
      schema: {
        summary: 'Hide a plan from more people, whatever its version',
        params: idParams,
        body: exclusionsSchema,
        response: { 200: ownPlanSchema },
      },
    },
    async ({ userId, params, body }) =>
      withPlace(await inTransaction(db, (tx) => addExclusions(tx, services, userId, params.id, body))),
  );

  api.delete(
    '/plans/:id',
    { config, schema: { summary: 'Delete a plan', params: idParams, response: doneResponse } },
    async ({ userId, params }) => {
      await inTransaction(db, (tx) => deletePlan(tx, services, userId, params.id));
      return DONE;
    },
  );
}
