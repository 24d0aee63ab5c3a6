import { z } from 'zod';
import { daySchema, daysBetween } from '../days';
import { LIMITS } from '../limits';
import { personSchema } from '../people/schemas';
import { placesByIdSchema } from '../places/schemas';
import { planKindSchema } from '../plans/schemas';
import { spanSchema } from '../spans';

export const timelineRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: '“to” must be on or after “from”.' })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.timelineDays, {
    path: ['to'],
    error: 'Ask for at most three years at a time.',
  });

export const segmentSchema = z.object({
  planId: z.string(),
  kind: planKindSchema,
  placeId: z.string(),
  state: z.enum(['home', 'away']),
  startDate: z.string(),
  endDate: z.string(),
});
export type Segment = z.infer<typeof segmentSchema>;

export const crossingLevelSchema = z.enum(['city', 'country']);
export type CrossingLevel = z.infer<typeof crossingLevelSchema>;

export const crossingSchema = z.object({
  id: z.string(),
  friendId: z.string(),
  level: crossingLevelSchema,
  bothHome: z.boolean(),
  myPlanId: z.string(),
  friendPlanId: z.string(),
  spans: z.array(spanSchema),
});
export type Crossing = z.infer<typeof crossingSchema>;

export const rowSchema = z.object({ user: personSchema, segments: z.array(segmentSchema) });
export type Row = z.infer<typeof rowSchema>;

export const timelineSchema = z.object({
  rows: z.array(rowSchema),
  crossings: z.array(crossingSchema),
  places: placesByIdSchema,
});
export type Timeline = z.infer<typeof timelineSchema>;
