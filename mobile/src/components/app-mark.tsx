import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    />
  );
}
