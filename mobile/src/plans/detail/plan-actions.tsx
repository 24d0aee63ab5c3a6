import { addDays } from '@timeline/core/days';
import { chapterOn } from '@timeline/core/plans/chapters';
import { withPlanDeleted } from '@timeline/core/plans/save';
import { tripsInTheWay } from '@timeline/core/plans/trip-checks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { RoundButton } from '@/components/round-button';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { queueEdit } from '@/offline/edits';
import { useToday } from '@/utils/use-today';
import { useOwnPlans } from '../use-own-plans';
import type { MyPlan, TheirPlan } from './use-shown-plan';

function consequenceOfDeleting({ plan, own }: MyPlan): string {
  if (plan.kind !== 'chapter') return i18n.t('plans.detail.deleteTrip');
  const previous = chapterOn(own.plans, addDays(plan.startDate, -1));
  return previous
    ? i18n.t('plans.detail.deleteChapter', { city: own.places[previous.placeId]!.name })
    : i18n.t('plans.detail.deleteFirstChapter');
}

async function askAndDelete(shown: MyPlan, onClose: () => void): Promise<void> {
  const { plan, place, own } = shown;
  // Refuses the only chapter before anything is asked.
  withPlanDeleted(own.plans, plan.id);
  const agreed = await confirm({
    title: i18n.t('plans.detail.deleteTitle', { city: place.name }),
    message: consequenceOfDeleting(shown),
    action: i18n.t('common.delete'),
    destructive: true,
  });
  if (!agreed) return;
  onClose();
  await queueEdit({ kind: 'deletePlan', planId: plan.id, place });
  toast.done(i18n.t('plans.detail.deleted'));
}

export function EditButton({ shown }: { shown: MyPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <RoundButton
      icon="edit-2"
      label={t('plans.detail.edit')}
      onPress={() => router.push(`/plans/${shown.plan.id}/edit`)}
    />
  );
}

export function DeleteButton({ shown, onClose }: { shown: MyPlan; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      small
      destructive
      kind="text"
      label={t('common.delete')}
      aria-label={t('plans.detail.delete')}
      onPress={() => void askAndDelete(shown, onClose).catch(toast.error)}
    />
  );
}

/** Opens the editor on a friend's city, and on what is left of their days unless they live there. Nothing once the user is going. */
export function PlanTooButton({ shown: { plan, place } }: { shown: TheirPlan }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, startDate, endDate } = plan;
  const dates = kind !== 'chapter' &&
    endDate! >= today && { startDate: startDate > today ? startDate : today, endDate };
  const own = useOwnPlans().data;
  const going =
    dates &&
    own &&
    tripsInTheWay(own.plans, { id: '', ...dates }).some(({ placeId }) => placeId === place.id);
  if (going) return null;
  return (
    <Button
      icon="plus"
      label={t('plans.detail.planToo')}
      onPress={() =>
        router.push({ pathname: '/plans/new', params: { kind: 'trip', placeId: place.id, ...dates } })
      }
    />
  );
}
