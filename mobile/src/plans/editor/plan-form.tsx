import { zodResolver } from '@hookform/resolvers/zod';
import { type Draft, draftSchema, type FinishedDraft } from '@timeline/core/plans/draft';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormPage } from '@/components/form-page';
import { DraftInsights } from './draft-insights';
import type { Opening } from './opening';
import { useSaving } from './use-saving';
import { WhereAndWhen } from './where-and-when';

export function PlanForm({ opening, own }: { opening: Opening; own: OwnPlanList | undefined }): ReactElement {
  const { t } = useTranslation();
  const form = useForm<Draft>({
    defaultValues: opening.values,
    resolver: zodResolver(draftSchema),
    mode: 'onTouched',
  });
  const { control, setValue, trigger } = form;
  // Not `isValid`, which would check the whole form at each keystroke.
  const { isDirty, errors, submitCount } = useFormState({ control });
  const [kind, place] = useWatch({ control, name: ['kind', 'place'] });
  const [givingWay, onGivingWay] = useState<string[]>([]);
  const { basis, save, busy, error, canRetry } = useSaving(opening, givingWay, (values) =>
    form.reset(values, { keepDefaultValues: true }),
  );

  return (
    <FormPage
      title={t(basis.seen ? 'plans.editor.editTitle' : 'plans.editor.newTitle')}
      dirty={isDirty}
      error={submitCount > 0 && Object.keys(errors).length > 0 ? t('plans.editor.checkForm') : error}
      footer={
        <Button
          label={canRetry ? t('common.retry') : t(`plans.editor.save.${kind}`)}
          busy={busy}
          onPress={() => void form.handleSubmit((draft) => save(draft as FinishedDraft))()}
        />
      }
    >
      <WhereAndWhen control={control} />
      <DraftInsights own={own} {...{ basis, control, setValue, trigger, givingWay, onGivingWay }} />
      {!place && (
        <Button
          kind="text"
          icon="calendar"
          label={t('plans.editor.calendar')}
          onPress={() => router.push('/calendar')}
        />
      )}
    </FormPage>
  );
}
