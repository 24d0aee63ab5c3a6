import { dayInWords } from '@timeline/core/day-words';
import { addDays, type Day } from '@timeline/core/days';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { type Presence, whoIsWhere } from '@timeline/core/timeline/whereabouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { useToday } from '@/utils/use-today';

interface Props {
  timeline: Timeline;
  day: Day;
  onDay: (day: Day | undefined) => void;
  onOpenPlan: (planId: string) => void;
  onAddTrip: (day: Day) => void;
}

/** Who is home, who is away and where, on one day. */
export function DaySheet({ timeline, day, onDay, onOpenPlan, onAddTrip }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { own, ...others } = whoIsWhere(timeline, day);
  const where = ({ segment, place }: Presence): string | undefined =>
    segment && t(`timeline.day.${segment.state}In`, { city: place?.name ?? '' });
  const row = (presence: Presence): ReactElement => {
    const { user, segment } = presence;
    return (
      <ListRow
        key={user.id}
        title={user.displayName}
        subtitle={where(presence)}
        leading={<Avatar person={user} size={36} />}
        onPress={segment && (() => onOpenPlan(segment.planId))}
      />
    );
  };
  const sections = (['withYou', 'away', 'home', 'unknown'] as const).map((key) => ({
    title: t('timeline.day.heading', {
      title: t(`timeline.day.${key}`, { city: own?.place?.name ?? '' }),
      count: others[key].length,
    }),
    rows: others[key].map(row),
  }));

  const you = own && (
    <Card rows>
      <ListRow
        title={t('common.you')}
        subtitle={where(own) ?? t('timeline.day.unknown')}
        leading={<Avatar person={own.user} size={36} />}
        trailing={
          own.segment?.state !== 'away' && (
            <Button small kind="text" label={t('timeline.day.addTrip')} onPress={() => onAddTrip(day)} />
          )
        }
      />
    </Card>
  );

  return (
    <Sheet
      open
      scroll={false}
      title={dayInWords(day, today)}
      onClose={() => onDay(undefined)}
      actions={
        <>
          <RoundButton
            icon="chevron-left"
            label={t('timeline.day.previous')}
            onPress={() => onDay(addDays(day, -1))}
          />
          <RoundButton
            icon="chevron-right"
            label={t('timeline.day.next')}
            onPress={() => onDay(addDays(day, 1))}
          />
        </>
      }
    >
      <CardList sections={sections} header={you} />
    </Sheet>
  );
}
