import AsyncStorage from '@react-native-async-storage/async-storage';
import { tripToAskAbout } from '@timeline/core/tips/own-trips';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useOwnPlans } from '@/plans/use-own-plans';
import { space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { useOwnTips } from './use-tips';

/** By storage key, the trip whose prompt was last dismissed. Absent until it has been read. */
const useDismissed = create<Record<string, string | null>>(() => ({}));

/** Asks once for a favourite place from the trip that has just ended. */
export function AfterTripPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const key = `tip-prompt:${useProfile().id}`;
  const dismissedId = useDismissed((dismissed) => dismissed[key]);
  useEffect(() => {
    void AsyncStorage.getItem(key).then((id) => useDismissed.setState({ [key]: id }));
  }, [key]);
  const own = useOwnPlans().data;
  const tips = useOwnTips().data?.tips;
  const today = useToday();
  if (!own || !tips || dismissedId === undefined) return null;
  const trip = tripToAskAbout(own.plans, today, new Set(tips.map((tip) => tip.placeId)));
  if (!trip || trip.id === dismissedId) return null;

  function dismiss(id: string): void {
    useDismissed.setState({ [key]: id });
    void AsyncStorage.setItem(key, id);
  }

  return (
    <Card>
      <View>
        <AppText weight="strong" heading={2}>
          {t('tips.prompt.title', { city: own.places[trip.placeId]!.name })}
        </AppText>
        <AppText size="secondary" tone="secondary">
          {t('tips.prompt.message')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          small
          label={t('tips.prompt.add')}
          onPress={() => router.push(`/tips/new?placeId=${trip.placeId}`)}
        />
        <Button small kind="text" label={t('tips.prompt.dismiss')} onPress={() => dismiss(trip.id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.xs },
});
