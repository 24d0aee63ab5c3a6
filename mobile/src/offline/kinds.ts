import type { QueryKey } from '@tanstack/react-query';
import type { Change } from '@timeline/core/offline/changes';
import { Refusal } from '@timeline/core/refusal';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { i18n } from '@/i18n/i18n';

interface Kind<C> {
  /** Sending the same change twice must be harmless. */
  send: (change: C) => Promise<unknown>;
  /** The queries that it makes stale. */
  refreshes: QueryKey[];
  /** Its name in the list of unsent changes. */
  title: (change: C) => string;
}

/** For a call whose aim is met when its subject is gone. */
export const unlessGone = (call: Promise<unknown>): Promise<unknown> =>
  call.catch((error: unknown) => {
    if (!(error instanceof Refusal && error.status === 404)) throw error;
  });

const PLAN_QUERIES = [queryKeys.plans, queryKeys.timelines, queryKeys.tips];
const SHIELD_QUERIES = [queryKeys.friends, queryKeys.timelines, queryKeys.tips];

const KINDS: { [K in Change['kind']]: Kind<Change & { kind: K }> } = {
  savePlan: {
    send: ({ planId: id, input }) =>
      answer(api.PUT('/plans/{id}', { params: { path: { id } }, body: input })),
    refreshes: PLAN_QUERIES,
    title: ({ input, place }) => i18n.t(`offline.change.${input.kind}`, { city: place.name }),
  },
  deletePlan: {
    send: ({ planId: id }) => unlessGone(answer(api.DELETE('/plans/{id}', { params: { path: { id } } }))),
    refreshes: PLAN_QUERIES,
    title: ({ place }) => i18n.t('offline.change.deletePlan', { city: place.name }),
  },
  hide: {
    send: ({ personId: userId, on }) =>
      answer(api.PUT('/friends/{userId}/hide-trips', { params: { path: { userId } }, body: { hidden: on } })),
    refreshes: SHIELD_QUERIES,
    title: ({ name, on }) => i18n.t(on ? 'offline.change.hide' : 'offline.change.unhide', { name }),
  },
  block: {
    send({ personId: userId, on }) {
      const options = { params: { path: { userId } } };
      return answer(
        on ? api.PUT('/friends/{userId}/block', options) : api.DELETE('/friends/{userId}/block', options),
      );
    },
    refreshes: SHIELD_QUERIES,
    title: ({ name, on }) => i18n.t(on ? 'offline.change.block' : 'offline.change.unblock', { name }),
  },
  saveTip: {
    send: ({ tipId: id, input }) => answer(api.PUT('/tips/{id}', { params: { path: { id } }, body: input })),
    refreshes: [queryKeys.tips],
    title: ({ input, place }) => i18n.t('tips.change.save', { name: input.venueName, city: place.name }),
  },
  deleteTip: {
    send: ({ tipId: id }) => unlessGone(answer(api.DELETE('/tips/{id}', { params: { path: { id } } }))),
    refreshes: [queryKeys.tips],
    title: ({ venueName: name }) => i18n.t('tips.change.delete', { name }),
  },
  shortlist: {
    send: ({ input }) => answer(api.PUT('/shortlist', { body: input })),
    refreshes: [queryKeys.tips],
    title: ({ input }) =>
      i18n.t(input.shortlisted ? 'tips.venue.shortlist' : 'tips.change.untick', { name: input.venueName }),
  },
};

export const kindOf = (change: Change): Kind<Change> => KINDS[change.kind] as Kind<Change>;
