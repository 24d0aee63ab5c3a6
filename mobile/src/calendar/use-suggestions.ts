import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { CalendarEvent } from '@timeline/core/calendar/events';
import {
  type Decision,
  isUndecided,
  newlyAccepted,
  type Suggestion,
  suggestionsFrom,
} from '@timeline/core/calendar/suggestions';
import type { Plan } from '@timeline/core/plans/schemas';
import { useEffect, useMemo } from 'react';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { toast } from '@/components/toast';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';
import { readDecisions, storeDecision } from './decisions';

export interface Suggestions {
  data: { open: Suggestion[]; skipped: Suggestion[]; plans: Plan[] } | undefined;
  error: unknown;
  refetch: () => unknown;
  /** `then` runs once the decision is stored. */
  decide: (suggestions: Suggestion[], decision?: Decision, then?: () => void) => void;
}

export function useSuggestions(events: CalendarEvent[]): Suggestions {
  const { id: accountId } = useProfile();
  const today = useToday();
  const queryClient = useQueryClient();
  const ownPlans = useOwnPlans();
  const stored = useQuery({ queryKey: queryKeys.calendarDecisions, queryFn: () => readDecisions(accountId) });
  const { mutate } = useMutation({
    mutationFn: ({ keys, decision }: { keys: string[]; decision?: Decision }) =>
      storeDecision(accountId, keys, decision),
    onSuccess: (decisions) => queryClient.setQueryData(queryKeys.calendarDecisions, decisions),
    onError: toast.error,
  });

  const { data: decisions } = stored;
  const { pendingIds } = ownPlans;
  const plans = ownPlans.data?.plans;

  useEffect(() => {
    // A queued plan may still be refused, and its suggestion then comes back.
    const savedIds = new Set(plans?.map(({ id }) => id).filter((id) => !pendingIds.has(id)));
    const keys = newlyAccepted(decisions ?? {}, savedIds);
    if (keys.length > 0) mutate({ keys, decision: 'yes' });
  }, [decisions, plans, pendingIds, mutate]);

  const data = useMemo(() => {
    if (!decisions || !plans) return undefined;
    const planIds = new Set(plans.map(({ id }) => id));
    const all = suggestionsFrom(events, today);
    return {
      open: all.filter(({ key }) => isUndecided(decisions[key], planIds)),
      skipped: all.filter(({ key }) => decisions[key] === 'no'),
      plans,
    };
  }, [events, today, decisions, plans]);

  return {
    data,
    error: stored.error ?? ownPlans.error,
    refetch: () => Promise.all([stored.refetch(), ownPlans.refetch()]),
    decide: (suggestions, decision, then) =>
      mutate({ keys: suggestions.map(({ key }) => key), decision }, { onSuccess: then }),
  };
}
