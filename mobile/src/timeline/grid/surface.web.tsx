// The grid's building blocks as plain elements: a fling mounts hundreds, and a View costs several times a div.
import type { MouseEvent, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { typeface } from '@/theme/tokens';
import {
  type BarProps,
  type BoxProps,
  type CaptionProps,
  clampTextScale,
  HELD_INSET,
  type HeldAtRightProps,
  type PinnedProps,
  type StripProps,
} from './surface-props';

export const Svg = 'svg';
export const Path = 'path';

export const SURFACE_CSS = `
.grid-box, .grid-caption { position: absolute; box-sizing: border-box }
.grid-caption { display: flex; align-items: center; pointer-events: none }
.grid-caption > span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; line-height: 1.34; pointer-events: auto }
.grid-held { position: sticky; left: calc(var(--names) + ${HELD_INSET}px) }
.grid-strip { position: relative; cursor: pointer; user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent }
.grid-pinned { position: sticky; left: 0; z-index: 3; height: 100%; box-sizing: border-box; border-right: 1px solid }
.grid-pinned:focus-visible { outline: 2px solid var(--focus); outline-offset: -2px }
.grid-bar:active, .grid-pinned[role]:active { filter: brightness(0.88) }
@media (hover: hover) { .grid-bar:hover { filter: brightness(0.95) } }`;

/** Follows the browser's font size setting. Page zoom needs no help. */
export function useTextScale(): number {
  useWindowDimensions();
  return clampTextScale(parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
}

export function Box({ style, testID, children }: BoxProps): ReactElement {
  return (
    <div className="grid-box" data-testid={testID} style={style}>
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
      style={dashed ? { ...style, border: `1.5px dashed ${dashed}` } : style}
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
  const style = {
    ...room,
    color: colour,
    fontSize: size,
    fontFamily: `${typeface[weight]}, system-ui, sans-serif`,
    justifyContent: centred ? 'center' : undefined,
    zIndex: 1,
  };
  return (
    <div className="grid-caption" style={style}>
      <span className={heldWidth ? 'grid-held' : undefined}>{text}</span>
    </div>
  );
}

export function HeldAtRight({ left, top, width, height, from, children }: HeldAtRightProps): ReactElement {
  return (
    <div
      className="grid-caption"
      style={{ left: from, top, width: left + width - from, height, zIndex: 2, justifyContent: 'end' }}
    >
      <div style={{ position: 'sticky', right: HELD_INSET, width, height, pointerEvents: 'auto' }}>
        {children}
      </div>
    </div>
  );
}

export function Pinned({ width, colour, edge }: PinnedProps): ReactElement {
  return <div className="grid-pinned" style={{ width, backgroundColor: colour, borderColor: edge }} />;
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
        className="grid-pinned"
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
      <div aria-hidden className="grid-box" style={{ inset: 0 }} onClick={tap}>
        {children}
      </div>
    </div>
  );
}
