import { useQuery } from '@tanstack/react-query';
import { suggestedDays } from '@timeline/core/calendar/suggestions';
import { getCalendarPermissionsAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { queryKeys } from '@/api/query-keys';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { toast } from '@/components/toast';
import { useToday } from '@/utils/use-today';
import { readDeviceEvents } from './device-events';
import { SuggestionList } from './suggestion-list';

/** Suggestions from the phone's calendars. They are read again on returning to the app, as from Settings. */
export function CalendarSource(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useQuery({
    queryKey: queryKeys.calendarEvents,
    staleTime: 0,
    async queryFn() {
      const { granted, status, canAskAgain } = await getCalendarPermissionsAsync();
      const events = granted ? await readDeviceEvents(suggestedDays(today)) : null;
      return { events, denied: status === 'denied', canAskAgain };
    },
  });
  const ask = (): void => void requestCalendarPermissionsAsync().then(() => query.refetch(), toast.error);

  return (
    <QueryView query={query}>
      {({ events, denied, canAskAgain }) =>
        events ? (
          <SuggestionList events={events} />
        ) : (
          <ScrollView>
            <Notice
              icon="calendar"
              title={t(denied ? 'calendar.denied.title' : 'calendar.ask.title')}
              message={t(denied ? 'calendar.denied.message' : 'calendar.privacy')}
            >
              {canAskAgain && <Button label={t('calendar.ask.action')} onPress={ask} />}
              {denied && (
                <Button
                  kind={canAskAgain ? 'text' : 'filled'}
                  label={t('calendar.denied.action')}
                  onPress={() => void openSettings().catch(toast.error)}
                />
              )}
            </Notice>
          </ScrollView>
        )
      }
    </QueryView>
  );
}
