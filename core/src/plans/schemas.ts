import { z } from 'zod';
import { daySchema } from '../days';
import { festivalIdSchema } from '../festivals/schemas';
import { LIMITS } from '../limits';
import { placeIdSchema, placeSchema, placesByIdSchema } from '../places/schemas';
import { spanSchema } from '../spans';
import { freeText, idSchema } from '../text';
import { arrivalTimeSchema, flightNumberSchema } from './arrival';

export const planKindSchema = z.enum(['trip', 'chapter', 'festival'], {
  error: 'Choose trip, chapter or festival.',
});
export type PlanKind = z.infer<typeof planKindSchema>;

export const audienceSchema = z.enum(['all', 'selected', 'crossing'], {
  error: 'Choose who sees this: all, selected or crossing.',
});
export type Audience = z.infer<typeof audienceSchema>;

export const planSourceSchema = z.enum(['manual', 'calendar', 'groupTrip']);
export type PlanSource = z.infer<typeof planSourceSchema>;

const idList = (max: number): z.ZodOptional<z.ZodNullable<z.ZodArray<typeof idSchema>>> =>
  z.array(idSchema).max(max, `A list can name at most ${max}.`).nullish();

export const audienceFields = {
  audience: audienceSchema,
  selectedIds: idList(LIMITS.peoplePerList),
  groupIds: idList(LIMITS.groupsPerPlan),
  hiddenFrom: idList(LIMITS.peoplePerList),
  shownTo: idList(LIMITS.peoplePerList),
};

/** The body of `PUT /plans/:id`. */
export const planInputSchema = z.object({
  kind: planKindSchema,
  placeId: placeIdSchema,
  startDate: daySchema,
  endDate: daySchema.nullish(),
  ...audienceFields,
  note: freeText('A note', LIMITS.planNote).nullish(),
  arrivalTime: arrivalTimeSchema.nullish(),
  flightNumber: flightNumberSchema.nullish(),
  festivalId: festivalIdSchema.nullish(),
  source: planSourceSchema.nullish(),
  /** The version that was edited; 0 for a new plan. */
  baseVersion: z.int32().min(0).nullish(),
  /** Numbers one device's successive edits, so that its own unacknowledged write does not make the next stale. */
  edit: z.object({ chain: idSchema, step: z.int32().min(0) }).nullish(),
  /** The id to give a return chapter, should this save make one. */
  returnPlanId: idSchema.nullish(),
});
export type PlanInput = z.infer<typeof planInputSchema>;

/** The body of `POST /plans/:id/exclusions`: it can only ever hide more. */
export const exclusionsSchema = z.object({
  hiddenFrom: idList(LIMITS.peoplePerList),
  noLongerShownTo: idList(LIMITS.peoplePerList),
});
export type Exclusions = z.infer<typeof exclusionsSchema>;

const planBasics = {
  id: z.string(),
  ownerId: z.string(),
  kind: planKindSchema,
  placeId: z.string(),
  countryCode: z.string(),
  startDate: z.string(),
  /** Null for a chapter with none after it. */
  endDate: z.string().nullable(),
};

/** A plan as its owner has it. */
export const planSchema = z.object({
  ...planBasics,
  audience: audienceSchema,
  selectedIds: z.array(z.string()),
  groupIds: z.array(z.string()),
  hiddenFrom: z.array(z.string()),
  shownTo: z.array(z.string()),
  note: z.string().nullable(),
  arrivalTime: z.string().nullable(),
  flightNumber: z.string().nullable(),
  festivalId: z.string().nullable(),
  source: planSourceSchema,
  /** On a return chapter, the chapter whose end date made it. */
  returnsFromId: z.string().nullable(),
  version: z.number(),
  updatedAt: z.string(),
});
export type Plan = z.infer<typeof planSchema>;

export const ownPlanListSchema = z.object({ plans: z.array(planSchema), places: placesByIdSchema });
export type OwnPlanList = z.infer<typeof ownPlanListSchema>;

export const ownPlanSchema = planSchema.extend({ place: placeSchema });

/** Someone else's plan, cut to what the viewer may see. */
export const seenPlanSchema = z.object({
  ...planBasics,
  place: placeSchema,
  spans: z.array(spanSchema),
  note: z.string().nullable(),
  arrivalTime: z.string().nullable(),
  flightNumber: z.string().nullable(),
});
export type SeenPlan = z.infer<typeof seenPlanSchema>;
