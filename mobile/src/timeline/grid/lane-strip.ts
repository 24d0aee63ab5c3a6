import { spanInWords } from '@timeline/core/day-words';
import { colourPair } from '@timeline/core/people/colour-pairs';
import { COLOURS, typeScale } from '@/theme/tokens';
import { laneInWords } from '../words';
import { badgeEmblem } from './badge';
import type { Lane } from './lanes';
import { type Badge, BADGE_SIZE, type Mark, marksOf } from './marks';
import { nameShapes } from './name-shapes';
import { type Piece, piecesOf } from './pieces';
import { barFrame } from './scale';
import { heldAtLeft, heldAtRight, type Look, type Shape, type Strip } from './shapes';
import { plansAt } from './taps';

const FADED = 0.3;
/** A badge with less room to slide than this is left where it is. */
const WORTH_HOLDING = 2 * BADGE_SIZE;

export interface LaneLook extends Look {
  selectedPlanId?: string;
  pendingIds?: ReadonlySet<string>;
}

/** With the plans that a tap may mean, or with none when the name was pressed. */
export type OnChoose = (lane: Lane, planIds?: string[]) => void;

function pieceShapes(
  piece: Piece,
  lane: Lane,
  { scale, scheme, selectedPlanId, pendingIds }: LaneLook,
): Shape[] {
  const { left, width, solid, label, segment, text } = piece;
  const colours = COLOURS[scheme];
  const shades = colourPair(lane.user.colourPairId)[scheme];
  const { top, height } = barFrame(scale, solid);
  const pending = pendingIds?.has(segment.planId);
  const faded = lane.foundPlaceIds?.has(segment.placeId) === false;
  const filled = solid && !pending;
  const opacity = faded ? FADED : 1;
  const shapes: Shape[] = [
    {
      kind: 'box',
      testID: solid ? 'trip' : 'home',
      left,
      width,
      top,
      height,
      opacity,
      radius: Math.min(solid ? 8 : 6, width / 2),
      colour: filled ? shades.solid : shades.tint,
      dashes: pending ? shades.solid : undefined,
      ring: segment.planId === selectedPlanId ? [colours.card, shades.solid] : undefined,
      hint: solid ? `${text}, ${spanInWords(segment)}` : text,
    },
  ];
  if (piece.moved)
    shapes.push({
      kind: 'box',
      testID: 'move',
      left,
      width: 3,
      top,
      height,
      opacity,
      radius: 2,
      colour: shades.solid,
    });
  // A faded label could not be read.
  if (label && !faded)
    shapes.push({
      kind: 'caption',
      text,
      left: label.left,
      width: label.width,
      top,
      height,
      size: typeScale.grid.fontSize * scale.textScale,
      weight: solid || piece.moved ? 'strong' : 'medium',
      colour: label.beside ? colours.text : filled ? shades.solidLabel : shades.tintLabel,
      hold: heldAtLeft(scale, label),
    });
  return shapes;
}

function underlineShape({ left, width, solid, level }: Mark, { scale, scheme }: Look): Shape {
  const { top, height } = barFrame(scale, solid);
  return {
    kind: 'box',
    left: left + 2,
    width: Math.max(width - 4, 2),
    top: top + height + 1,
    height: 2,
    radius: 1,
    colour: COLOURS[scheme].amber,
    opacity: level === 'city' ? 1 : 0.45,
  };
}

function badgeShape(badge: Badge, { scale, scheme }: Look): Shape {
  const { left, from, level, solid, friendIds } = badge;
  return {
    ...badgeEmblem(level, friendIds.size, COLOURS[scheme]),
    left,
    top: barFrame(scale, solid).top - (solid ? 13 : 14),
    hold: left - from > WORTH_HOLDING ? heldAtRight(scale, badge, from) : undefined,
  };
}

function laneStrip(lane: Lane, look: LaneLook, onChoose: OnChoose): Strip {
  const pieces = piecesOf(lane, look.scale);
  const { badges, underlines } = marksOf(lane, pieces, look.scale);
  const shapes = [
    // Bands first, so that trips and the labels beside them are drawn on top.
    ...[...pieces].sort((a, b) => +a.solid - +b.solid).flatMap((piece) => pieceShapes(piece, lane, look)),
    ...underlines.map((mark) => underlineShape(mark, look)),
    ...badges.map((badge) => badgeShape(badge, look)),
  ];
  let words: string | undefined;
  return {
    testID: lane.own ? 'own-row' : 'row',
    height: look.scale.rowHeight,
    name: nameShapes(lane, look),
    days: () => shapes,
    inWords: () => (words ??= laneInWords(lane, look.today, look.pendingIds)),
    onTap(x) {
      const planIds = plansAt(pieces, badges, x);
      if (planIds.length > 0) onChoose(lane, planIds);
    },
    onOpen: () => onChoose(lane),
  };
}

/** Lays out each lane when it first comes into view, and keeps the result. */
export function laneStrips(look: LaneLook, onChoose: OnChoose): (lane: Lane) => Strip {
  const laidOut = new WeakMap<Lane, Strip>();
  return (lane) => {
    if (!laidOut.has(lane)) laidOut.set(lane, laneStrip(lane, look, onChoose));
    return laidOut.get(lane)!;
  };
}
