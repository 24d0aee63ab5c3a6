import type { Place } from '@timeline/core/places/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { timelinePlaces } from '@/places/known-places';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useCityTips } from './use-tips';

/** The city that the address names. Offline it is known if it has tips on the device or is on a timeline. */
export function useCityOfAddress(): Place | undefined {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const tipped = useCityTips(placeId).data?.place;
  const planned = useOwnPlans().data?.places[placeId ?? ''];
  return tipped ?? planned ?? timelinePlaces().find(({ id }) => id === placeId);
}

/** A form's city: the one picked, or else the one that its address names. */
export function useFormCity(initial?: Place): [Place | undefined, (place: Place) => void] {
  const [picked, pick] = useState(initial);
  const named = useCityOfAddress();
  return [picked ?? named, pick];
}
