import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useScheme } from '@/theme/appearance';
import { corner, size } from '@/theme/tokens';

/** Resolves to Apple's identity token, or to null if the user backs out. */
export async function askApple(hashedNonce: string): Promise<string | null> {
  try {
    return (
      await Apple.signInAsync({ requestedScopes: [Apple.AppleAuthenticationScope.EMAIL], nonce: hashedNonce })
    ).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Apple requires its own button. */
export function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      testID="apple-button"
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={corner.button}
      onPress={onPress}
      style={{ height: size.control }}
    />
  );
}
