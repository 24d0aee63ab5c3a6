import type { Place } from '@timeline/core/places/schemas';
import type { CityCounts } from '@timeline/core/tips/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { space } from '@/theme/tokens';
import { Counts } from './tip-counts';

interface Props {
  place: Place;
  /** Quieter words after the name. */
  detail: string;
  /** Null when friends have left no tips, and undefined while that is not known. */
  counts: CityCounts | null | undefined;
}

export function CityRow({ place, detail, counts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable onPress={() => router.push(`/cities/${place.id}`)} style={styles.row}>
      <View style={styles.words}>
        <AppText weight="strong">
          {place.name}
          <AppText size="secondary" weight="regular" tone="secondary">{`  ${detail}`}</AppText>
        </AppText>
        {counts && <Counts {...counts} />}
        {counts === null && (
          <AppText size="secondary" tone="secondary">
            {t('tips.noneYet')}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" tone="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: 2 },
});
