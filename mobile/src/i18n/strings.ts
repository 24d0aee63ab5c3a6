import { common } from '@/components/strings';
import { navigation } from '@/navigation/strings';

export const strings = {
  common,
  navigation,
};
