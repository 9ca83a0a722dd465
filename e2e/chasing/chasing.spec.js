import { makeAppointment } from '../../server/test/support/appointments.js';
import { planVisit } from '../../server/test/support/visits.js';
import { button, main, shown } from '../support/locators.js';
import { savedFile, sharedText, watchOutput } from '../support/output.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const STARTS_AT = '2099-03-10T01:00:00.000Z';
const PLACE = { phone: '02-555-0101', address: '12 River Road' };

test('an officer chases an unconfirmed visit, and the owner confirms it and saves it', async ({
  page,
  server,
  openDevice,
}) => {
  const g = await server.government({ premises: PLACE });
  await g.lead.patch('/api/admin/government', { phone: '02-120' });
  await makeAppointment(g, { startsAt: STARTS_AT });
  await watchOutput(page);
  await signIn(page, g.officer);
  await button(page, 'To chase').click();
  await expect(button(page, 'Call: Sample Kitchen')).toBeVisible();
  await page.getByRole('radio', { name: '한국어' }).click();
  const message = await sharedText(page, 'Copy message');
  expect(message).toContain('2099년 3월 10일 10:00에 방문');
  expect(message).toContain(`${server.url}/schedule\n문의: 02-120`);

  await page.getByRole('checkbox', { name: /^Contacted today/ }).click();
  await expect(shown(page, 'By Field Officer')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: /^Contacted today/ })).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'to-chase');

  const owner = await openDevice(g.operator, { path: '/schedule?month=2099-03' });
  await screenshot(owner, 'owner-schedule');
  await button(owner, 'Details').click();
  await expect(main(owner)).toContainText(/With Field Officer.*12 River Road.*02-120/);
  await button(owner, 'Confirm').click();
  await expect(shown(page, 'Nobody to chase here')).toBeVisible();
  const { name, bytes } = await savedFile(owner, 'Add to calendar');
  expect(name).toBe('Kitchen-cleaning-2099-03-10.ics');
  expect(String(bytes)).toMatch(/DTSTART:20990310T010000Z.*STATUS:CONFIRMED/s);
  await screenshot(owner, 'owner-appointment');

  await page.getByRole('tab', { name: /^Not assessed/ }).click();
  await expect(shown(page, /Field Officer was in touch today/)).toBeVisible();
});

test('a clash is warned of, and only an official hears of other premises and plans', async ({
  page,
  government: g,
  openDevice,
}) => {
  const consultant = await g.addConsultant(g.premises);
  const { premises } = await g.addPremises({ name: 'Next Door' });
  await makeAppointment(g, { startsAt: '2099-03-10T01:30:00.000Z', premisesId: premises.id });
  await planVisit(g, { date: '2099-03-10' });
  const path = `/appointments/${(await makeAppointment(g, { startsAt: STARTS_AT })).id}`;
  await signIn(page, g.officer, path);
  await expect(shown(page, /^10:30.* · Next Door/)).toBeVisible();
  await expect(shown(page, 'also has 1 visit planned for that day')).toBeVisible();
  await screenshot(page, 'clash', [{ width: 390, height: 1500 }]);

  for (const account of [g.operator, consultant]) {
    const device = await openDevice(account, { path });
    await expect(shown(device, 'With Field Officer')).toBeVisible();
    await device.waitForLoadState('networkidle');
    await expect(main(device)).not.toContainText(/Next Door|planned|another appointment/);
  }

  await page.getByLabel('Time', { exact: true }).fill('12:00');
  await expect(main(page)).not.toContainText('Next Door');
  await page.getByLabel('Time', { exact: true }).fill('11:15');
  await expect(shown(page, /^10:30.* · Next Door/)).toBeVisible();
});
