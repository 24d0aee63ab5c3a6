import { i18n } from '@/i18n/i18n';
import { COLOURS, space, typeScale } from '@/theme/tokens';
import { noteOn } from '../words';
import type { Lane } from './lanes';
import { firstName } from './namesakes';
import type { Caption, Look, Shape } from './shapes';

const NARROW_NOTE_SIZE = 10.5;

/** A face and a name, with up to two small lines under it. */
export function nameShapes(lane: Lane, { scale, scheme, today }: Look): Shape[] {
  const colours = COLOURS[scheme];
  const { roomy, nameWidth, rowHeight, textScale } = scale;
  const { own, user, clues } = lane;
  const [faceLeft, face] = roomy ? [space.l, 30] : [space.s, 24];
  const left = faceLeft + face + (roomy ? 10 : 6);
  const line = { kind: 'caption', left, width: nameWidth - left - 2 } as const;
  const notes = [roomy ? clues.roomy : clues.narrow, noteOn(lane, today)].flatMap((note) => note || []);
  const [nameHeight, noteHeight] = [18 * textScale, (notes.length > 1 ? 13 : 14) * textScale];
  const top = (rowHeight - nameHeight - notes.length * noteHeight) / 2 + 2;
  return [
    {
      kind: 'portrait',
      person: user,
      left: faceLeft,
      top: (rowHeight - face) / 2 + 2,
      width: face,
      height: face,
    },
    {
      ...line,
      text: own ? i18n.t('common.you') : roomy ? user.displayName : firstName(user.displayName),
      top,
      height: nameHeight,
      size: typeScale.secondary.fontSize * textScale,
      weight: own ? 'strong' : 'medium',
      colour: colours.text,
    },
    ...notes.map((text, at): Caption => ({
      ...line,
      text,
      top: top + nameHeight + at * noteHeight,
      height: noteHeight,
      size: (roomy ? typeScale.grid.fontSize : NARROW_NOTE_SIZE) * textScale,
      weight: 'regular',
      colour: colours.secondary,
    })),
  ];
}
