import { useQuery } from '@tanstack/react-query';
import type { Person } from '@timeline/core/people/schemas';
import type { Place } from '@timeline/core/places/schemas';
import type { OwnPlanList, Plan, SeenPlan } from '@timeline/core/plans/schemas';
import { Refusal } from '@timeline/core/refusal';
import { mergeSpans, outerSpan } from '@timeline/core/spans';
import type { RangedTimeline } from '@timeline/core/timeline/merge';
import { findPlan } from '@timeline/core/timeline/whereabouts';
import { answer, api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useAcquaintances } from '../use-acquaintances';
import { useOwnPlans } from '../use-own-plans';

export interface MyPlan {
  mine: true;
  plan: Plan;
  place: Place;
  own: OwnPlanList;
  pending: boolean;
}

export interface TheirPlan {
  mine: false;
  plan: Omit<SeenPlan, 'place' | 'countryCode'>;
  place: Place;
  owner: Person;
}

interface ShownPlan {
  /** Null for a plan that is gone or not to be seen. */
  data: MyPlan | TheirPlan | null | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Someone else's plan as far as any timeline on the device shows it. */
function fromTimelines(planId: string): Omit<TheirPlan, 'mine'> | undefined {
  for (const [, timeline] of queryClient.getQueriesData<RangedTimeline>({ queryKey: queryKeys.timelines })) {
    const found = timeline && findPlan(timeline.rows.slice(1), planId);
    if (!found) continue;
    const { kind, placeId } = found.segments[0]!;
    const spans = mergeSpans(found.segments);
    const { startDate, endDate } = outerSpan(spans);
    const owner = found.row.user;
    const unknown = { note: null, arrivalTime: null, flightNumber: null };
    const open = kind === 'chapter' && endDate === timeline.range.endDate;
    const plan = {
      id: planId,
      ownerId: owner.id,
      kind,
      placeId,
      spans,
      startDate,
      endDate: open ? null : endDate,
      ...unknown,
    };
    return { plan, place: timeline.places[placeId]!, owner };
  }
  return undefined;
}

/** A plan, at once from what is on the device. A friend's note and arrival follow when the server answers. */
export function useShownPlan(planId: string): ShownPlan {
  const { data: own, pendingIds, error: ownError, refetch } = useOwnPlans();
  const { friends, groupMates } = useAcquaintances();
  const plan = own?.plans.find(({ id }) => id === planId);
  const seen = useQuery({
    queryKey: queryKeys.seenPlan(planId),
    queryFn: ({ signal }) => answer(api.GET('/plans/{id}', { params: { path: { id: planId } }, signal })),
    enabled: !!own && !plan && !pendingIds.has(planId),
    staleTime: 0,
  });
  if (!own) return { data: undefined, error: ownError, refetch };
  if (plan) {
    const data = {
      mine: true,
      plan,
      place: own.places[plan.placeId]!,
      own,
      pending: pendingIds.has(planId),
    } as const;
    return { data, error: null, refetch };
  }
  if (pendingIds.has(planId) || (seen.error instanceof Refusal && [400, 404].includes(seen.error.status)))
    return { data: null, error: null, refetch };

  const fetched = seen.data && 'spans' in seen.data ? seen.data : undefined;
  const owner = fetched && [...friends, ...groupMates].find(({ id }) => id === fetched.ownerId);
  const answered = fetched && owner && { plan: fetched, place: fetched.place, owner };
  // An answer from an earlier visit may be older than the timeline.
  const theirs =
    (seen.isFetchedAfterMount && !seen.error && answered) || withDetails(fromTimelines(planId), fetched);
  const settled = seen.isFetchedAfterMount && !seen.error;
  return {
    data: theirs ? { mine: false, ...theirs } : settled ? null : undefined,
    error: seen.error,
    refetch: seen.refetch,
  };
}

function withDetails(theirs: Omit<TheirPlan, 'mine'> | undefined, cached?: SeenPlan): typeof theirs {
  if (!theirs || !cached) return theirs;
  const { note, arrivalTime, flightNumber } = cached;
  return { ...theirs, plan: { ...theirs.plan, note, arrivalTime, flightNumber } };
}
