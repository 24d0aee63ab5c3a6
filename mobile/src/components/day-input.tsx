import { dayInWords } from '@timeline/core/day-words';
import { type Day, dayOnDevice, noonOn } from '@timeline/core/days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/utils/use-today';
import { ChoiceInput, type FieldProps } from './field';
import { MomentPicker } from './moment-picker';

export interface DayInputProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day) => void;
  /** Makes the day optional. */
  onClear?: () => void;
  min?: Day;
  placeholder?: string;
}

export function DayInput({ value, onChange, min, placeholder, ...field }: DayInputProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceInput
        {...field}
        value={value ? dayInWords(value, today) : undefined}
        placeholder={placeholder ?? t('common.chooseDay')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MomentPicker
          title={field.label}
          mode="date"
          initial={noonOn(value ?? min ?? today)}
          minimumDate={min ? noonOn(min) : undefined}
          onPick={(moment) => onChange(dayOnDevice(moment))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
