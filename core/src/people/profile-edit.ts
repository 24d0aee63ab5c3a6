import { z } from 'zod';
import { COLOUR_PAIRS } from './colour-pairs';
import { alertSwitchesSchema, birthdayFields, checkBirthday, displayNameSchema } from './schemas';

/** Whatever is left out stays as it is. A birthday's day and month change together; null clears them. */
export const profileEditSchema = z
  .object({
    displayName: displayNameSchema.optional(),
    ...birthdayFields,
    colourPairId: z
      .string()
      .refine((id) => COLOUR_PAIRS.some((pair) => pair.id === id), 'There is no such colour pair.')
      .optional(),
    alertSwitches: alertSwitchesSchema.partial().optional(),
  })
  .superRefine(checkBirthday);
export type ProfileEdit = z.infer<typeof profileEditSchema>;
