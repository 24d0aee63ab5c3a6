import type { Locator, Page } from '@playwright/test';
import { dayOnDevice, daysBetween } from '@timeline/core/days';
import { expect } from './fixtures';

/** At the month zoom on a phone: 28 days share what the names leave of 390 points. */
export const DAY_WIDTH = (390 - 104) / 28;

export const rowOf = (page: Page, name: string) =>
  page
    .getByTestId(/^(own-)?row$/)
    .filter({ has: page.getByRole('button', { name: new RegExp(`^${name}\\.`) }) });

export const sentencesOf = (page: Page, name: string) => rowOf(page, name).getByRole('button');

export const badgesIn = (row: Locator, level = 'city') => row.getByTestId(`${level}-badge`);

/** The middle of a day in a row, measured from today's line. */
export async function pointOn(row: Locator, day: string, today = dayOnDevice(new Date())) {
  await expect(row).toBeVisible();
  const line = (await row.page().getByTestId('today-line').first().boundingBox())!;
  const { y, height } = (await row.boundingBox())!;
  return { x: line.x + line.width / 2 + daysBetween(today, day) * DAY_WIDTH, y: y + height * 0.6 };
}

export async function tapOn(row: Locator, day: string, today?: string) {
  const { x, y } = await pointOn(row, day, today);
  await row.page().mouse.click(x, y);
}

export const scrolled = (page: Page) =>
  page.getByTestId('grid').evaluate((grid) => ({ x: grid.scrollLeft, y: grid.scrollTop }));
