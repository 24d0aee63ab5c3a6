import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/theme/breakpoints';
import { TabLinks } from './tab-links';
import { TABS } from './tab-table';

export function TabsLayout(): ReactElement {
  const wide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation, route }) => (
        <TabScene current={navigation.getState().routes[navigation.getState().index]?.key === route.key}>
          {children}
        </TabScene>
      )}
      tabBar={() => !wide && <TabLinks />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

/** The navigator only stacks the tabs, which would leave the covered ones within the keyboard's reach. */
function TabScene({ current, children }: { current: boolean; children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <View style={{ flex: 1, display: focused || current ? 'flex' : 'none' }}>{children}</View>;
}

/** Stands beside every signed-in screen on a wide window. */
export function SideRail(): ReactElement | null {
  return useIsWide() ? <TabLinks rail /> : null;
}
