import { LIMITS } from '@timeline/core/limits';
import { type CityTips, type Tip, type TipCategory, tipInputSchema } from '@timeline/core/tips/schemas';
import { type ReactElement, useDeferredValue } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Aside } from '@/components/aside';
import { FormInput } from '@/components/form-input';
import { AgreementNote } from './agreement';
import { CategoryChips } from './category-chips';
import { NameSuggestions } from './name-suggestions';
import type { TipMatch } from './use-tip-match';

export const tipFieldsSchema = tipInputSchema.omit({ category: true });
export type TipFields = z.infer<typeof tipFieldsSchema>;

interface Props {
  control: Control<TipFields>;
  edited: Tip | undefined;
  city: CityTips | undefined;
  match: (name: string) => TipMatch;
  /** From the moment of saving, the tip would match itself. */
  saving: boolean;
  chosen: TipCategory | undefined;
  onChoose: (category: TipCategory) => void;
  onName: (name: string) => void;
}

/** The part of the tip form that follows from the name. It catches up after each keystroke is shown. */
export function TipDetails(props: Props): ReactElement {
  const name = useDeferredValue(useWatch({ control: props.control, name: 'venueName' }));
  return <DetailsOfName {...props} name={name} />;
}

function DetailsOfName({
  name,
  control,
  edited,
  city,
  match,
  saving,
  chosen,
  onChoose,
  onName,
}: Props & { name: string }): ReactElement {
  const { t } = useTranslation();
  const { venue, earlier, category } = match(name);
  return (
    <>
      {venue && venue.friendCount > 0 ? (
        <AgreementNote venue={venue} />
      ) : (
        city && name !== edited?.venueName && <NameSuggestions city={city} typed={name} onPick={onName} />
      )}
      {earlier && !saving && (
        <Aside icon="edit-2" text={t(edited ? 'tips.form.replaces' : 'tips.form.again')} />
      )}
      <CategoryChips value={chosen ?? category} onChange={onChoose} />
      <FormInput
        control={control}
        name="note"
        label={t('tips.form.note')}
        placeholder={earlier?.note ?? t('tips.form.notePlaceholder')}
        limit={LIMITS.tipNote}
        multiline
      />
    </>
  );
}
