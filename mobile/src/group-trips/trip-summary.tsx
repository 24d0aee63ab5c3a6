import type { Proposal } from '@timeline/core/proposals/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { useToday } from '@/utils/use-today';
import { datesInWords } from './proposal-words';

export function TripSummary({
  proposal,
  children,
}: {
  proposal: Proposal;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { place, confirmed } = proposal;
  return (
    <Card>
      <View>
        {confirmed && (
          <AppText size="secondary" weight="strong" tone="accent">
            {t('groupTrips.confirmed.label')}
          </AppText>
        )}
        <AppText size="section">{place ? `${place.name}, ${place.country}` : t('groupTrips.noCity')}</AppText>
        <AppText tone="secondary">{datesInWords(t, proposal, today)}</AppText>
      </View>
      {children}
    </Card>
  );
}
