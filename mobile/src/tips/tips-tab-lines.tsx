import type { Place } from '@timeline/core/places/schemas';
import type { CityCounts, Tip, TipList, TippedCities } from '@timeline/core/tips/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { CardSlice } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useIsWaiting } from '@/offline/edits';
import { space } from '@/theme/tokens';
import { matching } from '@/utils/matching';
import { CityRow } from './city-row';
import { tipsByCity } from './tips-by-city';

type Slice = { index: number; count: number };

/** One line of the Tips tab's list. */
export type Line = { key: string; place: Place } & (
  { type: 'heading' } | ({ type: 'tip'; tip: Tip } & Slice) | ({ type: 'city'; counts: CityCounts } & Slice)
);

export function ownLines({ tips, places }: TipList, search: string): Line[] {
  const found = matching(
    tips,
    search,
    (tip) => `${tip.venueName} ${tip.note ?? ''} ${places[tip.placeId]!.name}`,
  );
  return tipsByCity(found, places).flatMap(({ place, tips: there }): Line[] => [
    { type: 'heading', key: place.id, place },
    ...there.map((tip, index): Line => ({
      type: 'tip',
      key: tip.id,
      place,
      tip,
      index,
      count: there.length,
    })),
  ]);
}

export function cityLines({ cities, places }: TippedCities, search: string): Line[] {
  const placed = cities.map((counts) => ({ counts, place: places[counts.placeId]! }));
  const found = matching(placed, search, ({ place }) => `${place.name} ${place.country}`);
  return found.map((city, index) => ({
    type: 'city',
    key: `city ${city.place.id}`,
    ...city,
    index,
    count: found.length,
  }));
}

export function TipsTabLine({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const { place } = line;
  if (line.type === 'heading')
    return (
      <View style={styles.heading}>
        <Section
          title={place.name}
          action={
            <Button
              small
              kind="text"
              label={t('tips.tab.openCity')}
              aria-label={t('tips.tab.openCityNamed', { city: place.name })}
              onPress={() => router.push(`/cities/${place.id}`)}
            />
          }
        />
      </View>
    );
  return (
    <CardSlice index={line.index} count={line.count}>
      {line.type === 'tip' ? (
        <OwnTipRow tip={line.tip} place={place} />
      ) : (
        <CityRow place={place} detail={place.country} counts={line.counts} />
      )}
    </CardSlice>
  );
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

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
