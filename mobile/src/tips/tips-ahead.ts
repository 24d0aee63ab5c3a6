import { useQueries, useQuery } from '@tanstack/react-query';
import { comingPlans } from '@timeline/core/tips/own-trips';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';
import { cityTipsQuery, ownTipsQuery, tippedCitiesQuery } from './tip-queries';

const CITIES_AHEAD = 30;
const QUIETLY = { staleTime: 15 * 60_000, notifyOnChangeProps: [] };

/** Keeps the Tips tab, and the tips for the next cities that the user goes to, on the device for use offline. */
export function TipsAhead(): null {
  const plans = useOwnPlans().data?.plans;
  const placeIds = new Set(comingPlans(plans ?? [], useToday()).map((plan) => plan.placeId));
  useQueries({
    queries: [...placeIds]
      .slice(0, CITIES_AHEAD)
      .map((placeId) => ({ ...cityTipsQuery(placeId), ...QUIETLY })),
  });
  useQuery({ ...ownTipsQuery, ...QUIETLY, enabled: !!plans });
  useQuery({ ...tippedCitiesQuery, ...QUIETLY, enabled: !!plans });
  return null;
}
