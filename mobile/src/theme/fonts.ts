import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { typeface } from './tokens';

export const loadFonts = (): Promise<void> =>
  loadAsync({
    [typeface.regular]: require('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf'),
    [typeface.medium]: require('@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf'),
    [typeface.strong]: require('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf'),
    ...Feather.font,
  });
