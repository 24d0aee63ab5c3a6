import { Share } from 'react-native';

export async function shareLink(url: string, message: string): Promise<void> {
  await Share.share({ message: `${message} ${url}` });
}
