import { spanOf } from '@timeline/core/spans';
import { focusOf } from '@timeline/core/timeline/focus';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';
import type { GridHandle } from './grid/timeline-grid';

interface Selection {
  /** The plan whose detail is open. It lives in the address, so that alerts and links can open one. */
  planId: string | undefined;
  /** The last plan opened. It stays marked, since on a phone the sheet was covering the grid. */
  markedId: string | undefined;
  open: (planId: string) => void;
  /** Opens a plan that was tapped, without moving the grid under the finger. */
  openInPlace: (planId: string) => void;
  close: () => void;
}

const open = (plan: string): void => router.setParams({ plan });
const close = (): void => router.setParams({ plan: undefined });

export function useSelection(timeline: Timeline, grid: GridHandle | null): Selection {
  const today = useToday();
  const planId = useLocalSearchParams<{ plan?: string }>().plan || undefined;
  const [markedId, setMarkedId] = useState(planId);
  if (planId && planId !== markedId) setMarkedId(planId);

  // The viewer's own plan may lie in a year that has yet to be loaded.
  const own = useOwnPlans().data?.plans.find(({ id }) => id === planId);
  const shownId = useRef<string>(undefined);
  useEffect(() => {
    if (!planId) shownId.current = undefined;
    if (!planId || !grid || shownId.current === planId) return;
    const days = focusOf(timeline, planId, today) ?? (own && spanOf(own));
    if (!days) return;
    shownId.current = planId;
    grid.show(days, planId);
  }, [planId, grid, timeline, today, own]);

  const openInPlace = (id: string): void => {
    shownId.current = id;
    open(id);
  };
  return { planId, markedId, open, openInPlace, close };
}
