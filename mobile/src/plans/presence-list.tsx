import { spansInWords } from '@timeline/core/day-words';
import type { Day } from '@timeline/core/days';
import type { Presence } from '@timeline/core/plans/company';
import { outerSpan, type Span, spanLength } from '@timeline/core/spans';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { i18n } from '@/i18n/i18n';
import { PingButton } from '@/pings/ping-button';
import { space } from '@/theme/tokens';
import { dotted } from '@/utils/dotted';
import { useToday } from '@/utils/use-today';

const FIRST_FEW = 5;

/** Beyond this, the days shared with someone at home run to the edge of what is loaded, and a count means nothing. */
const COUNTED_DAYS = 90;

interface Props {
  people: readonly Presence[];
  /** The plan's days. */
  span: Span;
  ping?: boolean;
}

function daysInWords({ spans }: Presence, whole: Span, today: Day): string {
  const count = spans.reduce((sum, span) => sum + spanLength(span), 0);
  if (count > 1 && count === spanLength(whole)) return i18n.t('plans.company.allDays', { count });
  if (count > COUNTED_DAYS) return spansInWords([outerSpan(spans)], today);
  return dotted(spansInWords(spans, today), i18n.t('plans.days', { count }));
}

export function PresenceList({ people, span, ping }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [all, setAll] = useState(false);
  const shown = all || people.length <= FIRST_FEW + 1 ? people : people.slice(0, FIRST_FEW);
  return (
    <Card rows>
      {shown.map((presence, at) => {
        const { friend, level, friendPlace, livesThere } = presence;
        const standing =
          level === 'country'
            ? t('plans.company.inCity', { city: friendPlace.name })
            : t(livesThere ? 'plans.company.livesThere' : 'plans.company.visiting');
        return (
          <View key={`${friend.id} ${at}`} style={styles.row}>
            <Avatar person={friend} />
            <View accessible style={styles.words}>
              <AppText weight="strong">
                {friend.displayName}{' '}
                <AppText size="secondary" tone="secondary">
                  {standing}
                </AppText>
              </AppText>
              <AppText size="secondary" tone="secondary">
                {daysInWords(presence, span, today)}
              </AppText>
            </View>
            {ping && <PingButton friend={friend} />}
          </View>
        );
      })}
      {shown.length < people.length && (
        <Button
          small
          kind="text"
          label={t('plans.company.showAll', { count: people.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
});
