import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { usePairShades } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

/** The signed-in person's row as it would look in a colour pair. */
export function RowPreview({ colourPairId }: { colourPairId: string }): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { solid, solidLabel, tint, tintLabel } = usePairShades(colourPairId);
  const segment = (kind: 'home' | 'trip'): ReactElement => (
    <View style={[styles[kind], styles.segment, { backgroundColor: kind === 'trip' ? solid : tint }]}>
      <AppText
        size="grid"
        weight={kind === 'trip' ? 'strong' : 'medium'}
        numberOfLines={1}
        style={{ color: kind === 'trip' ? solidLabel : tintLabel }}
      >
        {t(`colours.preview.${kind}`)}
      </AppText>
    </View>
  );
  return (
    <View aria-hidden style={styles.row}>
      <Avatar person={{ displayName, colourPairId, photoUrl: null }} size={32} />
      <View style={styles.band}>
        {segment('home')}
        {segment('trip')}
        {segment('home')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  band: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 1 },
  segment: { justifyContent: 'center', paddingHorizontal: space.s, borderRadius: corner.input - 2 },
  home: { flex: 3, minHeight: 26 },
  trip: { flex: 2, minHeight: 32 },
});
