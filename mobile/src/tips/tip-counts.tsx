import type { CityCounts } from '@timeline/core/tips/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { useTippedCities } from './use-tips';

/** "14 tips · 3 agreed places" for a city, or nothing while friends have left none. */
export function TipCountsLine({ placeId }: { placeId: string }): ReactElement | undefined {
  const counts = useTippedCities().data?.cities.find((city) => city.placeId === placeId);
  return counts && <Counts {...counts} />;
}

export function Counts({ tipCount, agreedCount }: CityCounts): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText size="secondary" tone="secondary">
      {t('tips.tipCount', { count: tipCount })}
      {agreedCount > 0 && (
        <>
          {' · '}
          <AppText size="secondary" weight="medium" tone="amberText">
            {t('tips.agreedCount', { count: agreedCount })}
          </AppText>
        </>
      )}
    </AppText>
  );
}
