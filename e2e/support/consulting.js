import { expect } from '@playwright/test';
import { plainPicture } from '../../server/test/support/pictures.js';
import { button, main, textbox } from './locators.js';
import { choose, file, thumbnails } from './photos.js';

export const radio = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

/** From a premises' page to a consulting record that is ready to save. */
export async function writeRecord(page, findings) {
  await button(page, 'Record consulting session').click();
  await textbox(page, 'Findings').fill(findings);
}

export async function saveRecord(page) {
  await button(page, 'Save').click();
  await page.waitForURL(/\/consulting\/[\w-]+$/);
}

export const entryOf = (page, name) => main(page).getByRole('group', { name, exact: true });

async function addPhoto(page, scope, colour) {
  await choose(page, scope, file(await plainPicture(640, 480, colour).jpeg().toBuffer()));
  await scope.getByRole('button', { name: /^Remove: Photo 1/ }).waitFor();
}

export async function addThing(page, text) {
  await button(page, 'Add a thing to do').click();
  await page
    .getByRole('textbox', { name: /^Thing to do/ })
    .last()
    .fill(text);
}

/**
 * From a premises' page to a visit that is ready to save. `done` names earlier things that the
 * officer finds done, and `pair` pairs the `photo` with the latest earlier one.
 */
export async function writeVisit(page, { findings, things = [], done = [], photo, pair, final }) {
  await writeRecord(page, findings);
  for (const name of done) await radio(page.getByRole('radiogroup', { name }), 'Done').click();
  for (const text of things) await addThing(page, text);
  if (photo) await addPhoto(page, main(page), pair ? 'silver' : 'sienna');
  if (pair) {
    await button(page, 'Pair photo 1 with an earlier one').click();
    await thumbnails(page.getByRole('dialog')).first().click();
  }
  if (final) await page.getByRole('checkbox', { name: /completes the programme/ }).click();
}

export async function recordVisit(page, visit) {
  await writeVisit(page, visit);
  await saveRecord(page);
}

export async function proposeNextVisit(page) {
  await page.getByRole('button', { name: /^Propose / }).click();
  await button(page, 'Open the appointment').waitFor();
}

/** On the operator's To do list. */
export async function tickThing(page, name, { photo } = {}) {
  await entryOf(page, name).getByRole('checkbox').click();
  await expect(entryOf(page, name)).toContainText('Your officer sees this tick');
  if (photo) await addPhoto(page, entryOf(page, name), 'seagreen');
}
