import { useQuery } from '@tanstack/react-query';
import type { Place } from '@timeline/core/places/schemas';
import { useLocalSearchParams, useSegments } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { FormPage } from '@/components/form-page';
import { Notice } from '@/components/notice';
import { QueryView, Spinner } from '@/components/query-view';
import { useQueue } from '@/offline/queue-store';
import { recentPlaces, timelinePlaces } from '@/places/known-places';
import { useOwnPlans } from '../use-own-plans';
import { type EditorParams, type Opening, openingOf } from './opening';
import { PlanForm } from './plan-form';

/** A city that the device already knows needs no request, so that links into the editor work offline. */
async function findPlace(id: string): Promise<Place> {
  const known = [...timelinePlaces(), ...(await recentPlaces())].find((place) => place.id === id);
  return known ?? answer(api.GET('/places/{id}', { params: { path: { id } } }));
}

/** Both `/plans/new` and `/plans/[id]/edit`. */
export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const [editing] = useState((useSegments() as string[]).includes('edit'));
  const own = useOwnPlans();
  const queue = useQueue(({ edits }) => edits);
  const placeId = params.placeId ?? '';
  const place = useQuery({
    queryKey: queryKeys.place(placeId),
    queryFn: () => findPlace(placeId),
    enabled: !!placeId,
    staleTime: Infinity,
    retry: false,
  });

  // Fixed once: data that arrives later must not change what is being typed.
  const [opening, setOpening] = useState<Opening>();
  if (opening) return <PlanForm opening={opening} own={own.data} />;
  const missing = editing && !own.data?.plans.some(({ id }) => id === params.id);
  if (own.data && !missing && !place.isLoading)
    setOpening(openingOf(own.data, queue, params, place.data ?? null));

  return (
    <FormPage title={t(editing ? 'plans.editor.editTitle' : 'plans.editor.newTitle')}>
      <QueryView query={own}>
        {() =>
          missing ? (
            <Notice icon="slash" title={t('plans.unavailable')} message={t('plans.unavailableHint')} />
          ) : (
            <Spinner />
          )
        }
      </QueryView>
    </FormPage>
  );
}
