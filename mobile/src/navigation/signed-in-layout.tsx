import { useQuery } from '@tanstack/react-query';
import { router, Stack, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryKeys } from '@/api/query-keys';
import { refreshAccount } from '@/auth/open-session';
import { ProfileContext } from '@/auth/profile';
import { useAccount } from '@/auth/session';
import { keepLink } from '@/auth/waiting-link';
import { useIsWide } from '@/theme/breakpoints';
import { AccountServices } from './account-services';
import { CrashedScreen } from './dead-ends';
import { SideRail } from './tabs-layout';

/** Routes with these names are forms: they rise from the bottom, and leave the page visible behind a dialog. */
const FORM_ROUTE = /\/(new|edit|accept|paste)$|\/edit-[\w-]+$/;

export function SignedInLayout(): ReactElement {
  const account = useAccount();
  if (!account?.onboarded) return <SendToSignIn />;
  return (
    <ProfileContext key={account.id} value={account}>
      <AccountServices>
        <Screens />
      </AccountServices>
    </ProfileContext>
  );
}

function Screens(): ReactElement {
  const wide = useIsWide();
  useQuery({ queryKey: queryKeys.account, queryFn: refreshAccount });
  const form = wide
    ? ({ presentation: 'containedTransparentModal', animation: 'none', contentStyle: styles.clear } as const)
    : ({ animation: 'slide_from_bottom' } as const);
  return (
    <View style={styles.frame}>
      <SideRail />
      <View style={styles.screens}>
        <Stack
          unstable_screenErrorBoundary={CrashedScreen}
          screenOptions={({ route }) => ({ headerShown: false, ...(FORM_ROUTE.test(route.name) && form) })}
        >
          <Stack.Screen name="(tabs)" />
        </Stack>
      </View>
    </View>
  );
}

function SendToSignIn(): null {
  const path = usePathname();
  useEffect(() => {
    void keepLink(path).finally(() => router.replace('/sign-in'));
  }, [path]);
  return null;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
  clear: { backgroundColor: 'transparent' },
});
