import { makeAppointment } from '../../server/test/support/appointments.js';
import { recordSession } from '../../server/test/support/consulting.js';
import { makeReport } from '../../server/test/support/reports.js';
import { radio } from '../support/consulting.js';
import { button, main } from '../support/locators.js';
import { sharedText, watchOutput } from '../support/output.js';
import { openPremises, premisesRow } from '../support/premises.js';
import { expect, openMainScreen, signIn, test } from '../support/test.js';

const READY = /^Ready for work offline/;

test('a copy that says it is ready holds the latest decision, corrections and today’s visit', async ({
  page,
  server,
  government: g,
}) => {
  const decide = (designation, reason) =>
    g.lead.put(`/api/premises/${g.premises.id}/designation`, { designation, reason });
  await decide('designated', 'Kept after review');
  await signIn(page, g.officer, `/premises/${g.premises.id}`);
  await expect(button(page, 'Manage designation')).toBeVisible();
  await page.goto('/premises');
  await expect(main(page).getByText(READY)).toBeVisible();

  const finding = {
    basic: { B01: 'correction' },
    extras: { B01: { note: 'Two are out of date' } },
  };
  await makeReport(g, { type: 'followUp', ...finding });
  await makeAppointment(g, {
    programme: 'organising',
    startsAt: new Date(Date.now() + 60_000).toISOString(),
  });
  await decide('revoked', 'Pests');
  await expect(premisesRow(page, g.premises.name)).toContainText(/revoked/i);
  await expect(main(page).getByText(READY)).toBeVisible();
  server.fault('offline');
  await page.reload();

  await openPremises(page, g.premises.name);
  await expect(
    main(page)
      .getByText(/revoked/i)
      .first(),
  ).toBeVisible();
  await expect(main(page).getByText(/Pests/)).toBeVisible();
  await expect(page.getByText(/Kept after review/)).toHaveCount(0);
  await expect(button(page, /^Staff health checks.*To fix/)).toBeVisible();
  await button(page, 'Record consulting session').click();
  await expect(radio(page, 'Kitchen organising')).toBeChecked();
});

test('a record written offline finds today’s visit, hours after its time', async ({
  page,
  server,
  government: g,
}) => {
  const hourIn = (timeZone) =>
    Number(new Date().toLocaleTimeString('en-GB', { timeZone, hour: '2-digit' }));
  const timeZone = ['Asia/Seoul', 'America/Sao_Paulo'].find(
    (one) => hourIn(one) >= 8 && hourIn(one) < 22,
  );
  await g.lead.patch('/api/admin/government', { timeZone });
  const startsAt = new Date(Date.now() - 5 * 3_600_000).toISOString();
  await makeAppointment(g, { programme: 'organising', startsAt });
  await signIn(page, g.officer, '/premises');
  await expect(main(page).getByText(READY)).toBeVisible();
  server.fault('offline');
  await openPremises(page, g.premises.name);
  await button(page, 'Record consulting session').click();
  await expect(radio(page, 'Kitchen organising')).toBeChecked();
});

test('progress can be shared offline', async ({ page, server, government: g }) => {
  await recordSession(g);
  await watchOutput(page);
  const cached = page.waitForResponse(/consulting-progress/);
  await signIn(page, g.operator);
  await openMainScreen(page, 'Schedule');
  await cached;
  server.fault('offline');
  expect(await sharedText(page, 'Share progress and schedule')).toContain('In progress');
});
