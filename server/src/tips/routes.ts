import { placeIdSchema } from '@timeline/core/places/schemas';
import { notFound } from '@timeline/core/refusal';
import {
  cityTipsSchema,
  shortlistInputSchema,
  tipInputSchema,
  type TipList,
  tipListSchema,
  tippedCitiesSchema,
  tipSchema,
} from '@timeline/core/tips/schemas';
import { groupVenues } from '@timeline/core/tips/venues';
import { z } from 'zod';
import { inTransaction } from '../db/transaction';
import { areFriends } from '../friends/queries';
import { type Api, DONE, doneResponse, idParams, userIdParams } from '../http/api';
import { placesNamedBy, requirePlace } from '../places/lookup';
import type { Services } from '../services';
import { citiesTippedFor, loadCity, tipsOf } from './queries';
import { deleteTip, saveTip, setShortlisted } from './save';

export function tipRoutes(api: Api, { db, gazetteer }: Services): void {
  const config = { access: 'member' } as const;
  const inItsCity = <Input extends { placeId: string }>(input: Input): Input => ({
    ...input,
    placeId: requirePlace(gazetteer, input.placeId).id,
  });

  async function tipListOf(ownerId: string): Promise<TipList> {
    const tips = await tipsOf(db, ownerId);
    return { tips, places: placesNamedBy(gazetteer, tips) };
  }

  api.get(
    '/tips',
    {
      config,
      schema: {
        summary: 'Your friends’ tips and your own for a city, by venue',
        querystring: z.object({ placeId: placeIdSchema }),
        response: { 200: cityTipsSchema },
      },
    },
    async ({ userId, query }) => {
      const place = requirePlace(gazetteer, query.placeId);
      const { tips, people, shortlist } = await loadCity(db, userId, place.id);
      return { place, venues: groupVenues(tips, userId), people, shortlist };
    },
  );

  api.get(
    '/tips/cities',
    {
      config,
      schema: {
        summary: 'Every city that your friends have tipped, with counts',
        response: { 200: tippedCitiesSchema },
      },
    },
    async ({ userId }) => {
      const cities = await citiesTippedFor(db, userId);
      return { cities, places: placesNamedBy(gazetteer, cities) };
    },
  );

  api.get(
    '/me/tips',
    { config, schema: { summary: 'All your own tips', response: { 200: tipListSchema } } },
    ({ userId }) => tipListOf(userId),
  );

  api.get(
    '/friends/:userId/tips',
    {
      config,
      schema: { summary: 'All of a friend’s tips', params: userIdParams, response: { 200: tipListSchema } },
    },
    async ({ userId, params }) => {
      if (!(await areFriends(db, userId, params.userId))) throw notFound('friend');
      return tipListOf(params.userId);
    },
  );

  api.put(
    '/tips/:id',
    {
      config,
      schema: {
        summary:
          'Create or replace a tip. For a venue already tipped, the earlier tip is edited and keeps its id',
        params: idParams,
        body: tipInputSchema,
        response: { 200: tipSchema },
      },
    },
    ({ userId, params, body }) => inTransaction(db, (tx) => saveTip(tx, userId, params.id, inItsCity(body))),
  );

  api.delete(
    '/tips/:id',
    { config, schema: { summary: 'Delete a tip', params: idParams, response: doneResponse } },
    async ({ userId, params }) => {
      await inTransaction(db, (tx) => deleteTip(tx, userId, params.id));
      return DONE;
    },
  );

  api.put(
    '/shortlist',
    {
      config,
      schema: {
        summary: 'Tick or untick a venue on your private shortlist',
        body: shortlistInputSchema,
        response: doneResponse,
      },
    },
    async ({ userId, body }) => {
      await inTransaction(db, (tx) => setShortlisted(tx, userId, inItsCity(body)));
      return DONE;
    },
  );
}
