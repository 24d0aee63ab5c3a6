import { friendListSchema } from '@timeline/core/people/schemas';
import { z } from 'zod';
import type { Database } from '../db/store';
import { type Api, DONE, doneResponse, userIdParams } from '../http/api';
import type { Services } from '../services';
import { askingRoutes } from './asking-routes';
import { changePair } from './pair';
import { friendListOf } from './queries';
import { acceptRequest, part } from './requests';
import { block, setHideSwitch, unblock } from './shields';

type PairChange = (tx: Database, userId: string, otherId: string) => Promise<void>;

const PAIR_CHANGES: [method: 'POST' | 'PUT' | 'DELETE', url: string, summary: string, change: PairChange][] =
  [
    ['POST', '/friends/:userId/accept', 'Accept a friend request', acceptRequest],
    ['DELETE', '/friends/:userId', 'Remove a friend or decline their request', part],
    ['PUT', '/friends/:userId/block', 'Block someone, which also ends a friendship', block],
    ['DELETE', '/friends/:userId/block', 'Lift your own block', unblock],
  ];

export function friendRoutes(api: Api, services: Services): void {
  const config = { access: 'member' } as const;
  askingRoutes(api, services);

  api.get(
    '/friends',
    {
      config,
      schema: {
        summary: 'Your friends, requests, blocks and hide switches',
        response: { 200: friendListSchema },
      },
    },
    ({ userId }) => friendListOf(services.db, userId),
  );

  for (const [method, url, summary, change] of PAIR_CHANGES) {
    api.route({
      method,
      url,
      config,
      schema: { summary, params: userIdParams, response: doneResponse },
      async handler({ userId, params }) {
        await changePair(services, userId, params.userId, (tx) => change(tx, userId, params.userId));
        return DONE;
      },
    });
  }

  api.put(
    '/friends/:userId/hide-trips',
    {
      config,
      schema: {
        summary: 'Hide all your plans from one person',
        params: userIdParams,
        body: z.object({ hidden: z.boolean() }),
        response: doneResponse,
      },
    },
    async ({ userId, params, body }) => {
      await changePair(services, userId, params.userId, (tx) =>
        setHideSwitch(tx, userId, params.userId, body.hidden),
      );
      return DONE;
    },
  );
}
