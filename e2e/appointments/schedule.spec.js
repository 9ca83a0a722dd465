import { addDays, dayInZone, instantInZone } from '../../rules/calendar.js';
import { inDays, makeAppointment } from '../../server/test/support/appointments.js';
import { button, main } from '../support/locators.js';
import { PHONE, expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const ZONE = 'Asia/Seoul';
const DAY = addDays(dayInZone(Date.now(), ZONE), 40);
const SCHEDULE = `/schedule?month=${DAY.slice(0, 7)}`;
const at = (time) => instantInZone(DAY, time, ZONE);

const status = (page, label) => main(page).getByText(label, { exact: true });
const stored = async ({ officer }) => (await officer.get('/api/appointments')).body.items;

async function fillVisit(page, time) {
  await page.getByRole('radio', { name: 'Kitchen cleaning' }).click();
  await page.getByLabel('Date', { exact: true }).fill(DAY);
  await page.getByLabel('Time', { exact: true }).fill(time);
}

test('acceptance 8: the operator confirms a proposal, and an edit of the time proposes it again', async ({
  page,
  government,
  openDevice,
}) => {
  await signIn(page, government.officer, '/schedule');
  await expect(main(page).getByText('No appointments this month')).toBeVisible();
  await button(page, 'New appointment').click();
  await button(page, 'Propose appointment').click();
  await expect(main(page).getByText('Choose one from the list.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Premises:/ }).click();
  await page.getByRole('dialog').getByText('Sample Kitchen').click();
  await fillVisit(page, '14:30');
  await page.getByLabel('Note for the operator').fill('About an hour.');
  await screenshot(page, 'appointment-new');
  await button(page, 'Propose appointment').click();
  await expect(page).toHaveURL(SCHEDULE);
  await expect(status(page, 'Proposed')).toBeVisible();

  const phone = await openDevice(government.operator, { path: SCHEDULE });
  await expect(main(phone).getByText('About an hour.')).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'schedule-operator');
  await button(phone, 'Confirm').click();
  await expect(status(page, 'Confirmed')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /14:30 · Sample Kitchen/ }).click();
  await main(page).getByLabel('Time', { exact: true }).fill('16:00');
  await expectAccessible(page);
  await screenshot(page, 'appointment-edit');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('button', { name: /16:00.*Proposed/ })).toBeVisible();
  await expect(status(phone, 'Proposed')).toBeVisible();
  expect(await stored(government)).toMatchObject([{ startsAt: at('16:00'), status: 'proposed' }]);
});

test('on Home, the operator asks for another time, and the note outlasts a failed send and a turn of the phone', async ({
  page,
  government,
  server,
}) => {
  await makeAppointment(government, { startsAt: inDays(2) });
  await signIn(page, government.operator);
  await button(page, 'Ask for another time').click();
  await button(page, 'Send request').click();
  await expect(page.getByRole('dialog').getByText('This is required.')).toBeVisible();

  server.fault(503, { path: '/status$', times: 1 });
  await page.getByLabel('When would suit you?').fill('After 3 pm');
  await button(page, 'Send request').click();
  await expect(page.getByRole('dialog').getByText('The server has a problem')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'reschedule');
  await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await button(page, 'Send request').click();
  await expect(status(page, 'Another time requested')).toBeVisible();
  expect(await stored(government)).toMatchObject([{ operatorNote: 'After 3 pm' }]);
});

test('confirming a time that has since changed shows the new one', async ({
  page,
  government,
  server,
}) => {
  server.fault('offline', { path: '^/api/live' });
  const { id } = await makeAppointment(government, { startsAt: at('10:00') });
  await signIn(page, government.operator, SCHEDULE);
  await expect(status(page, '10:00')).toBeVisible();
  await government.officer.patch(`/api/appointments/${id}`, { startsAt: at('17:00') });
  await button(page, 'Confirm').click();
  await expect(main(page).getByText(/Now: .* 17:00/)).toBeVisible();
  await expect(status(page, '17:00')).toBeVisible();
  await button(page, 'Look again and decide').click();
  await button(page, 'Confirm').click();
  await expect(status(page, 'Confirmed')).toBeVisible();
});

test("from another zone and after a lost reply, one visit is made at the government's time, then closed", async ({
  government,
  server,
  openDevice,
}) => {
  const path = `/appointments/new?premisesId=${government.premises.id}`;
  const page = await openDevice(government.officer, { path, timezoneId: 'America/Los_Angeles' });
  await fillVisit(page, '00:30');
  await expect(main(page).getByText('Times are in the Asia/Seoul time zone.')).toBeVisible();
  server.fault('lostReply', { method: 'POST', path: '^/api/appointments$' });
  await button(page, 'Propose appointment').click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  server.clearFaults();
  await button(page, 'Propose appointment').click();
  await page.getByRole('button', { name: /00:30 \(Asia\/Seoul\)/ }).click();
  expect(await stored(government)).toMatchObject([{ startsAt: at('00:30') }]);

  await button(page, 'Mark as confirmed').click();
  await button(page, 'Mark as done').click();
  await button(page.getByRole('dialog'), 'Mark as done').click();
  await expect(status(page, 'Done')).toBeVisible();
  await expect(button(page, 'Save changes')).toBeHidden();
  await button(page, 'Cancel appointment').click();
  await button(page.getByRole('dialog'), 'Cancel appointment').click();
  await expect(status(page, 'Cancelled')).toBeVisible();
});
