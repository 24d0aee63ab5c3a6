import { daySchema } from '@timeline/core/days';
import { type Basis, basisOf } from '@timeline/core/offline/plan-basis';
import type { Queue } from '@timeline/core/offline/queue';
import type { Place } from '@timeline/core/places/schemas';
import { type Draft, draftOfInput, type FinishedDraft, rebased } from '@timeline/core/plans/draft';
import { type OwnPlanList, planInputSchema, planKindSchema } from '@timeline/core/plans/schemas';
import { FOR_ALL_FRIENDS } from '@timeline/core/plans/sharing';
import type { RefusalBody } from '@timeline/core/refusal';
import { idSchema } from '@timeline/core/text';
import { i18n } from '@/i18n/i18n';
import { newId } from '@/utils/new-id';

export type EditorParams = Partial<
  Record<'id' | 'draft' | 'kind' | 'placeId' | 'startDate' | 'endDate' | 'festivalId' | 'source', string>
>;

/** What the editor starts from. */
export interface Opening {
  basis: Basis;
  values: Draft;
  /** Why an earlier save did not go through. */
  message?: string;
  /** The refused edit that this one mends. */
  draftId?: string;
}

/** The user's version of a plan, set on top of whatever has happened to it elsewhere. */
export function reopened(
  own: OwnPlanList,
  queue: Queue,
  earlier: Pick<Basis, 'planId' | 'synced' | 'source' | 'festivalId'>,
  mine: FinishedDraft,
  refusal: RefusalBody,
): Opening {
  const gone = refusal.code === 'not_found';
  const { source, festivalId, synced } = earlier;
  const basis = { ...basisOf(own, queue, gone ? newId() : earlier.planId, newId), source, festivalId };
  const base = synced ?? { ...mine, sharing: FOR_ALL_FRIENDS };
  const stale = refusal.code === 'stale_edit';
  return {
    basis,
    values: basis.seen ? rebased(base, mine, basis.seen) : mine,
    message: gone || stale ? i18n.t(gone ? 'plans.editor.gone' : 'plans.editor.stale') : undefined,
  };
}

const { shape } = planInputSchema;

/** A link's parameters only fill the form in, so one that makes no sense is left out. */
export function openingOf(
  own: OwnPlanList,
  queue: Queue,
  params: EditorParams,
  place: Place | null,
): Opening {
  const { change, refusal } = queue.find(({ id }) => id === params.draft) ?? {};
  if (change?.kind === 'savePlan' && refusal) {
    const mine = draftOfInput(change.input, change.place);
    return { ...reopened(own, queue, { ...change.input, ...change }, mine, refusal), draftId: params.draft };
  }

  const basis = basisOf(own, queue, idSchema.safeParse(params.id).data ?? newId(), newId);
  if (basis.seen) return { basis, values: basis.seen };
  const festivalId = shape.festivalId.safeParse(params.festivalId).data;
  return {
    basis: { ...basis, festivalId, source: shape.source.safeParse(params.source).data },
    values: {
      kind: planKindSchema.safeParse(params.kind).data ?? (festivalId ? 'festival' : 'trip'),
      place,
      startDate: daySchema.safeParse(params.startDate).data ?? null,
      endDate: daySchema.safeParse(params.endDate).data ?? null,
      sharing: FOR_ALL_FRIENDS,
      note: '',
      arrivalTime: '',
      flightNumber: '',
    },
  };
}
