import type { Venue } from '@timeline/core/tips/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Aside } from '@/components/aside';
import { Icon } from '@/components/icon';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

export function AgreementBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  return (
    <View style={styles.badge}>
      <Icon name="star" size={12} tone="amberLabel" />
      <AppText size="grid" weight="strong" tone="amberLabel">
        {t('tips.friendCount', { count })}
      </AppText>
    </View>
  );
}

/** Tells whoever is writing a tip that friends have tipped the same place. */
export function AgreementNote({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  return (
    <Aside
      icon="star"
      tone={venue.agreed ? 'amberText' : 'secondary'}
      text={t('tips.form.joins', { count: venue.friendCount })}
    />
  );
}

const useLook = themed((colours) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: colours.amber,
  },
}));
