import type { Place } from '@timeline/core/places/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useCityTips } from './use-tips';

/** A form's city: the one picked, or else the one that its address names. */
export function useFormCity(initial?: Place): [Place | undefined, (place: Place) => void] {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const [picked, pick] = useState(initial);
  const tipped = useCityTips(placeId).data?.place;
  const planned = useOwnPlans().data?.places[placeId ?? ''];
  return [picked ?? tipped ?? planned, pick];
}
