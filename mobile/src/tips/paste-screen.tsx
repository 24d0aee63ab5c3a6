import { useMutation } from '@tanstack/react-query';
import type { TipChange } from '@timeline/core/offline/changes';
import { badInput } from '@timeline/core/refusal';
import { readPastedList } from '@timeline/core/tips/pasted-list';
import { checkDraft, type TipDraft, draftsFrom, inputsFrom } from '@timeline/core/tips/pasted-drafts';
import { checkRoomForTips, placeTip } from '@timeline/core/tips/save';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/api/errors';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { FormPage } from '@/components/form-page';
import { Input } from '@/components/input';
import { leaveForm } from '@/navigation/leave-form';
import { queueEdit } from '@/offline/edits';
import { PlaceInput } from '@/places/place-input';
import { newId } from '@/utils/new-id';
import { DraftRow } from './draft-row';
import { HiddenTripNote } from './hidden-trip-note';
import { confirmEdit } from './tip-edits';
import { useFormCity } from './use-city';
import { useCityTips, useOwnTips } from './use-tips';

const NONE: never[] = [];

export function PasteScreen(): ReactElement {
  const { t } = useTranslation();
  const [place, pickPlace] = useFormCity();
  const venues = useCityTips(place?.id).data?.venues ?? NONE;
  const own = useOwnTips().data?.tips ?? NONE;
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<{ city?: string; list?: string }>({});
  const [drafts, setDrafts] = useState<TipDraft[]>();
  const [corrected, setCorrected] = useState(false);
  const ownThere = own.filter((tip) => tip.placeId === place?.id);
  const ticked = drafts?.filter((draft) => draft.ticked) ?? NONE;

  function review(): void {
    if (!place) return setProblem({ city: t('tips.paste.noCity') });
    try {
      const places = readPastedList(text);
      if (places.length === 0) return setProblem({ list: t('tips.paste.empty') });
      setProblem({});
      setDrafts(draftsFrom(places, venues, ownThere));
    } catch (error) {
      setProblem({ list: errorMessage(error) });
    }
  }

  function change(index: number, fields: Partial<TipDraft>): void {
    setCorrected(true);
    setDrafts((before) => before?.map((draft, at) => (at === index ? { ...draft, ...fields } : draft)));
  }

  async function backToText(): Promise<void> {
    const question = {
      title: t('tips.paste.backTitle'),
      message: t('tips.paste.backMessage'),
      action: t('tips.paste.back'),
    };
    if (corrected && !(await confirm(question))) return;
    setDrafts(undefined);
    setCorrected(false);
    save.reset();
  }

  const save = useMutation({
    async mutationFn(): Promise<number> {
      const faulty = ticked.find((draft) => checkDraft(draft));
      if (faulty)
        throw badInput('invalid_input', t('tips.paste.fix', { name: faulty.venueName.slice(0, 40) }));
      const placed = inputsFrom(ticked, place!.id, ownThere).map((input) => ({
        input,
        ...placeTip(ownThere, '', newId(), input),
      }));
      checkRoomForTips(own.length, placed.filter(({ isNew }) => isNew).length);
      await queueEdit(
        ...placed.map(({ tip, input }): TipChange => ({
          kind: 'saveTip',
          tipId: tip.id,
          input,
          place: place!,
        })),
      );
      return placed.length;
    },
    onSuccess(count) {
      confirmEdit(t('tips.paste.saved', { count }));
      leaveForm();
    },
  });

  if (!drafts || !place)
    return (
      <FormPage
        title={t('tips.paste.title')}
        dirty={text !== ''}
        footer={<Button label={t('tips.paste.review')} onPress={review} />}
      >
        <PlaceInput
          label={t('tips.form.city')}
          value={place}
          onChange={pickPlace}
          error={place ? undefined : problem.city}
        />
        <Input
          multiline
          numberOfLines={10}
          label={t('tips.paste.label')}
          hint={t('tips.paste.hint')}
          placeholder={t('tips.paste.example')}
          error={problem.list}
          value={text}
          onChangeText={setText}
        />
      </FormPage>
    );
  return (
    <FormPage
      dirty
      title={t('tips.paste.reviewTitle')}
      actions={<Button small kind="text" label={t('tips.paste.back')} onPress={() => void backToText()} />}
      error={save.error}
      footer={
        <Button
          label={t('tips.paste.save', { count: ticked.length })}
          disabled={ticked.length === 0}
          busy={save.isPending}
          onPress={() => save.mutate()}
        />
      }
    >
      <AppText size="secondary" tone="secondary">
        {t('tips.paste.summary', { city: place.name })}
      </AppText>
      <HiddenTripNote place={place} />
      <Card rows>
        {drafts.map((draft, index) => (
          <DraftRow
            key={index}
            index={index}
            draft={draft}
            venues={venues}
            own={ownThere}
            onChange={change}
          />
        ))}
      </Card>
    </FormPage>
  );
}
