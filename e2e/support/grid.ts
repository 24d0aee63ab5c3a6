import type { Locator, Page } from '@playwright/test';
import { dayOnDevice, daysBetween } from '@timeline/core/days';
import { type Painted, paintedOn } from './canvas';
import { expect } from './fixtures';

const NAME_WIDTH = 104;
/** At the month zoom on a phone: 28 days share what the names leave of 390 points. */
export const DAY_WIDTH = (390 - NAME_WIDTH) / 28;

export const rowOf = (page: Page, name: string) =>
  page
    .getByTestId(/^(own-)?row$/)
    .filter({ has: page.getByRole('button', { name: new RegExp(`^${name}\\.`) }) });

export const sentencesOf = (page: Page, name: string) => rowOf(page, name).getByRole('button');

/** What is painted in a row, or on the ruler, and is at least partly in view. Poll it: painting follows the page. */
export async function seenIn(row: Locator) {
  const painted = await paintedOn(row.page(), (await row.getAttribute('data-testid')) === 'row');
  const [frame, button] = [(await row.boundingBox())!, (await row.getByRole('button').boundingBox())!];
  const inRow = ({ kind, y, height }: Painted) =>
    kind !== 'rectangle' && y + height / 2 > frame.y && y + height / 2 < frame.y + frame.height;
  const [names, days] = [painted.names.filter(inRow), painted.days.filter(inRow)];
  const inView = days.filter(
    ({ x, width }) => x + width >= button.x + button.width && x < frame.x + frame.width,
  );
  const bars = (height: number) =>
    inView.filter((bar) => bar.kind === 'rounded' && bar.height === height && bar.width > 3);
  const texts = (things: Painted[]) => things.flatMap(({ text }) => text ?? []);
  return {
    all: [...names, ...days],
    /** Without the initial or photo that comes first. */
    name: texts(names.slice(1)),
    labels: texts(inView),
    trips: bars(30),
    homes: bars(24),
    badges: inView.flatMap(({ kind }) => ({ disc: 'city', tile: 'country' })[kind] ?? []),
  };
}

type Seen = Awaited<ReturnType<typeof seenIn>>;

/** `await expectIn(row, 'badges').toEqual(['city'])` waits until that is what the row shows. */
export const expectIn = (row: Locator, part: keyof Seen) =>
  expect.poll(async () => (await seenIn(row))[part]);

/** The first stripe behind the rows that passes `test`, once there is one. */
export async function stripeOn(page: Page, test: (stripe: Painted) => boolean) {
  let found: Painted | undefined;
  const look = async () =>
    (found = (await paintedOn(page, false)).days.find((each) => each.kind === 'rectangle' && test(each)));
  await expect.poll(look).toBeDefined();
  return found!;
}

export const todayLine = (page: Page) => stripeOn(page, ({ width }) => width === 1.5);

/** The middle of a day in a row, measured from today's line. */
export async function pointOn(row: Locator, day: string, today = dayOnDevice(new Date())) {
  await expect(row).toBeVisible();
  const line = await todayLine(row.page());
  const { y, height } = (await row.boundingBox())!;
  return { x: line.x + line.width / 2 + daysBetween(today, day) * DAY_WIDTH, y: y + height * 0.6 };
}

export async function tapOn(row: Locator, day: string, today?: string) {
  const { x, y } = await pointOn(row, day, today);
  await row.page().mouse.click(x, y);
}

export async function tapFirstTrip(row: Locator) {
  await expectIn(row, 'trips').not.toEqual([]);
  const [{ x, y, width, height }] = (await seenIn(row)).trips;
  const frame = (await row.boundingBox())!;
  await row.click({
    position: { x: Math.min(x + width / 2 - frame.x, frame.width - 2), y: y + height / 2 - frame.y },
  });
}

export const scrolled = (page: Page) =>
  page.getByTestId('grid').evaluate((grid) => ({ x: grid.scrollLeft, y: grid.scrollTop }));
