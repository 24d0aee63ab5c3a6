import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, type FieldProps } from './field';
import { MomentPicker } from './moment-picker';

export interface TimeInputProps extends FieldProps {
  /** HH:mm or empty. On the web it is whatever was typed, for `arrivalTimeSchema` to tidy. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeInput({ value, onChange, ...field }: TimeInputProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceInput
        {...field}
        value={value || undefined}
        placeholder={t('common.chooseTime')}
        onPress={() => setOpen(true)}
        onClear={() => onChange('')}
      />
      {open && (
        <MomentPicker
          title={field.label}
          mode="time"
          // A date with no clock change, so that every time of day exists.
          initial={new Date(`2001-01-10T${value || '12:00'}:00`)}
          onPick={(moment) => onChange(moment.toTimeString().slice(0, 5))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
