import type { Alert, AlertType } from '@timeline/core/alerts/schemas';
import { dayInWords } from '@timeline/core/day-words';
import { type Day, dayOnDevice, daysBetween } from '@timeline/core/days';
import type { Person } from '@timeline/core/people/schemas';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

const ICONS: Record<AlertType, IconName> = {
  crossing: 'users',
  ping: 'send',
  friendRequest: 'user-plus',
  friendAccepted: 'user-check',
  joinRequest: 'grid',
  joinApproved: 'grid',
  tripProposed: 'calendar',
  tripConfirmed: 'calendar',
};

interface Props {
  alert: Alert;
  /** Missing for someone who is neither a friend nor asking to be. */
  person: Person | undefined;
  isNew: boolean;
  today: Day;
}

export function AlertRow({ alert, person, isNew, today }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const day = dayOnDevice(new Date(alert.createdAt));
  const when = [t('alerts.today'), t('alerts.yesterday')][daysBetween(day, today)] ?? dayInWords(day, today);
  const crossing = alert.type === 'crossing';
  return (
    <Tappable
      aria-label={[...(isNew ? [t('alerts.unread')] : []), alert.title, alert.body, when].join('. ')}
      onPress={() => router.navigate(alert.path as Href)}
      style={styles.row}
    >
      <View>
        {person && <Avatar person={person} />}
        <View style={[styles.disc, person ? styles.corner : styles.alone, crossing && styles.crossing]}>
          <Icon name={ICONS[alert.type]} size={person ? 11 : 18} tone={crossing ? 'amberLabel' : 'accent'} />
        </View>
      </View>
      <View style={styles.words}>
        <AppText weight={isNew ? 'strong' : 'medium'}>{alert.title}</AppText>
        <AppText size="secondary" tone="secondary">
          {alert.body}
        </AppText>
      </View>
      <View style={styles.end}>
        <AppText size="grid" tone={isNew ? 'accent' : 'secondary'}>
          {when}
        </AppText>
        {isNew && <View style={styles.dot} />}
      </View>
    </Tappable>
  );
}

const useLook = themed((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colours.accentTint,
  },
  alone: { width: 40, height: 40 },
  corner: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colours.card,
  },
  crossing: { backgroundColor: colours.amber },
  words: { flex: 1, marginLeft: space.xs },
  end: { alignItems: 'flex-end', gap: space.s, paddingTop: space.xs },
  dot: { width: 8, height: 8, borderRadius: corner.round, backgroundColor: colours.accent },
}));
