import type { Draft } from '@timeline/core/plans/draft';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/confirm';
import { useFestivals, useMarkFestival } from '@/festivals/use-festivals';

/** A "might go" would give away a festival plan that some friends are not to see, so saving one offers to withdraw it. */
export function useFestivalWithdrawal(
  festivalId: string | null | undefined,
): (draft: Draft) => Promise<void> {
  const { t } = useTranslation();
  const festival = useFestivals().data?.find(({ id }) => id === festivalId);
  const mark = useMarkFestival();
  return async ({ sharing }) => {
    if (festival?.mark !== 'going' || (sharing.audience === 'all' && sharing.hiddenFrom.length === 0)) return;
    const agreed = await confirm({
      title: t('plans.festival.title'),
      message: t('plans.festival.message', { name: festival.name }),
      action: t('plans.festival.action'),
      cancel: t('plans.festival.keep'),
    });
    if (agreed) mark({ id: festival.id, mark: null });
  };
}
