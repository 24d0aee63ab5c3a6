import type { Place } from '../places/schemas';
import type { Exclusions, PlanInput } from '../plans/schemas';

export interface SavePlan {
  kind: 'savePlan';
  planId: string;
  input: PlanInput;
  place: Place;
  /** Whom this edit newly hides the plan from. */
  exclusions?: Exclusions;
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

/** Anything that can wait for a connection. These are stored on devices: add to them, but do not reshape them. */
export type Change = PlanChange | Shield;

export const isPlanChange = (change: Change): change is PlanChange =>
  change.kind === 'savePlan' || change.kind === 'deletePlan';

export const isShield = (change: Change): change is Shield =>
  change.kind === 'hide' || change.kind === 'block';

/** What a change is about. A later change with the same subject has the last word. */
export function subjectOf(change: Change): string {
  switch (change.kind) {
    case 'savePlan':
    case 'deletePlan':
      return `plan ${change.planId}`;
    case 'hide':
    case 'block':
      return `${change.kind} ${change.personId}`;
  }
}
