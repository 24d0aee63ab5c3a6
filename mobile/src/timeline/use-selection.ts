import { type Span, spanOf } from '@timeline/core/spans';
import { type Focus, focusOf } from '@timeline/core/timeline/focus';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';

interface Selection {
  /** The plan whose detail is open. It lives in the address, so that alerts and links can open one. */
  planId: string | undefined;
  /** The last plan opened. It stays marked, since on a phone the sheet was covering the grid. */
  markedId: string | undefined;
  focus: Focus | undefined;
  reveal: { planId: string; days: Span } | undefined;
  /** A plan that was `tapped` is already in view, and the grid must not move under the finger. */
  open: (planId: string, tapped?: boolean) => void;
  close: () => void;
}

export function useSelection(timeline: Timeline): Selection {
  const today = useToday();
  const planId = useLocalSearchParams<{ plan?: string }>().plan || undefined;
  const [markedId, setMarkedId] = useState(planId);
  const [tappedId, setTappedId] = useState<string>();
  const [lastId, setLastId] = useState(planId);
  if (planId !== lastId) {
    setLastId(planId);
    if (planId) setMarkedId(planId);
    if (planId !== tappedId) setTappedId(undefined);
  }

  const focus = markedId ? focusOf(timeline, markedId, today) : undefined;
  // The viewer's own plan may lie in a year that has yet to be loaded.
  const own = useOwnPlans().data?.plans.find(({ id }) => id === planId);
  const days = focus ?? (own && spanOf(own));

  return {
    planId,
    markedId,
    focus,
    reveal: planId && planId !== tappedId && days ? { planId, days } : undefined,
    open(plan, tapped) {
      setTappedId(tapped ? plan : undefined);
      router.setParams({ plan });
    },
    close: () => router.setParams({ plan: undefined }),
  };
}
