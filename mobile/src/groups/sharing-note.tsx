import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Section } from '@/components/section';
import { space } from '@/theme/tokens';

const POINTS = [
  ['eye', 'plans'],
  ['eye-off', 'never'],
  ['users', 'friendship'],
] as const;

/** Shown before anyone creates or asks to join a group. */
export function SharingNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('groups.sharing.title')}>
      <Card style={styles.card}>
        {POINTS.map(([icon, point]) => (
          <View key={point} style={styles.point}>
            <Icon name={icon} tone="accent" />
            <AppText size="secondary" style={styles.words}>
              {t(`groups.sharing.${point}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m },
  point: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
});
