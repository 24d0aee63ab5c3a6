import { z } from 'zod';
import { daySchema } from '../days';
import { LIMITS } from '../limits';
import type { Place } from '../places/schemas';
import { isChapter, returnChapterOf } from './chapters';
import { audienceFields, type Plan, type PlanInput, planInputSchema, type PlanKind } from './schemas';
import { type Sharing, sharingOf, union, without } from './sharing';

/** A plan as the editor holds it, perhaps unfinished. */
export interface Draft {
  kind: PlanKind;
  place: Place | null;
  startDate: string | null;
  endDate: string | null;
  sharing: Sharing;
  note: string;
  arrivalTime: string;
  flightNumber: string;
}

export type FinishedDraft = Draft & { place: Place; startDate: string };

const { shape } = planInputSchema;
const sharingSchema = z.object(audienceFields);

/** The fields of `planInputSchema`, as a form has them. */
export const draftSchema: z.ZodType<Draft, Draft> = z
  .object({
    kind: shape.kind,
    place: z.custom<Place | null>().refine((place) => !!place, 'Choose a city.'),
    startDate: daySchema.nullable().refine((day) => !!day, 'Choose the first day.'),
    endDate: daySchema.nullable(),
    sharing: z
      .custom<Sharing>()
      .refine(
        (sharing) => sharingSchema.safeParse(sharing).success,
        `A plan can name ${LIMITS.peoplePerList} people and ${LIMITS.groupsPerPlan} groups.`,
      ),
    note: shape.note.unwrap().unwrap(),
    arrivalTime: shape.arrivalTime.unwrap().unwrap(),
    flightNumber: shape.flightNumber.unwrap().unwrap(),
  })
  .refine(({ kind, endDate }) => kind === 'chapter' || !!endDate, {
    path: ['endDate'],
    error: 'Choose the last day.',
  });

export const draftOfInput = (input: Omit<PlanInput, 'placeId'>, place: Place): FinishedDraft => ({
  kind: input.kind,
  place,
  startDate: input.startDate,
  endDate: input.endDate ?? null,
  sharing: sharingOf(input),
  note: input.note ?? '',
  arrivalTime: input.arrivalTime ?? '',
  flightNumber: input.flightNumber ?? '',
});

/** A chapter's end date is the user's own only where a return chapter follows; otherwise the next chapter set it. */
export const draftOfPlan = (plans: readonly Plan[], plan: Plan, place: Place): FinishedDraft =>
  draftOfInput(
    { ...plan, endDate: isChapter(plan) && !returnChapterOf(plans, plan) ? null : plan.endDate },
    place,
  );

export const inputOfDraft = ({ place, sharing, ...fields }: FinishedDraft): PlanInput => ({
  ...fields,
  ...sharing,
  placeId: place.id,
  // Lists left over from trying "chosen friends" would otherwise wake up at a later edit.
  ...(sharing.audience !== 'selected' && { selectedIds: [], groupIds: [] }),
});

/** The user's changes to `base`, made again on a version saved elsewhere. What they did not touch follows that version. */
export function rebased(base: FinishedDraft, mine: FinishedDraft, theirs: FinishedDraft): FinishedDraft {
  const field = <K extends keyof FinishedDraft>(key: K): FinishedDraft[K] =>
    mine[key] === base[key] ? theirs[key] : mine[key];
  const list = (key: Exclude<keyof Sharing, 'audience'>): string[] => {
    const [was, is] = [base.sharing[key], mine.sharing[key]];
    return without(union(theirs.sharing[key], without(is, was)), without(was, is));
  };
  return {
    kind: field('kind'),
    place: mine.place.id === base.place.id ? theirs.place : mine.place,
    startDate: field('startDate'),
    endDate: field('endDate'),
    note: field('note'),
    arrivalTime: field('arrivalTime'),
    flightNumber: field('flightNumber'),
    sharing: {
      audience: (mine.sharing.audience === base.sharing.audience ? theirs : mine).sharing.audience,
      selectedIds: list('selectedIds'),
      groupIds: list('groupIds'),
      hiddenFrom: list('hiddenFrom'),
      shownTo: list('shownTo'),
    },
  };
}
