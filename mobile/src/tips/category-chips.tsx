import { TIP_CATEGORIES, type TipCategory } from '@timeline/core/tips/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Chip, ChipRow } from '@/components/chip';

interface Props {
  value: TipCategory;
  onChange: (category: TipCategory) => void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('tips.form.category')}>
      <AppText size="secondary" weight="strong">
        {t('tips.form.category')}
      </AppText>
      <ChipRow>
        {TIP_CATEGORIES.map((category) => (
          <View key={category} style={styles.third}>
            <Chip
              label={t(`tips.category.${category}`)}
              selected={category === value}
              onPress={() => onChange(category)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ third: { flexGrow: 1, flexBasis: '30%' } });
