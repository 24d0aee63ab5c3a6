import type { Span } from '@timeline/core/spans';
import type { Venue } from '@timeline/core/tips/schemas';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SearchInput } from '@/components/input';
import { LongList } from '@/components/long-list';
import { useListPadding } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { space } from '@/theme/tokens';
import { matching } from '@/utils/matching';
import { GuideView } from './guide-view';
import { NoTips } from './no-tips';
import { TipCountsLine } from './tip-counts';
import { type CityGuide, useCityGuide } from './use-city-guide';
import { useOpenVenues } from './use-open-venues';
import { VenueCard } from './venue-card';
import { type VenueFilter, VenueFilters, venuesUnder } from './venue-filters';

const SEARCH_FROM = 16;

interface Props {
  place: { id: string };
  /** The viewer's own days there. Leave out for a friend's plan. */
  days?: Span;
  /** Scrolls away above the tips, which then get a heading. */
  header?: ReactNode;
  /** Starts narrowed to this friend's places. */
  friendId?: string;
}

const searchText = ({ name, tips }: Venue, { people }: CityGuide): string =>
  [name, ...tips.flatMap((tip) => [tip.note, people.get(tip.ownerId)?.displayName])].join(' ');

/** Every tip for a city. It scrolls by itself and draws only the cards in view, so give it a box to fill. */
export function VenueList(props: Props): ReactElement {
  return <CityList key={props.place.id} {...props} />;
}

function CityList({ place, days, header, friendId }: Props): ReactElement {
  const { t } = useTranslation();
  const padding = useListPadding();
  const query = useCityGuide(place.id, days);
  const guide = query.data;
  const [open, toggle] = useOpenVenues();
  const [filter, setFilter] = useState<VenueFilter>(friendId ? 'friend' : 'all');
  const [search, setSearch] = useState('');
  const venues = guide
    ? matching(venuesUnder(filter, guide, friendId), search, (venue) => searchText(venue, guide))
    : [];

  const Loaded = header ? GuideView : QueryView<CityGuide>;
  const top = (
    <View style={styles.top}>
      {!!header && (
        <>
          <View style={styles.around}>{header}</View>
          <Section
            title={t('tips.friendsTips')}
            action={
              <Button
                small
                kind="text"
                label={t('tips.add')}
                onPress={() => router.push(`/tips/new?placeId=${place.id}`)}
              />
            }
          >
            <View style={styles.counts}>
              <TipCountsLine placeId={place.id} />
            </View>
          </Section>
        </>
      )}
      <Loaded query={query}>
        {(loaded) =>
          loaded.venues.length > 0 && (
            <>
              {(loaded.venues.length >= SEARCH_FROM || search !== '') && <VenueSearch onSearch={setSearch} />}
              <VenueFilters guide={loaded} friendId={friendId} value={filter} onChange={setFilter} />
              {venues.length === 0 && (
                <AppText tone="secondary" centred style={styles.noMatch}>
                  {t('tips.noMatch')}
                </AppText>
              )}
            </>
          )
        }
      </Loaded>
    </View>
  );

  return (
    <LongList
      testID="venue-list"
      data={venues}
      keyExtractor={(venue) => venue.venueKey}
      renderItem={({ item: venue }) => (
        <View style={styles.item}>
          <VenueCard venue={venue} guide={guide!} open={open.has(venue.venueKey)} onToggle={toggle} />
        </View>
      )}
      ListHeaderComponent={top}
      ListFooterComponent={
        <View style={styles.around}>
          {guide && !guide.venues.some((venue) => venue.friendCount > 0) && (
            <NoTips guide={guide} days={days} />
          )}
        </View>
      }
      contentContainerStyle={padding}
    />
  );
}

/** Keeps the text to itself, so that a keystroke draws only the box and the list follows. */
function VenueSearch({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <SearchInput
      label={t('tips.filter.search')}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        startTransition(() => onSearch(text));
      }}
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.s, paddingBottom: space.s },
  around: { gap: space.l, paddingBottom: space.s },
  counts: { marginTop: -space.s },
  item: { paddingBottom: space.s },
  noMatch: { paddingVertical: space.xl },
});
