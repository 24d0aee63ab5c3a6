import { z } from 'zod';

/** A city's GeoNames id. */
export const placeIdSchema = z
  .string({ error: 'Choose a city.' })
  .min(1, 'Choose a city.')
  .max(40, 'Choose a city.');

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const placesByIdSchema = z.record(z.string(), placeSchema);
export type PlacesById = z.infer<typeof placesByIdSchema>;

/** A city found by search. `matched` is the district or island that was typed: Brooklyn, for New York City. */
export const placeResultSchema = placeSchema.extend({ matched: z.string().optional() });
export type PlaceResult = z.infer<typeof placeResultSchema>;
