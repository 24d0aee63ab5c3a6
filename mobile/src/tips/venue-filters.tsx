import { TIP_CATEGORIES, type TipCategory, type Venue } from '@timeline/core/tips/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/chip';
import { useIsWide } from '@/theme/breakpoints';
import type { CityGuide } from './use-city-guide';

export type VenueFilter = 'all' | 'friend' | 'shortlist' | TipCategory;

export function venuesUnder(
  filter: VenueFilter,
  { venues, shortlist }: CityGuide,
  friendId?: string,
): Venue[] {
  if (filter === 'all') return venues;
  if (filter === 'friend') return venues.filter(({ tips }) => tips.some((tip) => tip.ownerId === friendId));
  if (filter === 'shortlist') return venues.filter(({ venueKey }) => shortlist.has(venueKey));
  return venues.filter(({ category }) => category === filter);
}

interface Props {
  guide: CityGuide;
  friendId?: string;
  value: VenueFilter;
  onChange: (filter: VenueFilter) => void;
}

export function VenueFilters({ guide, friendId, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // A mouse cannot drag a line of chips sideways.
  const wide = useIsWide();

  function nameOf(filter: VenueFilter): string {
    if (filter === 'friend') return guide.people.get(friendId!)?.displayName ?? t('tips.filter.friend');
    return filter === 'all' || filter === 'shortlist'
      ? t(`tips.filter.${filter}`)
      : t(`tips.category.${filter}`);
  }

  return (
    <View role="radiogroup" aria-label={t('tips.filter.label')}>
      <ChipRow scroll={!wide}>
        {(['all', 'friend', 'shortlist', ...TIP_CATEGORIES] as const).map((filter) => {
          const count = venuesUnder(filter, guide, friendId).length;
          return (
            (count > 0 || filter === value) && (
              <Chip
                key={filter}
                label={`${nameOf(filter)} ${count}`}
                selected={filter === value}
                onPress={() => onChange(filter)}
              />
            )
          );
        })}
      </ChipRow>
    </View>
  );
}
