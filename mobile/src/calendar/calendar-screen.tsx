import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { CalendarSource } from './calendar-source';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page back scroll={false} title={t('calendar.title')}>
      <CalendarSource />
    </Page>
  );
}
