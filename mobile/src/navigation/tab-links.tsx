import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '@/components/app-mark';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { CountBadge } from '@/components/round-button';
import { Tappable } from '@/components/tappable';
import { useFriends } from '@/friends/use-friends';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';
import { TAB_OF_PAGE, TABS } from './tab-table';

/** The web's tabs: a bar along the bottom, or a rail down the side. */
export function TabLinks({ rail }: { rail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const { bottom } = useSafeAreaInsets();
  const section = `/${usePathname().split('/')[1]}`;
  const requests = useFriends().data?.incoming.length ?? 0;
  return (
    <View
      role="navigation"
      aria-label={t('navigation.sections')}
      style={rail ? styles.rail : [styles.bar, { paddingBottom: bottom }]}
    >
      {rail && (
        <View style={styles.mark}>
          <AppMark size={40} />
        </View>
      )}
      {TABS.map(({ href, label, icon }) => {
        const current = href === (TAB_OF_PAGE[section] ?? section);
        const tone = current ? 'accent' : 'secondary';
        return (
          <Tappable
            key={href}
            role="link"
            aria-current={current ? 'page' : undefined}
            {...{ href }}
            onPress={(event) => {
              event.preventDefault();
              if (router.canDismiss()) router.dismissAll();
              router.navigate(href);
            }}
            style={[styles.link, !rail && styles.spread]}
          >
            <View style={[styles.icon, rail && current && styles.current]}>
              <Icon name={icon} size={22} tone={tone} />
              {href === '/friends' && <CountBadge count={requests} />}
            </View>
            <AppText size="grid" weight={current ? 'strong' : 'medium'} tone={tone}>
              {t(label)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useLook = themed((colours) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.line, backgroundColor: colours.card },
  rail: {
    width: 88,
    gap: space.s,
    padding: space.s,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  mark: { alignItems: 'center', paddingTop: 10, paddingBottom: space.l },
  link: { alignItems: 'center', paddingVertical: 6, borderRadius: corner.button },
  spread: { flex: 1 },
  icon: { width: 48, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  current: { backgroundColor: colours.accentTint },
}));
