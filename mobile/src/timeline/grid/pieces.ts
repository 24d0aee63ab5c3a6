import { movesOf } from '@timeline/core/timeline/order';
import type { Segment } from '@timeline/core/timeline/schemas';
import { cityOf, type Lane } from './lanes';
import { rightOf, type Scale, type Stretch, stretchOf } from './scale';
import { textWidth } from './text-width';

/** A segment as it is drawn: a solid bar for a trip, a band for home. */
export interface Piece extends Stretch {
  segment: Segment;
  solid: boolean;
  /** The first day in a new home. */
  moved: boolean;
  text: string;
  textWidth: number;
  /** The room that the label has, inside the piece or beside it. */
  label?: Stretch & { beside: boolean };
}

const GAP = 2;
const THINNEST_BAR = 4;
const PADDING = 6;
const TIGHT_PADDING = 3;
/** Between a trip's label and the home city's on the same band, so that they do not read as one. */
const LABEL_GAP = 24;
/** A label cut shorter than this says nothing; one that keeps `READABLE` says enough. */
const SHORTEST_CUT = 30;
const READABLE = 64;

function inside(piece: Piece, scale: Scale, shortest: number): Piece['label'] {
  const spare = piece.width - piece.textWidth;
  const padding =
    spare < 0 ? PADDING - 1 : Math.max(TIGHT_PADDING, Math.min(PADDING + 1, Math.floor(spare / 2)));
  const width = piece.width - padding - TIGHT_PADDING;
  if (width < Math.min(piece.textWidth, shortest * scale.textScale)) return undefined;
  return { left: piece.left + padding, width, beside: false };
}

function labelBars(pieces: Piece[], scale: Scale): void {
  // A move's label matters as much as a trip's, so nothing is written over it.
  const fixed = pieces.filter(({ solid, moved }) => solid || moved);
  let takenUpTo = scale.nameWidth;
  for (const [index, piece] of fixed.entries()) {
    if (!piece.solid) {
      takenUpTo = Math.min(rightOf(piece), piece.left + piece.textWidth + 2 * PADDING);
      continue;
    }
    const width = piece.textWidth + PADDING;
    const after = { left: rightOf(piece) + PADDING, width, beside: true };
    const before = { left: piece.left - width, width, beside: true };
    piece.label =
      inside(piece, scale, READABLE) ??
      (rightOf(after) <= (fixed[index + 1]?.left ?? Infinity) ? after : undefined) ??
      (before.left >= takenUpTo ? before : undefined) ??
      inside(piece, scale, SHORTEST_CUT);
    takenUpTo = (piece.label === after ? rightOf(after) : rightOf(piece)) + LABEL_GAP;
  }
}

function labelBands(pieces: Piece[], scale: Scale): void {
  const besides = pieces.flatMap(({ label }) => (label?.beside ? label : []));
  for (const piece of pieces) {
    if (piece.solid) continue;
    let [left, right] = [
      piece.left + PADDING + (piece.moved ? TIGHT_PADDING : 0),
      rightOf(piece) - TIGHT_PADDING,
    ];
    let shared = false;
    for (const other of besides) {
      if (rightOf(other) <= piece.left || other.left >= rightOf(piece)) continue;
      shared = true;
      if (other.left <= left + PADDING) left = rightOf(other) + LABEL_GAP;
      else right = Math.min(right, other.left - (piece.moved ? PADDING : LABEL_GAP));
    }
    const shortest =
      (piece.moved || (!shared && scale.zoom === 'month') ? SHORTEST_CUT + 8 : READABLE) * scale.textScale;
    if (right - left >= Math.min(piece.textWidth, shortest))
      piece.label = { left, width: right - left, beside: false };
  }
}

export function piecesOf(lane: Lane, scale: Scale): Piece[] {
  const moves = movesOf(lane);
  const pieces = lane.segments.map((segment): Piece => {
    const { left, width } = stretchOf(scale, segment);
    const solid = segment.kind !== 'chapter';
    const moved = moves.has(segment);
    const text = (moved ? '→ ' : '') + cityOf(lane, segment);
    return {
      segment,
      solid,
      moved,
      left: left + GAP / 2,
      width: Math.max(width - GAP, solid ? THINNEST_BAR : 0),
      text,
      textWidth: Math.ceil(textWidth(text) * scale.textScale),
    };
  });
  labelBars(pieces, scale);
  labelBands(pieces, scale);
  return pieces;
}
