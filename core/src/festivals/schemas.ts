import { z } from 'zod';
import { personSchema } from '../people/schemas';
import { placeSchema } from '../places/schemas';

export const festivalIdSchema = z
  .string({ error: 'That is not a festival id.' })
  .regex(/^[\w-]{1,100}$/, 'A festival id has up to 100 letters, digits, hyphens and underscores.');

export const festivalMarkSchema = z.enum(['going', 'hidden'], { error: 'Choose going or hidden.' });
export type FestivalMark = z.infer<typeof festivalMarkSchema>;

export const festivalSchema = z.object({
  id: z.string(),
  name: z.string(),
  place: placeSchema,
  startDate: z.string(),
  endDate: z.string(),
  /** Worked out from a calendar rule, not announced by the organisers. */
  usualDates: z.boolean(),
  mark: festivalMarkSchema.nullable(),
  /** Those who might go. */
  friends: z.array(personSchema),
});
export type Festival = z.infer<typeof festivalSchema>;

export const festivalListSchema = z.object({ festivals: z.array(festivalSchema) });
export type FestivalList = z.infer<typeof festivalListSchema>;
