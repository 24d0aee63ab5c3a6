import type { Person } from '@timeline/core/people/schemas';
import type { Venue, VenueTip } from '@timeline/core/tips/schemas';
import type { CityGuide } from './use-city-guide';

export interface Voice {
  tip: VenueTip;
  person: Person;
  own: boolean;
  marks: ('livesThere' | 'thereWithYou')[];
}

const MARKS = ['livesThere', 'thereWithYou'] as const;

/** Who recommends a venue, most telling first: notes before none, locals before visitors, and the viewer last. */
export function voicesOf(venue: Venue, { people, ties, viewerId }: CityGuide): Voice[] {
  return venue.tips
    .map((tip) => ({
      tip,
      person: people.get(tip.ownerId)!,
      own: tip.ownerId === viewerId,
      marks: MARKS.filter((mark) => ties.get(tip.ownerId)?.[mark]),
    }))
    .sort(
      (a, b) =>
        +a.own - +b.own ||
        +!a.tip.note - +!b.tip.note ||
        +b.marks.includes('livesThere') - +a.marks.includes('livesThere') ||
        b.marks.length - a.marks.length,
    );
}
