import { FlashList } from '@shopify/flash-list';
import type { CalendarEvent } from '@timeline/core/calendar/events';
import type { Suggestion } from '@timeline/core/calendar/suggestions';
import type { Place } from '@timeline/core/places/schemas';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useListPadding } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { space } from '@/theme/tokens';
import { newId } from '@/utils/new-id';
import { SuggestionCard } from './suggestion-card';
import { useSuggestions } from './use-suggestions';

interface Props {
  events: CalendarEvent[];
  /** Shown above the suggestions. */
  children?: ReactNode;
}

export function SuggestionList({ events, children }: Props): ReactElement {
  const { t } = useTranslation();
  const padding = useListPadding();
  const { decide, ...query } = useSuggestions(events);

  function openInEditor(suggestion: Suggestion, city: Place | null): void {
    const { startDate, endDate } = suggestion;
    const id = newId();
    if (city) queryClient.setQueryData(queryKeys.place(city.id), city);
    const params = {
      id,
      kind: 'trip',
      source: 'calendar',
      startDate,
      endDate,
      ...(city && { placeId: city.id }),
    };
    decide([suggestion], { planId: id }, () => router.push({ pathname: '/plans/new', params }));
  }

  return (
    <QueryView query={query}>
      {({ open, skipped, plans }) => (
        <FlashList
          data={open}
          extraData={plans}
          keyExtractor={({ key }) => key}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <SuggestionCard
              suggestion={item}
              plans={plans}
              onYes={(city) => openInEditor(item, city)}
              onNo={() => decide([item], 'no')}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <AppText size="secondary" tone="secondary">
                {t('calendar.privacy')}
              </AppText>
              {children}
              {open.length > 0 && (
                <AppText weight="strong" heading={2}>
                  {t('calendar.question')}
                </AppText>
              )}
            </View>
          }
          ListEmptyComponent={
            <Notice icon="calendar" title={t('calendar.empty.title')} message={t('calendar.empty.message')} />
          }
          ListFooterComponent={
            skipped.length > 0 ? (
              <Button
                kind="text"
                small
                label={t('calendar.bringBack', { count: skipped.length })}
                onPress={() => decide(skipped)}
              />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: space.m, marginBottom: space.m },
});
