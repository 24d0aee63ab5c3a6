import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/floating-button';
import { Page } from '@/components/page';
import { RoundButton } from '@/components/round-button';
import { whereabouts } from '@/places/place-words';
import { useCityOfAddress } from './use-city';
import { VenueList } from './venue-list';

export function CityScreen(): ReactElement {
  const { t } = useTranslation();
  const { placeId, by } = useLocalSearchParams<{ placeId: string; by?: string }>();
  const place = useCityOfAddress();
  return (
    <Page
      back
      scroll={false}
      title={place?.name ?? t('tips.title')}
      subtitle={place && whereabouts(place)}
      actions={
        place && (
          <>
            <RoundButton
              icon="clipboard"
              label={t('tips.tab.paste')}
              onPress={() => router.push(`/tips/paste?placeId=${place.id}`)}
            />
            <RoundButton
              icon="calendar"
              label={t('tips.planTrip', { city: place.name })}
              onPress={() => router.push(`/plans/new?placeId=${place.id}`)}
            />
          </>
        )
      }
      floating={
        place && (
          <FloatingButton
            label={t('tips.add')}
            onPress={() => router.push(`/tips/new?placeId=${place.id}`)}
          />
        )
      }
    >
      <VenueList place={{ id: placeId }} friendId={by} />
    </Page>
  );
}
