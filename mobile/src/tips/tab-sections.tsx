import type { Place } from '@timeline/core/places/schemas';
import type { Tip, TipList, TippedCities } from '@timeline/core/tips/schemas';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import type { CardSection } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { useIsWaiting } from '@/offline/edits';
import { matching } from '@/utils/matching';
import { CityRow } from './city-row';
import { tipsByCity } from './tips-by-city';

export function ownSections({ tips, places }: TipList, search: string, t: TFunction): CardSection[] {
  const found = matching(
    tips,
    search,
    (tip) => `${tip.venueName} ${tip.note ?? ''} ${places[tip.placeId]!.name}`,
  );
  return tipsByCity(found, places).map(({ place, tips: there }) => ({
    title: place.name,
    action: (
      <Button
        small
        kind="text"
        label={t('tips.tab.openCity')}
        aria-label={t('tips.tab.openCityNamed', { city: place.name })}
        onPress={() => router.push(`/cities/${place.id}`)}
      />
    ),
    rows: there.map((tip) => <OwnTipRow key={tip.id} tip={tip} place={place} />),
  }));
}

export function citySections({ cities, places }: TippedCities, search: string, t: TFunction): CardSection[] {
  const placed = cities.map((counts) => ({ counts, place: places[counts.placeId]! }));
  const rows = matching(placed, search, ({ place }) => `${place.name} ${place.country}`).map(
    ({ place, counts }) => <CityRow key={place.id} place={place} detail={place.country} counts={counts} />,
  );
  return rows.length > 0 ? [{ title: t('tips.tab.cities'), rows }] : [];
}

function OwnTipRow({ tip, place }: { tip: Tip; place: Place }): ReactElement {
  const { t } = useTranslation();
  const waiting = useIsWaiting({ kind: 'saveTip', tipId: tip.id, input: tip, place });
  return (
    <ListRow
      title={tip.venueName}
      subtitle={[t(`tips.category.${tip.category}`), tip.note].filter(Boolean).join(' · ')}
      value={waiting ? t('tips.unsent') : undefined}
      onPress={() => router.push(`/tips/${tip.id}/edit`)}
    />
  );
}
