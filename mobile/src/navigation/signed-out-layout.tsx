import { type Href, router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useAccount } from '@/auth/session';
import { takeWaitingLink } from '@/auth/waiting-link';

export function SignedOutLayout(): ReactElement | null {
  const account = useAccount();
  const onboarded = account?.onboarded;
  useEffect(() => {
    if (onboarded) void takeWaitingLink().then((path) => router.replace((path ?? '/') as Href));
  }, [onboarded]);

  if (onboarded) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!account}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={!!account}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
