import { addDays } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { tiesToCity } from '@timeline/core/tips/city-ties';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { space } from '@/theme/tokens';
import { useTimeline } from '@/timeline/use-timeline';
import { useToday } from '@/utils/use-today';
import type { CityGuide } from './use-city-guide';
import { useFirstFew } from './use-first-few';

const DAYS_REMEMBERED = 3 * 365;
const FIRST_FRIENDS = 3;

/** For a city that no friend has tipped: who to ask instead. */
export function NoTips({ guide: { place, venues }, days }: { guide: CityGuide; days?: Span }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data } = useTimeline({ days: { startDate: addDays(today, -DAYS_REMEMBERED), endDate: today } });
  const ties = tiesToCity(data?.rows ?? [], place.id, today, days).filter(
    (tie) => tie.livesThere || tie.hasBeen,
  );
  const [shown, showAll] = useFirstFew(ties, FIRST_FRIENDS);

  return (
    <Card rows>
      <View style={styles.words}>
        <AppText weight="strong">
          {venues.length > 0 ? t('tips.noneYet') : t('tips.empty.title', { city: place.name })}
        </AppText>
        <AppText size="secondary" tone="secondary">
          {t(ties.length > 0 ? 'tips.empty.ask' : 'tips.empty.first')}
        </AppText>
      </View>
      {shown.map(({ friend, livesThere }) => (
        <ListRow
          key={friend.id}
          leading={<Avatar person={friend} size={32} />}
          title={friend.displayName}
          value={t(livesThere ? 'tips.tie.livesThere' : 'tips.tie.hasBeen')}
          onPress={() => router.push(`/friends/${friend.id}`)}
        />
      ))}
      {showAll}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: 2, padding: space.l } });
