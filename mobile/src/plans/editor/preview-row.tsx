import type { OwnPlanList, Plan } from '@timeline/core/plans/schemas';
import { outerSpan } from '@timeline/core/spans';
import { openingRange, widened } from '@timeline/core/timeline/ranges';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { PeoplePicker } from '@/components/people-picker';
import { useToday } from '@/utils/use-today';
import { SeeAsFriend } from '../see-as-friend';
import { useAcquaintances } from '../use-acquaintances';

const DAYS_AROUND = 14;

/** Shows the row from shortly before an unsaved plan, as a chosen friend would get them. */
export function PreviewRow({ own, plan }: { own: OwnPlanList; plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { friends } = useAcquaintances();
  const [choosing, setChoosing] = useState(false);
  const [friendId, setFriendId] = useState<string>();
  const friend = friends.find(({ id }) => id === friendId);
  const around = widened({ startDate: plan.startDate, endDate: plan.endDate ?? plan.startDate }, DAYS_AROUND);
  const days = outerSpan([around, { ...openingRange(useToday()), startDate: around.startDate }]);
  return (
    <>
      <ListRow icon="eye" title={t('plans.preview.open')} onPress={() => setChoosing(true)} />
      <PeoplePicker
        single
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('plans.preview.choose')}
        people={friends}
        chosenIds={[]}
        onChange={([id]) => setFriendId(id)}
      />
      {friend && (
        <SeeAsFriend open friend={friend} draft={{ own, days }} onClose={() => setFriendId(undefined)} />
      )}
    </>
  );
}
