import { auth } from '@/auth/strings';
import { common } from '@/components/strings';
import { navigation } from '@/navigation/strings';
import { photos } from '@/photos/strings';
import { places } from '@/places/strings';

export const strings = {
  auth,
  common,
  navigation,
  photos,
  places,
};
