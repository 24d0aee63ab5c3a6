import { z } from 'zod';
import { daySchema, daysBetween } from '../days';
import { LIMITS } from '../limits';
import { personSchema } from '../people/schemas';
import { placeIdSchema, placeSchema } from '../places/schemas';
import { audienceFields } from '../plans/schemas';
import { spanSchema } from '../spans';
import { idSchema, lineOfText } from '../text';

const LENGTH_HINT = `A group trip lasts from 1 to ${LIMITS.proposalLengthDays} days.`;
const INVITEE_HINT = 'Choose at least one friend.';

export const proposalInputSchema = z
  .object({
    title: lineOfText('A title', LIMITS.proposalTitle),
    placeId: placeIdSchema.nullish(),
    windowStart: daySchema,
    windowEnd: daySchema,
    lengthDays: z.int({ error: LENGTH_HINT }).min(1, LENGTH_HINT).max(LIMITS.proposalLengthDays, LENGTH_HINT),
    inviteeIds: z
      .array(idSchema, { error: INVITEE_HINT })
      .min(1, INVITEE_HINT)
      .max(LIMITS.invitees, `You can invite ${LIMITS.invitees} friends to one trip.`),
  })
  .superRefine(({ windowStart, windowEnd, lengthDays }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const days = daysBetween(windowStart, windowEnd) + 1;
    if (days < 1) refuse('windowEnd', 'The latest day must be on or after the earliest day.');
    else if (days > LIMITS.proposalWindowDays)
      refuse(
        'windowEnd',
        `Choose from at most ${LIMITS.proposalWindowDays} days. These dates cover ${days}.`,
      );
    else if (lengthDays > days)
      refuse(
        'lengthDays',
        `A ${lengthDays}-day trip does not fit between these dates. Shorten it or widen them.`,
      );
  });
export type ProposalInput = z.infer<typeof proposalInputSchema>;

export const unavailabilitySchema = z.object({
  dates: z
    .array(daySchema, { error: 'List the days you cannot do.' })
    .overwrite((days) => [...new Set(days)].sort())
    .max(LIMITS.proposalWindowDays, `You can mark at most ${LIMITS.proposalWindowDays} days.`),
});

export const confirmationSchema = z.object({ startDate: daySchema, placeId: placeIdSchema.nullish() });
export type Confirmation = z.infer<typeof confirmationSchema>;

/** With a `planId` from the client, sending it twice is harmless. */
export const acceptanceSchema = z.object({ ...audienceFields, planId: idSchema.nullish() });
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const proposalStatusSchema = z.enum(['open', 'confirmed', 'cancelled']);
export type ProposalStatus = z.infer<typeof proposalStatusSchema>;

export const proposalSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  proposerId: z.string(),
  place: placeSchema.nullable(),
  windowStart: z.string(),
  windowEnd: z.string(),
  lengthDays: z.number(),
  status: proposalStatusSchema,
  confirmed: spanSchema.nullable(),
  /** The viewer's own part in it. */
  mine: z.object({
    /** Null until they answer. */
    unavailable: z.array(z.string()).nullable(),
    planId: z.string().nullable(),
    declined: z.boolean(),
  }),
});
export type ProposalSummary = z.infer<typeof proposalSummarySchema>;

export const proposalListSchema = z.object({ proposals: z.array(proposalSummarySchema) });
export type ProposalList = z.infer<typeof proposalListSchema>;

export const tripWindowSchema = spanSchema.extend({ freeCount: z.number() });
export type TripWindow = z.infer<typeof tripWindowSchema>;

export const proposalSchema = proposalSummarySchema.extend({
  /** The viewer and those of their own friends who take part. */
  people: z.array(
    z.object({
      user: personSchema,
      unavailable: z.array(z.string()).nullable(),
      /** True only when the viewer can see the plan that accepting made. */
      accepted: z.boolean(),
    }),
  ),
  /** Both count everyone, named or not. */
  peopleCount: z.number(),
  unansweredCount: z.number(),
  windows: z.array(tripWindowSchema),
});
export type Proposal = z.infer<typeof proposalSchema>;
