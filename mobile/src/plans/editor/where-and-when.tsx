import { addDays, daysBetween } from '@timeline/core/days';
import type { Draft } from '@timeline/core/plans/draft';
import { planKindSchema } from '@timeline/core/plans/schemas';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DayInput } from '@/components/day-input';
import { Segmented } from '@/components/segmented';
import { PlaceInput } from '@/places/place-input';
import { Aside } from '@/components/aside';
import { InputPair } from '@/components/input-pair';

export function WhereAndWhen({ control }: { control: Control<Draft> }): ReactElement {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind', rules: { deps: ['endDate'] } }).field;
  const place = useController({ control, name: 'place' });
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const [startDate, endDate] = [start.field.value, end.field.value];
  const chapter = kind.value === 'chapter';

  function moveStart(day: string): void {
    start.field.onChange(day);
    // A plan moved past its own end keeps its length.
    if (startDate && endDate && day > endDate)
      end.field.onChange(addDays(day, daysBetween(startDate, endDate)));
  }

  return (
    <>
      <Segmented
        label={t('plans.editor.kind')}
        options={planKindSchema.options.map((value) => ({ value, label: t(`plans.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {chapter && !(startDate && place.field.value) && (
        <Aside icon="home" text={t('plans.editor.chapterHint')} />
      )}
      <PlaceInput
        label={t('plans.editor.city')}
        value={place.field.value}
        onChange={place.field.onChange}
        error={place.fieldState.error?.message}
      />
      <InputPair>
        <DayInput
          label={t('plans.editor.firstDay')}
          value={startDate}
          onChange={moveStart}
          error={start.fieldState.error?.message}
        />
        <DayInput
          label={t('plans.editor.lastDay')}
          value={endDate}
          min={startDate ?? undefined}
          placeholder={chapter ? t('plans.editor.noEnd') : undefined}
          onChange={end.field.onChange}
          onClear={chapter ? () => end.field.onChange(null) : undefined}
          error={chapter ? undefined : end.fieldState.error?.message}
        />
      </InputPair>
    </>
  );
}
