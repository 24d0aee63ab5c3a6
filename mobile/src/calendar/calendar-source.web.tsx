import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { suggestedDays } from '@timeline/core/calendar/suggestions';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { errorMessage } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { Notice } from '@/components/notice';
import { useToday } from '@/utils/use-today';
import type { CalendarFile } from './calendar-file';
import { SuggestionList } from './suggestion-list';

const TITLES_SHOWN = 5;

/** A browser has no calendar, so suggestions come from an .ics file, which is held in memory only. */
export function CalendarSource(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const queryClient = useQueryClient();
  const { data } = useQuery<CalendarFile>({ queryKey: queryKeys.calendarEvents, queryFn: skipToken });
  const read = useMutation({
    mutationFn: async (file: File) =>
      (await import('./calendar-file')).readCalendarFile(file, suggestedDays(today)),
    onSuccess: (contents) => queryClient.setQueryData(queryKeys.calendarEvents, contents),
  });

  async function choose(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: ['text/calendar', '.ics'], base64: false });
    if (assets?.[0]?.file) read.mutate(assets[0].file);
  }

  const chooser = (
    <>
      <Button
        kind={data ? 'outlined' : 'filled'}
        small={!!data}
        icon="upload"
        label={t(data ? 'calendar.file.another' : 'calendar.file.choose')}
        busy={read.isPending}
        onPress={() => void choose()}
      />
      <InlineError message={read.error && errorMessage(read.error)} />
    </>
  );

  if (!data) {
    return (
      <ScrollView>
        <Notice
          icon="calendar"
          title={t('calendar.file.title')}
          message={`${t('calendar.file.how')} ${t('calendar.privacy')}`}
        >
          {chooser}
        </Notice>
      </ScrollView>
    );
  }
  const count = data.unreadable.length;
  const titles = data.unreadable.slice(0, TITLES_SHOWN).join(', ') + (count > TITLES_SHOWN ? '…' : '');
  return (
    <SuggestionList events={data.events}>
      {chooser}
      <InlineError message={count > 0 ? t('calendar.file.unreadable', { count, titles }) : null} />
    </SuggestionList>
  );
}
