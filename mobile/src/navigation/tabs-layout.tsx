import Feather from '@expo/vector-icons/Feather';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFriends } from '@/friends/use-friends';
import { useColours } from '@/theme/themed';
import { typeface } from '@/theme/tokens';
import { TABS } from './tab-table';

const { Trigger } = NativeTabs;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const requests = useFriends().data?.incoming.length ?? 0;
  return (
    <NativeTabs
      sidebarAdaptable
      tintColor={colours.accent}
      iconColor={{ default: colours.secondary, selected: colours.accent }}
      indicatorColor={colours.accentTint}
      backgroundColor={Platform.OS === 'android' ? colours.card : undefined}
      labelVisibilityMode="labeled"
      labelStyle={{ fontFamily: typeface.medium }}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ route, label, icon }) => (
        <Trigger key={route} name={route}>
          <Trigger.Label>{t(label)}</Trigger.Label>
          <Trigger.Icon src={<Trigger.VectorIcon family={Feather} name={icon} />} />
          {route === 'friends' && requests > 0 && <Trigger.Badge>{String(requests)}</Trigger.Badge>}
        </Trigger>
      ))}
    </NativeTabs>
  );
}

/** Native tabs become a sidebar by themselves. */
export const SideRail = (): null => null;
