import { z } from 'zod';
import { LIMITS } from '../limits';
import { personSchema } from '../people/schemas';
import { placeIdSchema, placeSchema, placesByIdSchema } from '../places/schemas';
import { freeText, lineOfText } from '../text';
import { withoutInvisibles } from './venue-key';

export const TIP_CATEGORIES = ['eat', 'do', 'coffee', 'drink', 'stay', 'other'] as const;
export const tipCategorySchema = z.enum(TIP_CATEGORIES, {
  error: 'Choose eat, do, coffee, drink, stay or other.',
});
export type TipCategory = z.infer<typeof tipCategorySchema>;

const venueNameSchema = lineOfText('The place’s name', LIMITS.venueName).refine(
  (name) => withoutInvisibles(name).trim() !== '',
  'The place’s name is needed.',
);

/** The body of `PUT /tips/:id`. */
export const tipInputSchema = z.object({
  placeId: placeIdSchema,
  venueName: venueNameSchema,
  category: tipCategorySchema,
  note: freeText('A note', LIMITS.tipNote).nullish(),
});
export type TipInput = z.infer<typeof tipInputSchema>;

/** The body of `PUT /shortlist`. Any spelling names the venue. */
export const shortlistInputSchema = z.object({
  placeId: placeIdSchema,
  venueName: venueNameSchema,
  shortlisted: z.boolean(),
});
export type ShortlistInput = z.infer<typeof shortlistInputSchema>;

/** A tip has no date in any answer: a fresh one would betray a hidden trip. */
const venueTipSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  venueName: z.string(),
  category: tipCategorySchema,
  note: z.string().nullable(),
});
export type VenueTip = z.infer<typeof venueTipSchema>;

export const tipSchema = venueTipSchema.extend({ placeId: z.string(), venueKey: z.string() });
export type Tip = z.infer<typeof tipSchema>;

export const tipListSchema = z.object({ tips: z.array(tipSchema), places: placesByIdSchema });
export type TipList = z.infer<typeof tipListSchema>;

export const venueSchema = z.object({
  venueKey: z.string(),
  name: z.string(),
  category: tipCategorySchema,
  friendCount: z.number(),
  agreed: z.boolean(),
  tips: z.array(venueTipSchema),
});
export type Venue = z.infer<typeof venueSchema>;

export const cityTipsSchema = z.object({
  place: placeSchema,
  venues: z.array(venueSchema),
  /** Everyone who wrote one of the tips. */
  people: z.array(personSchema),
  /** The keys of the venues that the viewer has ticked. */
  shortlist: z.array(z.string()),
});
export type CityTips = z.infer<typeof cityTipsSchema>;

/** Friends' tips only. */
const cityCountsSchema = z.object({
  placeId: z.string(),
  tipCount: z.number(),
  venueCount: z.number(),
  agreedCount: z.number(),
});
export type CityCounts = z.infer<typeof cityCountsSchema>;

export const tippedCitiesSchema = z.object({ cities: z.array(cityCountsSchema), places: placesByIdSchema });
export type TippedCities = z.infer<typeof tippedCitiesSchema>;
