import type { Place } from '@timeline/core/places/schemas';
import { hasHiddenPlanIn } from '@timeline/core/tips/own-trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Aside } from '@/components/aside';
import { useFriends } from '@/friends/use-friends';
import { useOwnPlans } from '@/plans/use-own-plans';

/** Warns, before a tip is written, that it reaches the friends from whom a plan there is hidden. */
export function HiddenTripNote({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation();
  const plans = useOwnPlans().data?.plans ?? [];
  const { friends = [], hiddenIds = [] } = useFriends().data ?? {};
  const hiddenFriendIds = hiddenIds.filter((id) => friends.some((friend) => friend.id === id));
  if (!hasHiddenPlanIn(plans, place.id, hiddenFriendIds)) return null;
  return <Aside icon="eye" text={t('tips.hiddenTrip', { city: place.name })} />;
}
