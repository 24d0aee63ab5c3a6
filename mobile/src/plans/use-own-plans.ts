import { useQuery } from '@tanstack/react-query';
import { isPlanChange } from '@timeline/core/offline/changes';
import { plansWithChanges } from '@timeline/core/offline/overlay';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import { useMemo } from 'react';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { useQueue } from '@/offline/queue-store';

export interface OwnPlans {
  /** With queued edits laid over them. */
  data: OwnPlanList | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** Plans with an edit that the server has yet to take. */
  pendingIds: ReadonlySet<string>;
}

export function useOwnPlans(): OwnPlans {
  const { id } = useProfile();
  const { edits, changes } = useQueue();
  const {
    data: synced,
    error,
    refetch,
  } = useQuery({ queryKey: queryKeys.plans, queryFn: ({ signal }) => answer(api.GET('/plans', { signal })) });

  const data = useMemo(() => synced && plansWithChanges(synced, changes, id), [synced, changes, id]);
  const pendingIds = useMemo(
    () =>
      new Set(
        edits.flatMap(({ state, change }) => {
          if (state !== 'waiting' || !isPlanChange(change)) return [];
          const returnId = change.kind === 'savePlan' && change.input.returnPlanId;
          return returnId ? [change.planId, returnId] : [change.planId];
        }),
      ),
    [edits],
  );
  return { data, error, refetch, pendingIds };
}
