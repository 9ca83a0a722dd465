import { expect } from '@playwright/test';
import { main } from './locators.js';

export const searchField = (page) => page.getByLabel('Search premises');

export const premisesRow = (page, name) =>
  main(page).getByRole('button', { name: new RegExp(`^${name} `) });

/** From the Premises list, by searching, to the premises' detail. */
export async function openPremises(page, name) {
  await searchField(page).fill(name);
  await premisesRow(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
