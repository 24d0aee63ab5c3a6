import { spanInWords } from '@timeline/core/day-words';
import type { Festival } from '@timeline/core/festivals/schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chip';
import { Faces } from '@/components/faces';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { toast } from '@/components/toast';
import { PersonRow } from '@/friends/person-row';
import { size, space } from '@/theme/tokens';
import { dotted } from '@/utils/dotted';
import { useToday } from '@/utils/use-today';
import { useMarkFestival } from './use-festivals';

function startPlan({ id: festivalId, place, startDate, endDate }: Festival): void {
  router.push({
    pathname: '/plans/new',
    params: { kind: 'festival', placeId: place.id, startDate, endDate, festivalId },
  });
}

export function FestivalRow({ festival }: { festival: Festival }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const setMark = useMarkFestival();
  const { id, name, place, mark, usualDates, friends } = festival;
  const going = mark === 'going';

  function hide(): void {
    setMark({ id, mark: 'hidden' });
    toast.info(t('festivals.hidden', { name }), {
      action: { label: t('common.undo'), onPress: () => setMark({ id, mark }) },
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.top}>
        <View style={styles.words}>
          <AppText weight="strong" heading={3}>
            {name}
          </AppText>
          <AppText size="secondary" tone="secondary">{`${place.name}, ${place.country}`}</AppText>
          <AppText size="secondary" tone="secondary">
            {dotted(spanInWords(festival, today), usualDates && t('festivals.usualDates'))}
          </AppText>
        </View>
        {mark !== 'hidden' && (
          <RoundButton icon="eye-off" label={t('festivals.hide', { name })} onPress={hide} />
        )}
      </View>
      {friends.length > 0 && <FriendsGoing festival={festival} />}
      {mark === 'hidden' ? (
        <ChipRow>
          <Chip
            icon="eye"
            label={t('festivals.show')}
            aria-label={t('festivals.showName', { name })}
            onPress={() => setMark({ id, mark: null })}
          />
        </ChipRow>
      ) : (
        <ChipRow>
          <Chip
            role="checkbox"
            selected={going}
            icon={going ? 'check' : 'bookmark'}
            label={t('festivals.mightGo')}
            aria-label={t('festivals.mightGoTo', { name })}
            onPress={() => setMark({ id, mark: going ? null : 'going' })}
          />
          <Chip
            icon="plus"
            label={t('festivals.plan')}
            aria-label={t('festivals.planName', { name })}
            onPress={() => startPlan(festival)}
          />
        </ChipRow>
      )}
    </View>
  );
}

function FriendsGoing({ festival: { name, friends } }: { festival: Festival }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const count = t('festivals.friends', { count: friends.length });
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.friends}>
        <Faces people={friends} />
        <AppText size="secondary" weight="medium" tone="accent" style={styles.words}>
          {count}
        </AppText>
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={name} subtitle={count}>
        <Card rows>
          {friends.map((friend) => (
            <PersonRow key={friend.id} person={friend} onPress={() => router.push(`/friends/${friend.id}`)} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m, marginBottom: space.xs },
  words: { flex: 1 },
  friends: { minHeight: size.tap, flexDirection: 'row', alignItems: 'center', gap: space.s },
});
