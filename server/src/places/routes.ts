import { LIMITS } from '@timeline/core/limits';
import { placeIdSchema, placeResultSchema, placeSchema } from '@timeline/core/places/schemas';
import { notFound } from '@timeline/core/refusal';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Services } from '../services';

const upTo = (most: number, what: string): z.ZodString =>
  z.string().max(most, `${what} can be at most ${most} characters.`);

export function placeRoutes(api: Api, { gazetteer }: Services): void {
  const config = { access: 'session' } as const;

  api.get(
    '/places',
    {
      config,
      schema: {
        summary: 'Search for a city',
        querystring: z.object({ q: upTo(LIMITS.placeQuery, 'A search') }),
        response: { 200: z.array(placeResultSchema) },
      },
    },
    async ({ query }) => gazetteer.search(query.q),
  );

  api.get(
    '/places/:id',
    {
      config,
      schema: {
        summary: 'One city',
        params: z.object({ id: placeIdSchema }),
        response: { 200: placeSchema },
      },
    },
    async ({ params }) => {
      const place = gazetteer.find(params.id);
      if (!place) throw notFound('city');
      return place;
    },
  );

  api.post(
    '/places/match',
    {
      config,
      schema: {
        summary: 'The city that a calendar event’s location names',
        body: z.object({ text: upTo(LIMITS.calendarLocation, 'A location') }),
        response: { 200: z.object({ place: placeSchema.nullable() }) },
      },
    },
    async ({ body }) => ({ place: gazetteer.match(body.text) }),
  );
}
