import type { ImageSource } from 'expo-image';
import { Platform } from 'react-native';
import { credentialHeaders } from '@/auth/credentials';
import { serverAddress } from './server-address';

const LARGEST_THUMBNAIL_POINTS = 64;

/** Where to load a photo that will be drawn `points` wide. A browser sends its cookie by itself. */
export function photoSource(photoUrl: string, points: number): ImageSource {
  if (!photoUrl.startsWith('/')) return { uri: photoUrl };
  const uri = `${serverAddress()}${photoUrl}${points <= LARGEST_THUMBNAIL_POINTS ? '&size=small' : ''}`;
  return Platform.OS === 'web' ? { uri } : { uri, headers: credentialHeaders() };
}
