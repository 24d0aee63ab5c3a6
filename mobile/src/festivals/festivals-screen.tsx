import { monthInWords } from '@timeline/core/day-words';
import type { Festival } from '@timeline/core/festivals/schemas';
import groupBy from 'lodash/groupBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { CardList } from '@/components/card-list';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Segmented } from '@/components/segmented';
import { space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { FestivalRow } from './festival-row';
import { useFestivals } from './use-festivals';

const VIEWS = ['all', 'going', 'hidden'] as const;
type FestivalView = (typeof VIEWS)[number];

const isIn = (view: FestivalView, { mark }: Festival): boolean =>
  view === 'all' ? mark !== 'hidden' : mark === view;

export function FestivalsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useFestivals();
  const [view, setView] = useState<FestivalView>('all');
  const shown = query.data?.filter((festival) => festival.endDate >= today && isIn(view, festival));
  const note = (text: string): ReactElement => (
    <AppText size="secondary" tone="secondary">
      {text}
    </AppText>
  );

  return (
    <Page back title={t('festivals.title')} scroll={false}>
      <View style={styles.filter}>
        <Segmented
          label={t('festivals.filter')}
          options={VIEWS.map((value) => ({ value, label: t(`festivals.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <QueryView
        query={{ data: shown, error: query.error, refetch: query.refetch }}
        isEmpty={(festivals) => festivals.length === 0}
        empty={
          <Notice
            icon="music"
            title={t(`festivals.none.${view}.title`)}
            message={t(`festivals.none.${view}.message`)}
          />
        }
      >
        {(festivals) => (
          <CardList
            key={view}
            onRefresh={query.refetch}
            header={view === 'hidden' ? null : note(t('festivals.explanation'))}
            footer={note(t('festivals.checkDates'))}
            sections={Object.entries(groupBy(festivals, ({ startDate }) => monthInWords(startDate))).map(
              ([title, inMonth]) => ({
                title,
                rows: inMonth.map((festival) => <FestivalRow key={festival.id} festival={festival} />),
              }),
            )}
          />
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.s },
});
