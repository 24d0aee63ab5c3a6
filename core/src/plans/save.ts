import { badInput, conflict } from '../refusal';
import { type ChapterContext, checkAChapterRemains, withChapterPlaced } from './chapter-placing';
import { isChapter, withChaptersTiled } from './chapters';
import type { Exclusions, Plan, PlanInput } from './schemas';
import { checkTrip } from './trip-checks';

export interface SaveContext extends ChapterContext {
  id: string;
  ownerId: string;
  /** Of the plan's city. */
  countryCode: string;
  now: string;
}

type Content = Omit<
  Plan,
  'id' | 'ownerId' | 'countryCode' | 'source' | 'returnsFromId' | 'version' | 'updatedAt'
>;

const distinct = (ids: readonly string[] | null | undefined): string[] => [...new Set(ids)];

const contentOf = (input: PlanInput): Content => ({
  kind: input.kind,
  placeId: input.placeId,
  startDate: input.startDate,
  endDate: input.endDate ?? null,
  audience: input.audience,
  selectedIds: distinct(input.selectedIds),
  groupIds: distinct(input.groupIds),
  hiddenFrom: distinct(input.hiddenFrom),
  shownTo: distinct(input.shownTo),
  note: input.note || null,
  arrivalTime: input.arrivalTime || null,
  flightNumber: input.flightNumber || null,
  festivalId: (input.kind === 'festival' && input.festivalId) || null,
});

function changesNothing(stored: Plan, input: PlanInput): boolean {
  const endDate = input.endDate ?? (isChapter(input) ? stored.endDate : null);
  return JSON.stringify(contentOf(stored)) === JSON.stringify(contentOf({ ...input, endDate }));
}

/**
 * The owner's plans after a save, or a Refusal. Untouched plans keep their identity, so callers can tell what changed.
 * The server stores the result; the app lays it over synced data while the edit waits.
 */
export function withPlanSaved(plans: readonly Plan[], input: PlanInput, context: SaveContext): Plan[] {
  const stored = plans.find((plan) => plan.id === context.id);
  if (stored && changesNothing(stored, input)) return [...plans];
  if (stored && input.baseVersion != null && input.baseVersion !== stored.version)
    throw conflict(
      'stale_edit',
      'This plan was changed somewhere else. Check it, then make your change again.',
    );
  if (input.endDate && input.endDate < input.startDate)
    throw badInput('end_before_start', 'The last day must be on or after the first day.', 'endDate');

  const plan: Plan = {
    id: context.id,
    ownerId: context.ownerId,
    countryCode: context.countryCode,
    ...contentOf(input),
    source: input.source ?? stored?.source ?? 'manual',
    // A return chapter given another city is one that the user entered.
    returnsFromId: stored?.placeId === input.placeId && isChapter(input) ? stored.returnsFromId : null,
    version: (stored?.version ?? 0) + 1,
    updatedAt: context.now,
  };
  if (isChapter(plan)) return withChaptersTiled(withChapterPlaced(plans, plan, context));
  const rest = withPlanDeleted(plans, plan.id);
  checkTrip(rest, plan, context.cityName);
  return withChaptersTiled([...rest, plan]);
}

export function withPlanDeleted(plans: readonly Plan[], id: string): Plan[] {
  const rest = plans.filter((plan) => plan.id !== id);
  checkAChapterRemains(plans, rest);
  return withChaptersTiled(rest);
}

/** Hides a plan from more people and changes nothing else, so it is safe whatever version the user last saw. */
export function withExclusions(plan: Plan, exclusions: Exclusions, now: string): Plan {
  const hiddenFrom = distinct([...plan.hiddenFrom, ...(exclusions.hiddenFrom ?? [])]);
  const withdrawn = new Set(exclusions.noLongerShownTo);
  const shownTo = plan.shownTo.filter((id) => !withdrawn.has(id));
  if (hiddenFrom.length === plan.hiddenFrom.length && shownTo.length === plan.shownTo.length) return plan;
  return { ...plan, hiddenFrom, shownTo, version: plan.version + 1, updatedAt: now };
}
