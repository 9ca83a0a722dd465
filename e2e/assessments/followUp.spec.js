import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import starter from '../../server/checklists/starter.js';
import { makeAppointment } from '../../server/test/support/appointments.js';
import { correctionsOf, raiseCorrection } from '../../server/test/support/corrections.js';
import { plainPicture } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main } from '../support/locators.js';
import { openPremises, premisesRow, searchField } from '../support/premises.js';
import { expect, expectAccessible, readyForOffline, signIn, test } from '../support/test.js';
import { fillInWizard, itemCard, submitWizard } from '../support/wizard.js';

// A short checklist, so that each evaluation is a few taps.
const [B01, B02] = starter;
const G01 = { ...starter.find(({ code }) => code === 'G01'), maxScore: 100 };
const ITEMS = [B01, B02, G01, starter.find(({ code }) => code === 'C01')];
const LAPSED = 'Two health checks have lapsed';

async function evaluate(page, outcome) {
  const answers = completeAnswers(ITEMS, outcome).filter(({ itemCode }) => itemCode !== 'C01');
  await fillInWizard(page, ITEMS, answers);
  await submitWizard(page);
}

const startFollowUp = (page) => button(page, 'Start follow-up evaluation').click();

test('a whole day offline gives six reports, once each, and hides no result', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const g = await server.government({ items: ITEMS, premises: { name: 'Place 1' } });
  const places = [g];
  for (const number of [2, 3, 4, 5, 6]) {
    places.push({ ...g, ...(await g.addPremises({ name: `Place ${number}` })) });
  }
  const [, overtaken, selfScored] = places;
  await raiseCorrection(g);
  await makeAppointment(g);
  await g.lead.post('/api/admin/templates', { items: ITEMS });

  await signIn(page, g.officer, '/premises');
  await expect(main(page).getByText('Ready for work offline')).toBeVisible();
  await readyForOffline(page);
  await context.setOffline(true);

  for (const [index, { premises }] of places.entries()) {
    await page.goto('/premises');
    await expect(main(page).getByText('No connection. This copy was saved')).toBeVisible();
    await openPremises(page, premises.name);
    await startFollowUp(page);
    if (index === 0) await expect(itemCard(page, 'B01')).toContainText(LAPSED);
    await evaluate(page, { general: 90, basic: index === 2 ? { B02: 'noncompliant' } : {} });
    await expect(main(page).getByText('Will send when online').first()).toBeVisible();
  }
  await page.goto('/premises');
  await expect(premisesRow(page, 'Place 1')).toContainText('Evaluation waiting to send');
  await expectAccessible(page);

  const newer = await makeReport(overtaken, { type: 'followUp', general: 70, by: g.lead });
  await makeReport(selfScored, { general: 98 });
  await context.setOffline(false);

  const sent = async () => {
    const { items } = (await g.officer.get('/api/reports?type=followUp')).body;
    return items.filter(({ total }) => total === 90).map(({ premisesName }) => premisesName);
  };
  await expect.poll(async () => (await sent()).length).toBe(6);
  await expect(main(page).getByText(/waiting to send/i)).toHaveCount(0);
  expect((await sent()).sort()).toEqual(places.map(({ premises }) => premises.name));

  const { body } = await g.officer.get(`/api/premises/${overtaken.premises.id}`);
  expect(body).toMatchObject({ lastTotal: 70, officerReportId: newer.id });
  await page.getByRole('tab', { name: 'Ineligible' }).click();
  await searchField(page).fill('place 3');
  await expect(premisesRow(page, 'Place 3')).toContainText(
    /98\s*Eligible\s*Self-assessment.*90\s*Ineligible\s*Follow-up evaluation/,
  );
});

