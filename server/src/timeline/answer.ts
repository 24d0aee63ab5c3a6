import type { Span } from '@timeline/core/spans';
import type { Timeline } from '@timeline/core/timeline/schemas';
import type { Gazetteer } from '../places/gazetteer';
import { placesNamedBy } from '../places/lookup';

export const rangeOf = ({ from, to }: { from: string; to: string }): Span => ({
  startDate: from,
  endDate: to,
});

export const withPlaces = (
  gazetteer: Gazetteer,
  { rows, crossings }: Omit<Timeline, 'places'>,
): Timeline => ({
  rows,
  crossings,
  places: placesNamedBy(gazetteer, ...rows.map((row) => row.segments)),
});
