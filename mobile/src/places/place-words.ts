import type { Place } from '@timeline/core/places/schemas';

/** "Oregon, United States": what tells a city from its namesakes. */
export const whereabouts = ({ name, region, country }: Place): string =>
  region && region !== name && region !== country ? `${region}, ${country}` : country;
