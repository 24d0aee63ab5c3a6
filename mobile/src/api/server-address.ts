import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web build is served by the server itself. A phone in development looks on the computer running Expo. */
export function serverAddress(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || `http://${developmentHost}:3000`;
}
