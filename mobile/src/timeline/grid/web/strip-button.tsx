import type { ReactElement } from 'react';
import { PRESSED, type Strip } from '../shapes';

export const STRIP_CSS = `
.grid-strip { cursor: pointer; user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent }
.grid-strip:active { background: ${PRESSED} }
.grid-strip > button { all: unset; display: block; width: var(--names); height: 100% }
.grid-strip > button:focus-visible { outline: 2px solid var(--focus); outline-offset: -2px }
@media (hover: hover) { .grid-strip > button:hover { background: ${PRESSED} } }`;

/** Lies unseen over a painted row, for the keyboard and screen readers. The arrow keys reach those that are no tab stop. */
export function StripButton({ strip, tabStop }: { strip: Strip; tabStop?: boolean }): ReactElement {
  return (
    <div className="grid-strip" data-testid={strip.testID} style={{ height: strip.height }}>
      <button
        type="button"
        aria-label={strip.inWords()}
        tabIndex={tabStop ? 0 : -1}
        onClick={(event) => {
          event.stopPropagation();
          strip.onOpen();
        }}
      />
    </div>
  );
}
