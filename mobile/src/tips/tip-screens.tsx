import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/form-page';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { type PlacedTip, TipForm } from './tip-form';
import { useOwnTips } from './use-tips';

export const NewTipScreen = (): ReactElement => <TipForm />;

export function EditTipScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnTips();
  const tip = query.data?.tips.find((own) => own.id === id);
  // Held once found, so that the form and what is typed in it outlast the tip's deletion elsewhere.
  const [editing, setEditing] = useState<PlacedTip>();
  if (tip && !editing) setEditing({ tip, place: query.data!.places[tip.placeId]! });
  if (editing) return <TipForm editing={editing} />;
  return (
    <FormPage title={t('tips.form.editTitle')}>
      <QueryView query={query}>{() => <Notice icon="slash" title={t('tips.form.gone')} />}</QueryView>
    </FormPage>
  );
}
