import { spanInWords } from '@timeline/core/day-words';
import { spanOf } from '@timeline/core/spans';
import { comingPlans } from '@timeline/core/tips/own-trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';
import { CityRow } from './city-row';
import { useTippedCities } from './use-tips';

const FIRST_TRIPS = 3;

/** The user's coming trips, each with the tips that await them. */
export function ComingTrips(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const own = useOwnPlans().data;
  const cities = useTippedCities().data?.cities;
  const [showAll, setShowAll] = useState(false);
  const trips = comingPlans(own?.plans ?? [], today);
  if (!own || trips.length === 0) return null;
  const shown = showAll ? trips : trips.slice(0, FIRST_TRIPS);
  return (
    <Section
      title={t('tips.tab.trips')}
      action={
        shown.length < trips.length && (
          <Button
            small
            kind="text"
            label={t('tips.seeAll', { count: trips.length })}
            onPress={() => setShowAll(true)}
          />
        )
      }
    >
      <Card rows>
        {shown.map((trip) => (
          <CityRow
            key={trip.id}
            place={own.places[trip.placeId]!}
            detail={spanInWords(spanOf(trip), today)}
            counts={cities && (cities.find((city) => city.placeId === trip.placeId) ?? null)}
          />
        ))}
      </Card>
    </Section>
  );
}
