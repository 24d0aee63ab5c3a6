import { spanInWords } from '@timeline/core/day-words';
import { spanOf } from '@timeline/core/spans';
import { comingPlans } from '@timeline/core/tips/own-trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';
import { CityRow } from './city-row';
import { useTippedCities } from './use-tips';
import { useFirstFew } from './use-first-few';

const FIRST_TRIPS = 3;

/** The user's coming trips, each with the tips that await them. */
export function ComingTrips(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const own = useOwnPlans().data;
  const cities = useTippedCities().data?.cities;
  const trips = comingPlans(own?.plans ?? [], today);
  const [shown, showAll] = useFirstFew(trips, FIRST_TRIPS);
  if (!own || trips.length === 0) return null;
  return (
    <Section title={t('tips.tab.trips')} action={showAll}>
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
