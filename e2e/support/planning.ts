import type { Page } from '@playwright/test';
import { addDays, dayOnDevice } from '@timeline/core/days';
import type { RemotePerson } from '../../server/src/testing/remote-people';
import { expect } from './fixtures';

/** Counted from a day three weeks ahead, so that crossings are still to come by the server's clock. */
export const day = (offset: number) => addDays(dayOnDevice(new Date()), 20 + offset);
export const days = (first: number, last: number) => ({ startDate: day(first), endDate: day(last) });

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();

export const ownRow = (page: Page) => page.getByRole('button', { name: /^You\./ });

export async function fillPlan(page: Page, city: string, startDate: string, endDate?: string) {
  await button(page, /^City/).click();
  await page.getByLabel('Search for a city', { exact: true }).fill(city);
  await page
    .getByRole('dialog', { name: 'Choose a city' })
    .getByRole('button', { name: new RegExp(`^${city}`) })
    .first()
    .click();
  await page.getByLabel('First day', { exact: true }).fill(startDate);
  if (endDate) await page.getByLabel('Last day', { exact: true }).fill(endDate);
}

export async function addTrip(page: Page, city: string, { startDate, endDate }: ReturnType<typeof days>) {
  await button(page, 'Add a plan').click();
  await fillPlan(page, city, startDate, endDate);
  await saveAndLeave(page);
}

export async function saveAndLeave(page: Page, name = 'Save trip') {
  await button(page, name).click();
  await expect(page.getByRole('heading', { name: /^(New|Edit) plan$/ })).toBeHidden();
}

export async function hideFrom(page: Page, name: string) {
  await button(page, /^Who sees this/).click();
  await button(page, /^Hide from/).click();
  await page.getByRole('checkbox', { name }).click();
  await page.getByRole('dialog', { name: 'Hide from' }).getByRole('button', { name: 'Done' }).click();
}

export const closeAudience = (page: Page) =>
  page.getByRole('dialog', { name: 'Who sees this' }).getByRole('button', { name: 'Done' }).click();

export const plansOf = async (person: RemotePerson, kind = 'trip') =>
  (await person.get('/plans')).plans.filter((plan) => plan.kind === kind);

export const crossingAlertsOf = async (person: RemotePerson) =>
  (await person.get('/notifications')).notifications.filter(({ type }) => type === 'crossing');
