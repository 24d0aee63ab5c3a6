import type { Place } from '../places/schemas';
import type { FinishedDraft } from '../plans/draft';
import type { Exclusions, PlanInput } from '../plans/schemas';
import type { ShortlistInput, TipInput } from '../tips/schemas';
import { venueKey } from '../tips/venue-key';

export interface SavePlan {
  kind: 'savePlan';
  planId: string;
  input: PlanInput;
  place: Place;
  /** Whom this edit newly hides the plan from. */
  exclusions?: Exclusions;
  /** The plan as last synced, from which a stale edit's own changes can be told. */
  synced?: FinishedDraft;
}

export interface DeletePlan {
  kind: 'deletePlan';
  planId: string;
  place: Place;
}

export type PlanChange = SavePlan | DeletePlan;

/** The hide switch or a block, set or lifted. */
export interface Shield {
  kind: 'hide' | 'block';
  personId: string;
  name: string;
  on: boolean;
}

/** A save that `merges` renames a tip to a venue that another of the user's tips has. */
export type TipChange = { tipId: string; place: Place } & (
  { kind: 'saveTip'; input: TipInput; merges?: boolean } | { kind: 'deleteTip'; venueName: string }
);

export interface ShortlistChange {
  kind: 'shortlist';
  input: ShortlistInput;
}

/** Anything that can wait for a connection. These are stored on devices: add to them, but do not reshape them. */
export type Change = PlanChange | Shield | TipChange | ShortlistChange;

export const isPlanChange = (change: Change): change is PlanChange =>
  change.kind === 'savePlan' || change.kind === 'deletePlan';

export const isShield = (change: Change): change is Shield =>
  change.kind === 'hide' || change.kind === 'block';

export const isTipChange = (change: Change): change is TipChange =>
  change.kind === 'saveTip' || change.kind === 'deleteTip';

/** What a change is about. A later change with the same subject has the last word. */
export function subjectOf(change: Change): string {
  switch (change.kind) {
    case 'savePlan':
    case 'deletePlan':
      return `plan ${change.planId}`;
    case 'hide':
    case 'block':
      return `${change.kind} ${change.personId}`;
    case 'saveTip':
    case 'deleteTip':
      return `tip ${change.tipId}`;
    case 'shortlist':
      return `shortlist ${change.input.placeId} ${venueKey(change.input.venueName)}`;
  }
}
