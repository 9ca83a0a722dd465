import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { makeAppointment } from '../../server/test/support/appointments.js';
import { recordSession } from '../../server/test/support/consulting.js';
import { plainPicture } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { radio, saveRecord, writeRecord } from '../support/consulting.js';
import { button, main, textbox } from '../support/locators.js';
import { expect, expectAccessible, readyForOffline, signIn, test } from '../support/test.js';
import { openStep, submitWizard } from '../support/wizard.js';

const FINDINGS = 'Raw chicken is stored above the salad.';

const openPremises = (page, g) => signIn(page, g.officer, `/premises/${g.premises.id}`);
const stored = async (g) => (await g.operator.get('/api/consulting-sessions')).body.items;

test('acceptance 11: a saved session appears in the operator’s open history, with no poll', async ({
  page,
  government: g,
  openDevice,
}) => {
  const owner = await openDevice(null);
  const socket = owner.waitForEvent('websocket').then((live) => live.waitForEvent('framereceived'));
  // With the intervals gone, only the socket can bring the record.
  await owner.addInitScript(() => {
    const { setInterval: every } = window;
    window.setInterval = (run, ms) => (ms === 15_000 ? 0 : every(run, ms));
  });
  await signIn(owner, g.operator, '/history');
  await socket;
  await expect(main(owner).getByText('Nothing here yet')).toBeVisible();

  await openPremises(page, g);
  await writeRecord(page, FINDINGS);
  expect(await stored(g)).toEqual([]);
  await saveRecord(page);
  const card = owner.getByRole('button', { name: FINDINGS });
  await expect(card.getByText('New', { exact: true })).toBeVisible();
  await expect(main(page).getByText('The operator has not read this yet.')).toBeVisible();

  await card.click();
  await expect(main(page).getByText(/^The operator read this on/)).toBeVisible();
  await owner.goBack();
  await expect(card).toBeVisible();
  await expect(card.getByText('New', { exact: true })).toBeHidden();
  await page.goBack();
  await expect(page.getByRole('button', { name: FINDINGS })).toContainText('Read');
});

for (const path of ['/history', '/home']) {
  test(`acceptance 11: with the socket blocked, polling brings it to ${path}`, async ({
    page,
    server,
    government: g,
  }) => {
    server.fault('offline', { path: '^/api/live' });
    await page.clock.install();
    const firstLoad = page.waitForResponse(path === '/home' ? /\/news$/ : /api.*history/);
    await signIn(page, g.operator, path);
    await firstLoad;
    await recordSession(g, { findings: FINDINGS });
    const card = page.getByRole('button', { name: path === '/home' ? 'Read it' : FINDINGS });
    await expect(card).toBeHidden();
    await page.clock.runFor(15_000);
    await expect(card).toBeVisible();
  });
}

test('a future date, empty findings or over-long text gets a field error and keeps what was typed', async ({
  page,
  government: g,
}) => {
  const tooLong = '가'.repeat(4001);
  await openPremises(page, g);
  await writeRecord(page, ' ');
  const date = page.getByLabel('Date of visit');
  await date.fill('2099-01-01');
  await textbox(page, 'Recommendations').fill(tooLong);
  await button(page, 'Save').click();

  await expect(date).toHaveAccessibleDescription(/Choose today or an earlier date/);
  await expect(textbox(page, 'Findings')).toHaveAccessibleDescription(/This is required/);
  await expect(textbox(page, 'Recommendations')).toHaveAccessibleDescription(/too long/);
  await expectAccessible(page);
  await page.reload();
  await expect(date).toHaveValue('2099-01-01');
  await expect(textbox(page, 'Recommendations')).toHaveValue(tooLong);
  expect(await stored(g)).toEqual([]);
});

test('saved offline, restarted and its reply lost, a session yields one record', async ({
  page,
  context,
  server,
  government: g,
}) => {
  await openPremises(page, g);
  await button(page, 'Record consulting session').waitFor();
  await readyForOffline(page);
  await context.setOffline(true);
  await writeRecord(page, FINDINGS);
  await page.reload();
  await expect(textbox(page, 'Findings')).toHaveValue(FINDINGS);
  await saveRecord(page);
  await page.reload();
  await expect(main(page).getByText('Will send when online')).toBeVisible();
  await expect(main(page).getByText(FINDINGS)).toBeVisible();

  server.fault('lostReply', { method: 'PUT', path: 'consulting-sessions', times: 1 });
  await context.setOffline(false);
  await expect(main(page).getByText('The operator has not read this yet.')).toBeVisible();
  expect(server.requests.filter(({ method }) => method === 'PUT').length).toBeGreaterThan(1);
  expect(await stored(g)).toMatchObject([{ findings: FINDINGS, edited: false }]);
});

