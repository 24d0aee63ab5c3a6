import type { CrossingLevel } from '@timeline/core/timeline/schemas';
import type { Colours } from '@/theme/tokens';
import { BADGE_SIZE } from './marks';
import type { Caption, Emblem } from './shapes';

const DISC = 'M10 .75a9.25 9.25 0 1 0 0 18.5 9.25 9.25 0 0 0 0-18.5Z';
const TILE = 'M5 2h10a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3Z';
const PEOPLE =
  'M8.3 6a1.7 1.7 0 1 0 0 3.4 1.7 1.7 0 0 0 0-3.4ZM5.2 13.6c0-3 6.2-3 6.2 0M12 6.2a1.7 1.7 0 0 1 0 3M13.2 11.4c1 .3 1.6 1.1 1.6 2.2';
const FLAG = 'M7 14.2V6m0 .4c2.2-1.3 4 1.2 6.2 0v4.4c-2.2 1.2-4-1.3-6.2 0';

const CORNER = { left: 0, top: 0, width: BADGE_SIZE, height: BADGE_SIZE };

/** A filled disc for the same city, an outlined square for the same country, with a count for several friends. */
export function badgeEmblem(level: CrossingLevel, count: number, colours: Colours): Emblem {
  const city = level === 'city';
  const ink = city ? colours.amberLabel : colours.amberText;
  const outline = city
    ? { d: DISC, fill: colours.amber, stroke: colours.card, strokeWidth: 1.5 }
    : { d: TILE, fill: colours.card, stroke: colours.amber, strokeWidth: 1.5 };
  const badge = { kind: 'emblem', ...CORNER, testID: `${level}-badge` } as const;
  if (count === 1)
    return { ...badge, paths: [outline, { d: city ? PEOPLE : FLAG, stroke: ink, strokeWidth: 1.2 }] };
  const caption: Caption = {
    kind: 'caption',
    ...CORNER,
    ...(count > 99 ? { text: '99+', size: 8 } : { text: String(count), size: 11 }),
    weight: 'strong',
    colour: ink,
    centred: true,
  };
  return { ...badge, paths: [outline], caption };
}
