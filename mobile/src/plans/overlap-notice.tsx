import { dayInWords, spanInWords } from '@timeline/core/day-words';
import { overlapFix, shorteningsFor, withShortenings } from '@timeline/core/plans/making-room';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import { overlapRefusal, tripsInTheWay } from '@timeline/core/plans/trip-checks';
import { type Span, spanOf } from '@timeline/core/spans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useToday } from '@/utils/use-today';
import { ProblemNotice } from './problem-notice';

export interface GivingWay {
  /** The saved trips that the user has agreed to shorten. None changes until the form is saved. */
  givingWay: string[];
  onGivingWay: (planIds: string[]) => void;
}

interface Props extends GivingWay {
  own: OwnPlanList;
  /** The trip being planned. */
  trip: Span & { id: string };
  /** Leave out where its days are fixed. */
  onMove?: (field: keyof Span, day: string) => void;
}

/** Names the user's trip that shares a day with this one, and offers one tap that parts them. */
export function OverlapNotice({ own, trip, givingWay, onGivingWay, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const shortenings = shorteningsFor(own.plans, trip, givingWay);
  const [other] = tripsInTheWay(withShortenings(own, shortenings).plans, trip);
  const city = other ? own.places[other.placeId]!.name : '';
  const fix = other && overlapFix(trip, spanOf(other), !onMove);
  return (
    <>
      {shortenings.map(({ plan, field, day }) => (
        <Card rows key={plan.id}>
          <ListRow
            icon="scissors"
            title={t(`plans.overlap.onSaving.${field}`, {
              city: own.places[plan.placeId]!.name,
              day: dayInWords(day, today),
            })}
            subtitle={t(
              field === 'endDate' && plan.endDate! > trip.endDate
                ? 'plans.overlap.wasAround'
                : 'plans.overlap.was',
              { dates: spanInWords(spanOf(plan), today) },
            )}
            trailing={
              <Button
                small
                kind="text"
                label={t('common.undo')}
                onPress={() => onGivingWay(givingWay.filter((id) => id !== plan.id))}
              />
            }
          />
        </Card>
      ))}
      {other && (
        <ProblemNotice message={overlapRefusal(trip, other, city).message}>
          {fix && (
            <Button
              small
              label={t(`plans.overlap.${fix.field}`, {
                city: fix.trip === 'other' ? city : t('plans.overlap.thisTrip'),
                day: dayInWords(fix.day, today),
              })}
              onPress={() =>
                fix.trip === 'other' ? onGivingWay([...givingWay, other.id]) : onMove!(fix.field, fix.day)
              }
            />
          )}
        </ProblemNotice>
      )}
    </>
  );
}
