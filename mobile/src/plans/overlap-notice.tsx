import { useMutation } from '@tanstack/react-query';
import { dayInWords, spanInWords } from '@timeline/core/day-words';
import { basisOf, changeOf } from '@timeline/core/offline/plan-basis';
import { overlapFix } from '@timeline/core/plans/outlook';
import { overlapRefusal, tripsInTheWay } from '@timeline/core/plans/trip-checks';
import { type Span, spanOf } from '@timeline/core/spans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { toast } from '@/components/toast';
import { submitEdit } from '@/offline/edits';
import { useQueue } from '@/offline/queue-store';
import { newId } from '@/utils/new-id';
import { useToday } from '@/utils/use-today';
import { ProblemNotice } from './problem-notice';
import { useOwnPlans } from './use-own-plans';

interface Props {
  /** The days of the trip being planned. */
  days: Span;
  /** Its id, if it is saved already. */
  planId?: string;
  /** Leave out where those days are fixed. */
  onMove?: (field: keyof Span, day: string) => void;
}

/** Names the user's trip that shares a day with these, and offers one tap that parts them. Nothing when none does. */
export function OverlapNotice({ days, planId = '', onMove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const own = useOwnPlans().data;
  const [other] = own ? tripsInTheWay(own.plans, { id: planId, ...days }) : [];
  const moveOther = useMutation({
    async mutationFn(dates: Partial<Span>) {
      const basis = basisOf(own!, useQueue.getState().edits, other!.id, newId);
      const moved = { ...basis.seen!, ...dates };
      await submitEdit(changeOf(basis, moved));
      toast.done(
        t('plans.overlap.moved', { city: moved.place.name, dates: spanInWords(spanOf(moved), today) }),
      );
    },
    onError: (error) => toast.error(error),
  });
  if (!own || !other) return null;

  const city = own.places[other.placeId]!.name;
  const fix = overlapFix(days, spanOf(other), !onMove);
  return (
    <ProblemNotice message={overlapRefusal(days, other, city).message}>
      {fix && (
        <Button
          small
          label={t(`plans.overlap.${fix.field}`, {
            city: fix.trip === 'other' ? city : t('plans.overlap.thisTrip'),
            day: dayInWords(fix.day, today),
          })}
          busy={moveOther.isPending}
          onPress={() =>
            fix.trip === 'other' ? moveOther.mutate({ [fix.field]: fix.day }) : onMove!(fix.field, fix.day)
          }
        />
      )}
    </ProblemNotice>
  );
}
