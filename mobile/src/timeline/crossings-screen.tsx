import { comingGetTogethers } from '@timeline/core/timeline/get-togethers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { useToday } from '@/utils/use-today';
import { CrossingList } from './crossing-list';
import { useTimeline } from './use-timeline';

export function CrossingsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Page back title={t('timeline.crossings.title')} scroll={false}>
      <QueryView query={useTimeline()}>
        {(timeline) => (
          <CrossingList
            coming={comingGetTogethers(timeline, today)}
            onOpen={(plan) => router.dismissTo({ pathname: '/', params: { plan } })}
          />
        )}
      </QueryView>
    </Page>
  );
}
