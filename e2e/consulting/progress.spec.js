import { makeAppointment } from '../../server/test/support/appointments.js';
import { recordSession } from '../../server/test/support/consulting.js';
import { uploadPhoto } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main } from '../support/locators.js';
import { printedPage, savedFile, sharedText, watchOutput } from '../support/output.js';
import { DESKTOP, expect, expectAccessible, signIn, SMALL_PHONE, test } from '../support/test.js';

const SHARE = 'Share progress and schedule';

test.beforeEach(({ page }) => watchOutput(page));

test('a record dated 1 March is read as 1 March in Los Angeles', async ({
  government: g,
  openDevice,
}) => {
  const { findings } = await recordSession(g, { date: '2026-03-01' });
  const page = await openDevice(g.operator, {
    path: '/history',
    timezoneId: 'America/Los_Angeles',
  });
  await watchOutput(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: '1 Mar 2026' })).toBeVisible();
  await page.getByRole('button', { name: findings }).click();
  await expect(main(page).getByText('1 Mar 2026', { exact: true })).toBeVisible();
  expect(await sharedText(page)).toContain('Date of visit: 1 Mar 2026');
});

test('what an officer typed is the same on screen, in print and in the shared text', async ({
  page,
  government: g,
}) => {
  const typed = '<script>alert(1)</script> {{count}} $t(x)';
  const { id } = await recordSession(g, { step: typed, findings: typed });
  await signIn(page, g.operator, `/consulting/${id}`);
  await expect(main(page).getByText(typed, { exact: true })).toHaveCount(2);
  expect(await sharedText(page)).toContain(`[Findings]\n${typed}`);
  const printed = await printedPage(page);
  await expect(printed.getByText(typed, { exact: true })).toHaveCount(2);
});

test('Home tells of unread records, and an officer’s report is new until it is opened', async ({
  page,
  government: g,
}) => {
  await recordSession(g, { findings: 'The older visit' });
  await uploadPhoto(g.officer, { id: 'hood', premisesId: g.premises.id });
  await recordSession(g, { date: '2026-03-08', findings: 'The newer visit', photoIds: ['hood'] });
  await makeReport(g, { type: 'followUp' });
  await signIn(page, g.operator);
  await expect(page.getByRole('link', { name: 'History, 3 new' })).toBeVisible();
  await button(page, 'Read them').click();
  await expect(page.getByRole('button', { name: 'The newer visit' })).toBeVisible();
  const report = page.getByRole('button', { name: /^Follow-up/ });
  await expect(report).toContainText('New');
  await expectAccessible(page);
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  const marked = page.waitForResponse(/\/read$/);
  await report.click();
  await marked;
  await page.goBack();
  await expect(report).not.toContainText('New');
});

test('an operator sees the four programmes with their steps, and shares only their own', async ({
  page,
  government: g,
}) => {
  await recordSession(g);
  await recordSession(g, { programme: 'organising', step: 'Shelving', final: true });
  await recordSession(g, { premises: (await g.addPremises({ name: 'Next Door' })).premises });
  await makeAppointment(g, { startsAt: '2040-05-02T01:30:00Z' });
  await signIn(page, g.operator, '/programmes');

  await expect(main(page).getByText('Not started')).toHaveCount(2);
  await expect(main(page).getByRole('listitem')).toContainText([
    'Diagnosis1 Mar 2026',
    'ImprovementTo come',
    'RecheckTo come',
    'Shelving1 Mar 2026',
  ]);
  await expectAccessible(page);
  const [, ...premises] = (await sharedText(page, SHARE)).split('\n\n');
  expect(premises.map((text) => text.split('\n'))).toEqual([
    [
      g.premises.name,
      '- Kitchen cleaning: In progress (Diagnosis · 1 Mar 2026)',
      '- Kitchen organising and storage: Completed (Shelving · 1 Mar 2026)',
      '- Appointment: 2 May 2040 10:30 · Kitchen cleaning (Proposed)',
    ],
  ]);
});

test('an officer lists the premises under consulting, and shares a long list as a summary and a file', async ({
  page,
  government: g,
}) => {
  const count = 505;
  await recordSession(g, { final: true });
  for (let number = 1; number < count; number += 1) {
    const { premises } = await g.addPremises({ name: `Stall ${number}` });
    await recordSession(g, { premises });
  }
  await makeAppointment(g, { startsAt: '2040-05-02T01:30:00Z' });
  await signIn(page, g.officer, '/consulting');
  await expect(page.getByRole('tab', { name: 'Enrolled 504' })).toBeVisible();
  await expect(
    main(page).getByText(/^Sample Kitchen · Kitchen cleaning · 2 May 2040/),
  ).toBeVisible();
  await page.getByRole('button', { name: SHARE }).click();
  expect(await sharedText(page, 'Share summary')).toMatch(
    /In progress: 504 premises\nCompleted: 1 premises\n\nNext appointments\n- .*2 May 2040 10:30/,
  );
  const { bytes } = await savedFile(page, 'Save whole list');
  expect(String(bytes).match(/^- Kitchen cleaning/gm)).toHaveLength(count);
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: 'Ended' }).click();
  await expect(page.getByRole('button', { name: /^Stall/ })).toHaveCount(0);
  await expectAccessible(page, [DESKTOP, SMALL_PHONE]);
  await page.getByRole('button', { name: /^Sample Kitchen.*Diagnosis/ }).click();
  await button(page, 'Premises detail').click();
  await expect(page.getByRole('heading', { name: 'Consulting progress' })).toBeVisible();
});

test('a burst of 100 submissions causes a few refetches on an officer’s screen', async ({
  page,
  server,
  government: g,
}) => {
  const socket = page.waitForEvent('websocket').then((live) => live.waitForEvent('framereceived'));
  await signIn(page, g.officer, '/reports');
  await socket;
  await expect(main(page).getByText('No reports', { exact: true })).toBeVisible();
  const fetches = () => server.requests.filter(({ url }) => url.startsWith('/api/reports')).length;
  const before = fetches();
  for (let sent = 1; sent < 100; sent += 1) await makeReport(g);
  await makeReport(g, { general: 83.5 });
  await expect(main(page).getByText('83.5')).toBeVisible();
  expect(fetches() - before).toBeLessThanOrEqual(10);
});
