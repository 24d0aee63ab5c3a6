import type { Venue } from '@timeline/core/tips/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Faces } from '@/components/faces';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { haptics } from '@/theme/motion';
import { themed, useColours } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AgreementBadge } from './agreement';
import { setShortlisted } from './tip-edits';
import type { CityGuide } from './use-city-guide';
import { VenueDetail } from './venue-detail';
import { voicesOf } from './venue-voices';

interface Props {
  venue: Venue;
  guide: CityGuide;
  open: boolean;
  onToggle: (venueKey: string) => void;
}

/** One place, in amber when friends agree on it. It opens in place to show every note. */
export function VenueCard({ venue, guide, open, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const colours = useColours();
  const voices = voicesOf(venue, guide);
  const { tip, person, own, marks } = voices[0]!;
  const shortlisted = guide.shortlist.has(venue.venueKey);
  const ground = venue.agreed ? colours.amberTint : colours.card;

  return (
    <View testID={venue.agreed ? 'agreed-venue' : 'venue'} style={[styles.card, { backgroundColor: ground }]}>
      <View>
        <Tappable aria-expanded={open} onPress={() => onToggle(venue.venueKey)} style={styles.summary}>
          <View style={styles.top}>
            <AppText weight="strong" style={styles.words}>
              {venue.name}
            </AppText>
            {venue.agreed && <AgreementBadge count={venue.friendCount} />}
          </View>
          <View style={styles.byline}>
            <Faces people={voices.map((voice) => voice.person)} size={24} ground={ground} />
            <AppText size="secondary" tone="secondary" numberOfLines={2} style={styles.words}>
              {t(`tips.category.${venue.category}`)}
              {!open && (
                <>
                  {' · '}
                  <AppText size="secondary" weight="medium">
                    {own ? t('common.you') : person.displayName}
                  </AppText>
                  {marks[0] && `, ${t(`tips.tie.${marks[0]}`)}`}
                  {!!tip.note && `${marks[0] ? '\n' : ' '}“${tip.note.replace(/\s+/g, ' ')}”`}
                </>
              )}
            </AppText>
          </View>
        </Tappable>
        <Tappable
          role="checkbox"
          aria-checked={shortlisted}
          aria-label={t('tips.venue.shortlist', { name: venue.name })}
          onPress={() => {
            haptics.choice();
            setShortlisted(guide.place.id, venue.name, !shortlisted);
          }}
          style={styles.tickTarget}
        >
          <View style={[styles.tick, shortlisted && styles.ticked]}>
            <Icon
              name={shortlisted ? 'check' : 'bookmark'}
              size={shortlisted ? 16 : 18}
              tone={shortlisted ? 'accentLabel' : 'secondary'}
            />
          </View>
        </Tappable>
      </View>
      {open && <VenueDetail key={venue.venueKey} venue={venue} place={guide.place} voices={voices} />}
    </View>
  );
}

const useLook = themed((colours) => ({
  card: { borderRadius: corner.card, boxShadow: colours.lift },
  summary: { gap: 6, paddingHorizontal: space.l, paddingVertical: space.m, borderRadius: corner.card },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -2, marginRight: space.xxl },
  words: { flex: 1, textAlign: 'left' },
  tickTarget: {
    position: 'absolute',
    right: space.s,
    bottom: space.xs,
    width: size.tap,
    height: size.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  tick: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  ticked: { backgroundColor: colours.accent },
}));
