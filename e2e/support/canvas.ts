import type { BrowserContext, Page } from '@playwright/test';

export interface Call {
  name: string;
  args: (number | string)[];
  colour: string;
  font?: string;
}

export type WatchedCanvas = HTMLCanvasElement & { calls?: Call[] };

/** Runs in the browser. Keeps on each canvas the calls that made its latest picture, which begins with a transform. */
function keepCalls() {
  const pens = CanvasRenderingContext2D.prototype as unknown as Record<
    string,
    (...args: Call['args']) => void
  >;
  const names = [
    'setTransform',
    'translate',
    'roundRect',
    'fillRect',
    'fillText',
    'fill',
    'stroke',
    'drawImage',
  ];
  for (const name of names) {
    const real = pens[name]!;
    pens[name] = function (this: { canvas: WatchedCanvas; fillStyle: string; font: string }, ...args) {
      if (name === 'setTransform') this.canvas.calls = [];
      this.canvas.calls?.push({
        name,
        args,
        colour: this.fillStyle,
        font: name === 'fillText' ? this.font : undefined,
      });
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

/** What the grid's canvas shows, read from the calls that painted it. */
export async function paintedOn(page: Page): Promise<Painted[]> {
  const { calls, corner } = await page
    .getByTestId('grid-canvas')
    .filter({ visible: true })
    .evaluate((canvas: WatchedCanvas) => ({
      calls: JSON.parse(JSON.stringify(canvas.calls ?? [])) as Call[],
      corner: canvas.getBoundingClientRect().toJSON(),
    }));
  const at = ([x = 0, y = 0, width = 0, height = 0]: Call['args']) => ({
    x: corner.x + +x,
    y: corner.y + +y,
    width: +width,
    height: +height,
  });
  return calls.flatMap(({ name, args, colour, font = '' }, index): Painted | Painted[] => {
    const [next, , third] = calls.slice(index + 1, index + 4);
    if (name === 'fillRect') return { kind: 'rectangle', ...at(args), colour };
    if (name === 'drawImage') return { kind: 'photo', ...at(args.slice(5)), colour };
    if (name === 'fillText')
      return { kind: 'text', ...at(args.slice(1)), colour, text: String(args[0]), size: parseFloat(font) };
    if (name === 'translate')
      return { kind: next?.colour === AMBER ? 'disc' : 'tile', ...at([...args, 20, 20]), colour };
    if (name === 'roundRect' && next?.name === 'fill')
      return {
        kind: 'rounded',
        ...at(args),
        colour: next.colour,
        dashed: third?.name === 'stroke' && third.args.length === 0,
      };
    return [];
  });
}
