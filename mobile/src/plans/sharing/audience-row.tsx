import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { AudiencePicker, type AudienceProps } from './audience-picker';
import { useSharingWords } from './use-sharing-words';

/** The "Who sees this" row of a card, which opens the picker in a sheet. */
export function AudienceRow(props: AudienceProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { audience, hidden } = useSharingWords(props.value);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow
        icon="eye"
        title={t('plans.sharing.title')}
        subtitle={hidden && t('plans.sharing.hiddenFrom', { names: hidden })}
        value={audience}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={t('plans.sharing.title')}>
        <AudiencePicker {...props} />
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </>
  );
}
