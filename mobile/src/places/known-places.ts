import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Place } from '@timeline/core/places/schemas';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';

const STORAGE_KEY = 'recent-places';
const RECENT_COUNT = 8;

export const recentPlaces = async (): Promise<Place[]> =>
  JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');

export async function rememberPlace(place: Place): Promise<void> {
  const others = (await recentPlaces()).filter(({ id }) => id !== place.id);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([place, ...others].slice(0, RECENT_COUNT)));
}

/** Recent cities would tell the next person on this device of a hidden trip. */
export const forgetRecentPlaces = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEY);

/** Every city on the timelines held on this device, by name. */
export function timelinePlaces(): Place[] {
  const timelines = queryClient.getQueriesData<Timeline>({ queryKey: queryKeys.timelines });
  const byId = new Map(timelines.flatMap(([, timeline]) => Object.entries(timeline?.places ?? {})));
  const { compare } = new Intl.Collator();
  return [...byId.values()].sort((a, b) => compare(a.name, b.name));
}
