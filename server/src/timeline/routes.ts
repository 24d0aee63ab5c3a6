import { notFound } from '@timeline/core/refusal';
import { timelineRangeSchema, timelineSchema } from '@timeline/core/timeline/schemas';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { reversed } from '@timeline/core/visibility/sight';
import { type Api, userIdParams } from '../http/api';
import type { Services } from '../services';
import { rangeOf, withPlaces } from './answer';
import { loadCircle } from './circle';

export function timelineRoutes(api: Api, { db, gazetteer }: Services): void {
  const shapes = { querystring: timelineRangeSchema, response: { 200: timelineSchema } };

  api.get(
    '/timeline',
    {
      config: { access: 'member' },
      schema: { summary: 'Your row, then every friend’s as you may see it', ...shapes },
    },
    async ({ userId, query }) =>
      withPlaces(gazetteer, circleAsSeen(await loadCircle(db, userId, rangeOf(query)))),
  );

  api.get(
    '/friends/:userId/view-of-me',
    {
      config: { access: 'member' },
      schema: { summary: 'Your row exactly as this friend gets it', params: userIdParams, ...shapes },
    },
    async ({ userId, params, query }) => {
      const { viewer, others } = await loadCircle(db, userId, rangeOf(query), [params.userId]);
      const [friend] = others;
      if (!friend?.bond.friends) throw notFound('friend');
      const { rows } = circleAsSeen({
        viewer: friend,
        others: [{ ...viewer, bond: reversed(friend.bond) }],
      });
      return withPlaces(gazetteer, { rows: rows.slice(1), crossings: [] });
    },
  );
}
