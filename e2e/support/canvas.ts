import type { BrowserContext, Page } from '@playwright/test';
import uniqBy from 'lodash/uniqBy.js';

interface Call {
  name: string;
  args: number[];
  colour: string;
  font: string;
  shift: number;
}

/** Runs in the browser. Keeps on the canvas the calls whose paint each pane holds. A pane begins with a `rect`. */
function keepCalls() {
  const pens = CanvasRenderingContext2D.prototype;
  const names = [
    'setTransform',
    'rect',
    'translate',
    'roundRect',
    'fillRect',
    'fillText',
    'fill',
    'stroke',
    'drawImage',
  ];
  for (const name of names) {
    const real = pens[name];
    pens[name] = function (...args) {
      const panes = (this.canvas.panes ??= {});
      if (name === 'setTransform') this.keepsRows = false;
      else if (args[0] === this.canvas) {
        // Scrolling up or down copies the friends' rows to their new place.
        this.keepsRows = true;
        for (const call of [...panes['names true'], ...panes['days true']])
          call.shift += args[6] - args[2] / devicePixelRatio;
      } else if (name === 'rect') {
        const key = `${args[0] === 0 ? 'names' : 'days'} ${args[1] > 0}`;
        this.calls = panes[key] = this.keepsRows ? panes[key] : [];
      } else this.calls?.push({ name, args, colour: this.fillStyle, font: this.font, shift: 0 });
      return real.apply(this, args);
    };
  }
}

export const watchCanvases = (context: BrowserContext) => context.addInitScript(keepCalls);

export interface Painted {
  /** A `disc` or a `tile` is a badge's outline. */
  kind: 'rounded' | 'rectangle' | 'text' | 'disc' | 'tile' | 'photo';
  /** On the page. */
  x: number;
  y: number;
  width: number;
  height: number;
  colour: string;
  text?: string;
  size?: number;
  dashed?: boolean;
}

const AMBER = '#e2a72e';

function paintedBy(calls: Call[], corner: { x: number; y: number }): Painted[] {
  const painted = calls.flatMap(({ name, args, colour, font, shift }, index): Painted | Painted[] => {
    const at = ([x, y, width = 0, height = 0]: number[]) => ({
      x: corner.x + x,
      y: corner.y + y + shift,
      width,
      height,
    });
    const [next, again, last] = calls.slice(index + 1, index + 4);
    if (name === 'fillRect') return { kind: 'rectangle', ...at(args), colour };
    if (name === 'drawImage') return { kind: 'photo', ...at(args.slice(5)), colour };
    if (name === 'fillText')
      return { kind: 'text', ...at(args.slice(1)), colour, text: String(args[0]), size: parseFloat(font) };
    if (name === 'translate')
      return { kind: next.colour === AMBER ? 'disc' : 'tile', ...at([...args, 20, 20]), colour };
    if (name !== 'roundRect' || next.name !== 'fill') return [];
    return {
      kind: 'rounded',
      ...at(args),
      colour: next.colour,
      dashed: again?.name === 'roundRect' && last?.name === 'stroke',
    };
  });
  // A row that scrolls in is painted a slice at a time.
  return uniqBy(painted, (each) => JSON.stringify(each));
}

/** What the grid's canvas shows among the friends or in the head, read from the calls that painted it. */
export async function paintedOn(page: Page, amongFriends: boolean) {
  const { panes, corner } = await page
    .getByTestId('grid-canvas')
    .filter({ visible: true })
    .evaluate((canvas) =>
      JSON.parse(JSON.stringify({ panes: canvas['panes'] ?? {}, corner: canvas.getBoundingClientRect() })),
    );
  const [names, days] = ['names', 'days'].map((side) =>
    paintedBy(panes[`${side} ${amongFriends}`] ?? [], corner),
  );
  return { names, days };
}
