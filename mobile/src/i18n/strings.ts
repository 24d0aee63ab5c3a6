import { alerts } from '@/alerts/strings';
import { auth } from '@/auth/strings';
import { common } from '@/components/strings';
import { friends } from '@/friends/strings';
import { navigation } from '@/navigation/strings';
import { pings } from '@/pings/strings';
import { offline } from '@/offline/strings';
import { photos } from '@/photos/strings';
import { places } from '@/places/strings';
import { tips } from '@/tips/strings';
import { timeline } from '@/timeline/strings';

export const strings = {
  alerts,
  auth,
  common,
  friends,
  navigation,
  pings,
  offline,
  photos,
  places,
  tips,
  timeline,
};
