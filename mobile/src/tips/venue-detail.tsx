import type { Place } from '@timeline/core/places/schemas';
import type { Venue } from '@timeline/core/tips/schemas';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { toast } from '@/components/toast';
import { themed } from '@/theme/themed';
import { space } from '@/theme/tokens';
import { HiddenTripNote } from './hidden-trip-note';
import { recommendToo } from './tip-edits';
import type { Voice } from './venue-voices';
import { useFirstFew } from './use-first-few';

const FIRST_NOTES = 12;

interface Props {
  venue: Venue;
  place: Place;
  voices: Voice[];
}

export function VenueDetail({ venue, place, voices }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const [shown, showAll] = useFirstFew(voices, FIRST_NOTES);
  const ownTip = voices.find((voice) => voice.own)?.tip;

  async function copyName(): Promise<void> {
    if (await setStringAsync(venue.name)) toast.done(t('tips.venue.copied', { name: venue.name }));
    else toast.error(t('tips.venue.copyFailed'));
  }

  return (
    <View style={styles.detail}>
      <View style={styles.rule} />
      {shown.map((voice) => (
        <Note key={voice.tip.id} {...voice} />
      ))}
      {showAll}
      {!ownTip && <HiddenTripNote place={place} />}
      <View style={styles.actions}>
        {ownTip ? (
          <Button
            small
            kind="text"
            icon="edit-2"
            label={t('tips.venue.edit')}
            onPress={() => router.push(`/tips/${ownTip.id}/edit`)}
          />
        ) : (
          <Button
            small
            kind="text"
            icon="thumbs-up"
            label={t('tips.venue.recommend')}
            onPress={() => recommendToo(place, venue)}
          />
        )}
        <Button small kind="text" icon="copy" label={t('tips.venue.copy')} onPress={() => void copyName()} />
      </View>
    </View>
  );
}

function Note({ tip, person, own, marks }: Voice): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  return (
    <View style={styles.note}>
      <Avatar person={person} size={32} />
      <View style={styles.words}>
        <AppText size="secondary" tone="secondary" style={styles.line}>
          <AppText size="secondary" weight="strong">
            {own ? t('common.you') : person.displayName}
          </AppText>
          {marks.map((mark) => ` · ${t(`tips.tie.${mark}`)}`)}
        </AppText>
        <AppText size="secondary" tone={tip.note ? 'text' : 'secondary'} selectable>
          {tip.note ?? t('tips.venue.noNote')}
        </AppText>
      </View>
    </View>
  );
}

const useLook = themed((colours) => ({
  detail: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.xs },
  rule: { height: 1, backgroundColor: colours.text, opacity: 0.1 },
  note: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
  line: { textAlign: 'left' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.s,
    marginTop: -space.xs,
  },
}));