test('the form brings the next step, last advice, shortfalls, appointment and photos together', async ({
  page,
  government: g,
}) => {
  const earlier = await recordSession(g);
  await makeReport(g, { basic: { B01: 'noncompliant' }, extras: { B01: { note: 'Two lapsed' } } });
  const startsAt = new Date(Date.now() + 60_000).toISOString();
  const appointment = await makeAppointment(g, { status: 'confirmed', startsAt });
  const [item] = g.template.items;
  await openPremises(page, g);
  await button(page, 'Record consulting session').click();

  await expect(radio(page, 'Kitchen cleaning')).toBeChecked();
  await expect(radio(page, 'Improvement')).toBeChecked();
  await expect(main(page).getByText(earlier.recommendations)).toBeVisible();
  const fulfilled = page.getByRole('radio', { name: /Confirmed/ });
  await expect(fulfilled).toBeChecked();
  await page.getByLabel('Date of visit').fill('2026-03-08');
  await expect(radio(page, 'No appointment')).toBeChecked();
  await fulfilled.click();
  await page.getByRole('button', { name: /^Bring in shortfalls/ }).click();
  await button(page, `Add: ${item.title} Two lapsed`).click();
  await radio(page, 'Other').click();
  await textbox(page, 'Name of the step').fill('Staff training');
  await page.getByRole('checkbox', { name: 'This visit completes the programme' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose photos/ }).click();
  const buffer = await plainPicture(64, 48).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'hood.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await expectAccessible(page);
  await saveRecord(page);

  await expect.poll(() => stored(g)).toHaveLength(2);
  const [saved] = await stored(g);
  expect(saved).toMatchObject({
    step: 'Staff training',
    final: true,
    findings: `• ${item.title}: Two lapsed`,
    recommendations: `• ${item.improvementText}`,
  });
  const read = (path) => g.operator.get(`/api/${path}`);
  expect((await read(`appointments/${appointment.id}`)).body.status).toBe('done');
  expect((await read(`premises/${g.premises.id}`)).body.consultingStatus).toBe('completed');
  await expect.poll(async () => (await read(`photos/${saved.photoIds[0]}`)).status).toBe(200);
});

test('an assessment started from the form is linked to the record', async ({
  page,
  government: g,
}) => {
  await openPremises(page, g);
  await writeRecord(page, FINDINGS);
  await button(page, 'Start consulting assessment').click();
  await page.waitForURL(/assessments/);
  const path = `/api${new URL(page.url()).pathname}`;
  await expect.poll(async () => (await g.officer.get(path)).status).toBe(200);
  const answers = completeAnswers(g.template.items, { general: 88 });
  const { body: draft } = await g.officer.get(path);
  await g.officer.put(path, { ...draft, answers, updatedAt: new Date().toISOString() });
  await page.goBack();
  await button(page, 'Continue the assessment').click();
  await openStep(page, 'Review');
  await submitWizard(page);

  await page.goBack();
  await expect(textbox(page, 'Findings')).toHaveValue(FINDINGS);
  await saveRecord(page);
  await expect(main(page).getByText('Total 88 · Eligible')).toBeVisible();
});

test('the author amends a record; the operator sees that, and the earlier text', async ({
  page,
  government: g,
  openDevice,
}) => {
  const { id, findings: first } = await recordSession(g);
  const path = `/consulting/${id}`;
  const owner = await openDevice(g.operator, { path });
  await signIn(page, g.officer, path);
  await button(page, 'Amend').click();
  await expect(textbox(page, 'Findings')).toHaveValue(first);
  await textbox(page, 'Findings').fill(FINDINGS);
  await saveRecord(page);

  await expect(main(owner).getByText(FINDINGS)).toBeVisible();
  await expect(main(owner).getByText(/^Edited /)).toBeVisible();
  await expect(button(owner, 'Amend')).toBeHidden();
  await button(owner, 'Earlier versions (1)').click();
  await expect(main(owner).getByText(first)).toBeVisible();
  await expectAccessible(owner);
});

test('an amendment that waited offline never undoes a later one, and its text is kept', async ({
  page,
  server,
  government: g,
}) => {
  const { id } = await recordSession(g);
  await signIn(page, g.officer, `/consulting/${id}`);
  await button(page, 'Amend').click();
  await textbox(page, 'Findings').fill(FINDINGS);
  server.fault('offline', { method: 'PUT' });
  await saveRecord(page);
  await expect(main(page).getByText('Will send when online')).toBeVisible();
  await recordSession(g, { id, findings: 'Amended at the desk' });
  server.clearFaults();
  await page.reload();

  await expect(main(page).getByText('Now: Amended at the desk')).toBeVisible();
  await expect(main(page).getByText(FINDINGS)).toBeVisible();
  await expect(main(page).getByText('Amended at the desk', { exact: true })).toBeVisible();
  expect(await stored(g)).toMatchObject([{ findings: 'Amended at the desk', revision: 2 }]);
});

test('a draft is kept until it is discarded, and a form only looked at leaves none', async ({
  page,
  government: g,
}) => {
  const draft = page.getByRole('button', { name: /Draft$/ });
  await openPremises(page, g);
  await button(page, 'Record consulting session').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Record consulting session')).toBeVisible();
  await expect(draft).toBeHidden();

  await writeRecord(page, FINDINGS);
  await button(page, 'Back').click();
  await draft.click();
  await expect(textbox(page, 'Findings')).toHaveValue(FINDINGS);
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Record consulting session')).toBeVisible();
  await expect(draft).toBeHidden();
});
