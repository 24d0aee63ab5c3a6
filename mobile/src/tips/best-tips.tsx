import type { Place } from '@timeline/core/places/schemas';
import type { Span } from '@timeline/core/spans';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { GuideView } from './guide-view';
import { NoTips } from './no-tips';
import { useCityGuide } from './use-city-guide';
import { useOpenVenues } from './use-open-venues';
import { VenueCard } from './venue-card';
import { VenueList } from './venue-list';

const BEST_COUNT = 2;

interface Props {
  place: Pick<Place, 'id' | 'name'>;
  /** The draft's dates, once it has them. */
  days?: Span;
}

/** A city's best tips, for the plan editor. The rest open in a sheet, so the draft stays where it is. */
export function BestTips({ place, days }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useCityGuide(place.id, days);
  const [open, toggle] = useOpenVenues();
  const [seeingAll, setSeeingAll] = useState(false);
  const venues = query.data?.venues ?? [];
  const best = venues.slice(0, BEST_COUNT).filter((venue) => venue.friendCount > 0);

  return (
    <Section
      title={t('tips.friendsRecommend')}
      action={
        venues.length > best.length && (
          <Button
            small
            kind="text"
            label={t('tips.seeAll', { count: venues.length })}
            onPress={() => setSeeingAll(true)}
          />
        )
      }
    >
      <GuideView query={query}>
        {(guide) =>
          best.length === 0 ? (
            <NoTips guide={guide} days={days} />
          ) : (
            best.map((venue) => (
              <VenueCard
                key={venue.venueKey}
                venue={venue}
                guide={guide}
                open={open.has(venue.venueKey)}
                onToggle={toggle}
              />
            ))
          )
        }
      </GuideView>
      <Sheet
        open={seeingAll}
        onClose={() => setSeeingAll(false)}
        title={t('tips.inCity', { city: place.name })}
        scroll={false}
      >
        <VenueList place={place} days={days} />
      </Sheet>
    </Section>
  );
}
