import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

export function AgreementBadge({ label }: { label: string }): ReactElement {
  const styles = useLook();
  return (
    <View style={styles.badge}>
      <Icon name="star" size={12} tone="amberLabel" />
      <AppText size="grid" weight="strong" tone="amberLabel">
        {label}
      </AppText>
    </View>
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
