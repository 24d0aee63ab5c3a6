import type { Place } from '@timeline/core/places/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, type FieldProps } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { rememberPlace } from './known-places';
import { PlaceSearch } from './place-search';

interface Props extends FieldProps {
  value: Place | null | undefined;
  onChange: (place: Place) => void;
  /** Makes the city optional. */
  onClear?: () => void;
}

export function PlaceInput({ value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceInput
        {...field}
        icon="map-pin"
        value={value?.name}
        detail={value?.country}
        placeholder={t('places.choose')}
        onPress={() => setOpen(true)}
      />
      <PlacePicker open={open} onClose={() => setOpen(false)} onPick={onChange} />
    </>
  );
}

interface PickerProps {
  open: boolean;
  title?: string;
  onClose: () => void;
  onPick: (place: Place) => void;
}

export function PlacePicker({ open, title, onClose, onPick }: PickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={title ?? t('places.choose')} scroll={false}>
      <PlaceSearch
        onPick={({ matched, ...place }) => {
          void rememberPlace(place);
          onClose();
          onPick(place);
        }}
      />
    </Sheet>
  );
}
