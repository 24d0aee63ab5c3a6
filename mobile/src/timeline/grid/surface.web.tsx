// The grid's building blocks as plain elements: a fling mounts hundreds, and a View costs several times a div.
import type { CSSProperties, MouseEvent, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { typeface, typeScale } from '@/theme/tokens';
import {
  type BarProps,
  type BoxProps,
  type BoxStyle,
  type CaptionProps,
  clampTextScale,
  HELD_INSET,
  type HeldAtRightProps,
  type PinnedProps,
  type StripProps,
} from './surface-props';
import { textWidth } from './text-width';

/** Text estimated at less than this share of its room needs no clipping. */
const SURE_FIT = 0.88;

export const Svg = 'svg';
export const Path = 'path';

export const SURFACE_CSS = `
.grid-box { display: flex; align-items: flex-start; flex: none; box-sizing: border-box }
.grid-box > svg { flex: none; overflow: visible }
.grid-caption { flex: none; white-space: nowrap }
.grid-cut { overflow: hidden; text-overflow: ellipsis }
.grid-held { position: sticky; left: calc(var(--names) + ${HELD_INSET}px) }
.grid-strip { display: flex; cursor: pointer; user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent }
.grid-pinned { position: sticky; left: 0; z-index: 3; height: 100%; border-right: 1px solid }
.grid-pinned:focus-visible { outline: 2px solid var(--focus); outline-offset: -2px }
.grid-bar:active, .grid-pinned[role]:active { filter: brightness(0.88) }
@media (hover: hover) { .grid-bar:hover { filter: brightness(0.95) } }`;

/**
 * Places a child of a flex row by margins that cancel its width, so that siblings paint over each other in order.
 * An absolute position would make each a layer, which the browser walks on every scrolled frame.
 */
function placed({ left = 0, top = 0, bottom, ...style }: BoxStyle): CSSProperties {
  const margin = `${top}px ${-left - (style.width ?? 0)}px 0 ${left}px`;
  return { ...style, margin, alignSelf: bottom === undefined ? undefined : 'stretch' };
}

/** Follows the browser's font size setting. Page zoom needs no help. */
export function useTextScale(): number {
  useWindowDimensions();
  return clampTextScale(parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
}

export function Box({ style, testID, children }: BoxProps): ReactElement {
  return (
    <div className="grid-box" data-testid={testID} style={placed(style)}>
      {children}
    </div>
  );
}

export function Bar({ style, solid, dashed, planId, hint }: BarProps): ReactElement {
  return (
    <div
      className="grid-box grid-bar"
      data-testid={solid ? 'trip' : 'home'}
      data-plan={planId}
      title={hint}
      style={{ ...placed(style), border: dashed && `1.5px dashed ${dashed}` }}
    />
  );
}

export function Caption({
  text,
  size,
  weight,
  colour,
  centred,
  heldWidth,
  ...room
}: CaptionProps): ReactElement {
  const style: CSSProperties = {
    ...placed(room),
    color: colour,
    font: `${size}px/${room.height}px ${typeface[weight]}, system-ui, sans-serif`,
    textAlign: centred ? 'center' : undefined,
  };
  const mayOverflow = !centred && (textWidth(text) * size) / typeScale.grid.fontSize > room.width * SURE_FIT;
  return (
    <div className={mayOverflow ? 'grid-caption grid-cut' : 'grid-caption'} style={style}>
      {heldWidth && !mayOverflow ? <span className="grid-held">{text}</span> : text}
    </div>
  );
}

export function HeldAtRight({ left, top, width, height, from, children }: HeldAtRightProps): ReactElement {
  return (
    <div
      className="grid-box"
      style={{ ...placed({ left: from, top, width: left + width - from, height }), justifyContent: 'end' }}
    >
      <div className="grid-box" style={{ position: 'sticky', right: HELD_INSET, width, height }}>
        {children}
      </div>
    </div>
  );
}

export function Pinned({ width, colour, edge }: PinnedProps): ReactElement {
  return (
    <div className="grid-box grid-pinned" style={{ width, backgroundColor: colour, borderColor: edge }} />
  );
}

export function Strip({
  height,
  label,
  onTap,
  onOpen,
  tabStop,
  pinned,
  testID,
  children,
}: StripProps): ReactElement {
  const tap = ({ clientX, currentTarget }: MouseEvent): void =>
    onTap(clientX - currentTarget.getBoundingClientRect().left);
  return (
    <div className="grid-strip" data-testid={testID} style={{ height }}>
      <div
        role="button"
        aria-label={label}
        tabIndex={tabStop ? 0 : -1}
        className="grid-box grid-pinned"
        style={{ width: pinned.width, backgroundColor: pinned.colour, borderColor: pinned.edge }}
        onClick={onOpen}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' && event.key !== ' ') return;
          event.preventDefault();
          onOpen();
        }}
      >
        {pinned.children}
      </div>
      <div
        aria-hidden
        className="grid-box"
        style={{ flex: 1, minWidth: 0, marginLeft: -pinned.width }}
        onClick={tap}
      >
        {children}
      </div>
    </div>
  );
}