test('a finding is fixed and verified, and the next follow-up shows it resolved or repeated', async ({
  page,
  openDevice,
  server,
}) => {
  test.slow();
  const g = await server.government({ items: ITEMS });
  const detail = `/premises/${g.premises.id}`;
  const owner = await openDevice(g.operator);
  const card = (device, item) => device.getByRole('group', { name: item.title, exact: true });

  await signIn(page, g.officer, detail);
  await startFollowUp(page);
  await evaluate(page, {
    basic: { B01: 'noncompliant', B02: 'correction' },
    extras: { B01: { note: LAPSED, correctBy: '2099-01-01' } },
  });
  const firstReport = page.url();

  await expect(main(owner).getByText(LAPSED)).toBeVisible();
  await button(owner, 'Open To do').click();
  for (const item of [B01, B02]) {
    await button(card(owner, item), 'Mark as fixed').click();
    await owner.getByLabel('What did you do?').fill(`Saw to ${item.code}`);
    if (item === B01) {
      const chooser = owner.waitForEvent('filechooser');
      await owner.getByRole('button', { name: /^Choose photos/ }).click();
      const buffer = await plainPicture(64, 48).jpeg().toBuffer();
      await (await chooser).setFiles({ name: 'fix.jpg', mimeType: 'image/jpeg', buffer });
      await expect(owner.getByText('Photos (optional): 1 of 3')).toBeVisible();
      await expectAccessible(owner);
    }
    await button(owner, 'Send to the officer').click();
    await expect(card(owner, item)).toContainText('Fixed, awaiting verification');
  }

  await page.goto(`${detail}/corrections`);
  await expect(card(page, B01)).toContainText(
    new RegExp(`Before.*${LAPSED}.*After.*Saw to B01`, 's'),
  );
  await expect(card(page, B01).getByRole('button', { name: /^Photo 1: After/ })).toBeVisible();
  await expectAccessible(page);
  for (const item of [B01, B02]) {
    await button(card(page, item), 'Verify').click();
    await button(page, 'Confirm as verified').click();
    await expect(card(page, item)).toBeHidden();
  }
  await expect(main(owner).getByText('Nothing is waiting for you')).toBeVisible();
  await page.goto(firstReport);
  await expect(main(page).getByText('Corrections verified')).toBeVisible();
  await expect(main(page).getByText('Ineligible', { exact: true }).first()).toBeVisible();

  await page.goto(detail);
  await startFollowUp(page);
  await evaluate(page, { basic: { B02: 'correction' } });
  await expect(page.getByRole('group', { name: /^Resolved/ })).toContainText(B01.title);
  await expect(page.getByRole('group', { name: /^Still open/ })).toContainText(B02.title);
  await expect(main(page).getByText('Repeat').first()).toBeVisible();
  await expect(card(owner, B02)).toContainText('To fix');
});

test('a reopening that fails keeps its words, and then reaches the operator', async ({
  page,
  openDevice,
  server,
  government: g,
}) => {
  const { correction } = await raiseCorrection(g);
  await g.operator.post(`/api/corrections/${correction.id}/status`, {
    status: 'fixed',
    note: 'Done',
  });
  const path = `/premises/${g.premises.id}/corrections`;
  await signIn(page, g.officer, path);
  await button(page, 'Reopen').click();
  await page.getByLabel('What is still wrong?').fill('One card is missing');
  await page.getByLabel('New date to correct by').fill('2099-02-01');
  server.fault('lostReply', { method: 'POST', path: '/status$' });
  await button(page, 'Send back to the operator').click();
  await expect(main(page).getByRole('alert')).toBeVisible();
  server.clearFaults();
  await button(page, 'Send back to the operator').click();
  await expect(button(page, 'Verify')).toBeVisible();
  expect((await correctionsOf(g))[0].history).toHaveLength(3);

  const owner = await openDevice(g.operator, { path });
  await expect(main(owner)).toContainText(/Correct by 1 Feb 2099.*One card is missing/s);
  await owner.goto('/home');
  await expect(main(owner)).toContainText('Reopened by the officer: One card is missing');
});
