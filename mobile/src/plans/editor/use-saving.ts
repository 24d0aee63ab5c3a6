import { useMutation } from '@tanstack/react-query';
import { plansWithChanges } from '@timeline/core/offline/overlay';
import { type Basis, changeOf, changesOfShortenings, draftIn } from '@timeline/core/offline/plan-basis';
import { type Draft, type FinishedDraft, inputOfDraft } from '@timeline/core/plans/draft';
import { shorteningsFor, withShortenings } from '@timeline/core/plans/making-room';
import { outlookOf } from '@timeline/core/plans/outlook';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import { conflict, Refusal } from '@timeline/core/refusal';
import { spanOf } from '@timeline/core/spans';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useReachable } from '@/api/reachability';
import { useProfile } from '@/auth/profile';
import { toast } from '@/components/toast';
import { leaveForm } from '@/navigation/leave-form';
import { discardDraft, submitEdit } from '@/offline/edits';
import { useQueue } from '@/offline/queue-store';
import { isFinal } from '@/offline/send';
import { type Opening, reopened } from './opening';
import { useFestivalWithdrawal } from './use-festival-withdrawal';

interface Saving {
  basis: Basis;
  save: (draft: FinishedDraft) => void;
  busy: boolean;
  /** A message, or what the last save threw. */
  error: unknown;
  /** The last save may work if it is simply sent again. */
  canRetry: boolean;
}

const wordsOf = (draft?: FinishedDraft): string => JSON.stringify(draft && inputOfDraft(draft));

/** Saves the editor's plan and closes it. A plan that has changed elsewhere comes back merged, through `show`. */
export function useSaving(opening: Opening, givingWay: string[], show: (values: Draft) => void): Saving {
  const { t } = useTranslation();
  const { id: ownerId } = useProfile();
  const [{ basis, message }, setOpening] = useState(opening);
  const attempts = useRef(0);
  const offerWithdrawal = useFestivalWithdrawal(basis.festivalId);

  const ownNow = (): OwnPlanList =>
    plansWithChanges(
      queryClient.getQueryData<OwnPlanList>(queryKeys.plans)!,
      useQueue.getState().changes,
      ownerId,
    );

  async function send(draft: FinishedDraft): Promise<void> {
    const own = ownNow();
    const current = draftIn(own, basis.planId);
    // After a first attempt, the difference may be that attempt itself, which only the server can tell.
    if (attempts.current === 0 && wordsOf(current) !== wordsOf(basis.seen))
      throw conflict(current ? 'stale_edit' : 'not_found', '');
    const change = changeOf({ ...basis, step: basis.step + attempts.current }, draft);
    const shortenings =
      draft.kind === 'chapter'
        ? []
        : shorteningsFor(own.plans, { ...spanOf(draft), id: basis.planId }, givingWay);
    const { refusal } = outlookOf(withShortenings(own, shortenings), change, ownerId);
    if (refusal) throw new Refusal(409, refusal);

    const { edits } = useQueue.getState();
    await submitEdit(change, changesOfShortenings(own, edits, shortenings, basis.chain, attempts.current++));
    if (opening.draftId) await discardDraft(opening.draftId);
    await offerWithdrawal(draft);
    if (useReachable.getState()) toast.done(t(`plans.editor.saved.${draft.kind}`));
    else toast.info(t(change.exclusions ? 'plans.editor.queuedHiding' : 'plans.editor.queued'));
  }

  /** Resolves to whether it was saved. */
  async function sendOrMend(draft: FinishedDraft): Promise<boolean> {
    try {
      await send(draft);
      return true;
    } catch (error) {
      if (!isFinal(error)) throw error;
      // The server may know of a plan that this device does not, such as the trip in the way.
      if (useReachable.getState())
        await queryClient.refetchQueries({ queryKey: queryKeys.plans, exact: true });
      if (error.body.field?.endsWith('Date')) {
        // The form shows it beside the dates, with its fix, which may be scrolled out of view.
        toast.error(t('plans.editor.checkDates'));
        return false;
      }
      if (!['stale_edit', 'not_found'].includes(error.body.code)) throw error;
      const merged = reopened(
        ownNow(),
        useQueue.getState().edits,
        { ...basis, synced: basis.seen },
        draft,
        error.body,
      );
      attempts.current = 0;
      setOpening(merged);
      show(merged.values);
      return false;
    }
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: sendOrMend });
  // Given to the call, so that it does not run if the form has been closed meanwhile.
  const save = (draft: FinishedDraft): void => mutate(draft, { onSuccess: (saved) => saved && leaveForm() });
  return {
    basis,
    save,
    busy: isPending,
    error: error ?? message,
    canRetry: !!error && !isFinal(error),
  };
}
