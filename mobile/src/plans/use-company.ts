import type { Place } from '@timeline/core/places/schemas';
import { isChapter } from '@timeline/core/plans/chapters';
import { type NearMiss, nearMisses, type Presence, whoIsThere } from '@timeline/core/plans/company';
import type { Plan } from '@timeline/core/plans/schemas';
import { sharedSpan, spanOf } from '@timeline/core/spans';
import { widened } from '@timeline/core/timeline/ranges';
import { isOpenTo } from '@timeline/core/visibility/sight';
import { staysOf } from '@timeline/core/visibility/stays';
import { useTimeline } from '@/timeline/use-timeline';
import { useToday } from '@/utils/use-today';
import { useAcquaintances } from './use-acquaintances';

export interface Company {
  present: Presence[];
  misses: NearMiss[];
}

/**
 * The friends whom one of `plans`, saved or not, meets or just misses; undefined while their days are not known.
 * It reads only the timeline that the user already has, so a draft never reaches the server.
 */
export function useCompany(plans: readonly Plan[], plan: Plan, place: Place): Company | undefined {
  const today = useToday();
  const { bondOf, friends } = useAcquaintances();
  const span = spanOf(plan);
  const {
    data: timeline,
    syncedCrossings,
    beyond,
  } = useTimeline({ days: isChapter(plan) ? undefined : widened(span, 2) });
  if (!timeline || beyond !== 'loaded' || friends.length === 0) return undefined;

  const canMeet = (friendId: string): boolean => isOpenTo(plan, bondOf(friendId));
  if (isChapter(plan)) {
    const ahead = sharedSpan(span, { startDate: today, endDate: timeline.range.endDate });
    const days = ahead && staysOf(plans, ahead).filter((stay) => stay.plan === plan);
    return days ? { present: whoIsThere(timeline, place, days, canMeet), misses: [] } : undefined;
  }
  const busy = plans.filter((other) => other.id !== plan.id && !isChapter(other)).map(spanOf);
  const seen = { rows: timeline.rows, crossings: syncedCrossings };
  return {
    present: whoIsThere(timeline, place, [span], canMeet),
    misses: nearMisses(seen, { ...span, placeId: place.id }, busy, canMeet).filter(({ day }) => day >= today),
  };
}
