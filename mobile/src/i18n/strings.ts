import { alerts } from '@/alerts/strings';
import { around } from '@/around/strings';
import { auth } from '@/auth/strings';
import { calendar } from '@/calendar/strings';
import { colours } from '@/colours/strings';
import { common } from '@/components/strings';
import { festivals } from '@/festivals/strings';
import { friends } from '@/friends/strings';
import { groupTrips } from '@/group-trips/strings';
import { groups } from '@/groups/strings';
import { navigation } from '@/navigation/strings';
import { offline } from '@/offline/strings';
import { photos } from '@/photos/strings';
import { pings } from '@/pings/strings';
import { plans } from '@/plans/strings';
import { platformSignIn } from '@/platform-sign-in/strings';
import { settings } from '@/settings/strings';
import { places } from '@/places/strings';
import { timeline } from '@/timeline/strings';
import { tips } from '@/tips/strings';

export const strings = {
  alerts,
  around,
  auth,
  calendar,
  colours,
  common,
  festivals,
  friends,
  groupTrips,
  groups,
  navigation,
  offline,
  photos,
  pings,
  platformSignIn,
  settings,
  places,
  plans,
  timeline,
  tips,
};
