import { z } from 'zod';
import { LIMITS } from '../limits';

/** The one product: a non-consumable with this id in both stores. */
export const COLOURS_PRODUCT_ID = 'all_colour_pairs';

export const storeNameSchema = z.enum(['apple', 'google', 'local']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const receiptSchema = z.object({
  store: storeNameSchema,
  /** The App Store's signed transaction, Play's purchase token, or the local version's word. */
  token: z
    .string()
    .max(LIMITS.signedToken)
    .regex(/^[\x21-\x7e]+$/, 'That is not a receipt.'),
});
export type Receipt = z.infer<typeof receiptSchema>;
