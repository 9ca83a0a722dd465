import { inDays, makeAppointment } from '../../server/test/support/appointments.js';
import { radio, saveRecord, writeRecord } from '../support/consulting.js';
import { button, main } from '../support/locators.js';
import { expect, screenshot, signIn, test } from '../support/test.js';

const stored = async (g, { id }) => (await g.officer.get(`/api/appointments/${id}`)).body;

test('a double tap only confirms, and a changed time is saved before it is confirmed', async ({
  page,
  government: g,
}) => {
  const visit = await makeAppointment(g);
  await signIn(page, g.officer, `/appointments/${visit.id}`);
  const { x, y, width, height } = await button(page, 'Mark as confirmed').boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await tap();
  await expect(button(page, 'Mark as done')).toBeEnabled();
  await tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Mark as done').click();
  await button(page, 'Not yet').click();
  await screenshot(page, 'appointment-confirmed');
  expect((await stored(g, visit)).status).toBe('confirmed');

  await main(page).getByLabel('Date', { exact: true }).fill('2040-05-01');
  await main(page).getByLabel('Time', { exact: true }).fill('09:00');
  await expect(button(page, 'Mark as done')).toBeDisabled();
  await button(page, 'Save and mark as confirmed').click();
  await expect(page).toHaveURL('/schedule?month=2040-05');
  const startsAt = '2040-05-01T00:00:00.000Z';
  expect(await stored(g, visit)).toMatchObject({ status: 'confirmed', startsAt });
  await screenshot(page, 'schedule-other-month');
  await button(page, 'Today').click();
  await expect(main(page).getByText('May 2040')).toBeHidden();
});

test('the nearest visits are listed, and the operator is not asked about one that is over', async ({
  page,
  openDevice,
  government: g,
}) => {
  const notes = [1, 2, 3, 4, 5, 6, 7].map((day) => `In ${day} days`);
  const [first, second] = await Promise.all(
    notes.map((note, index) => makeAppointment(g, { note, startsAt: inDays(index + 1) })),
  );
  await g.officer.patch(`/api/appointments/${first.id}`, { programme: 'organising' });
  const request = { status: 'rescheduleRequested', operatorNote: 'We are closed then' };
  await g.operator.post(`/api/appointments/${second.id}/status`, request);
  await g.officer.patch(`/api/appointments/${second.id}`, { startsAt: inDays(2.5) });
  await makeAppointment(g, { note: 'Missed', startsAt: inDays(-2) });

  await signIn(page, g.officer, `/premises/${g.premises.id}`);
  await expect(main(page).getByText(/^In \d days$/)).toHaveText(notes.slice(0, 5));
  await expect(main(page).getByText(/^Earlier note from the operator, about/)).toBeVisible();

  await writeRecord(page, 'Came a day early');
  await page.getByRole('radio', { name: /Kitchen organising and storage · Proposed/ }).click();
  await expect(radio(page, 'Kitchen organising')).toBeChecked();
  await saveRecord(page);
  await expect.poll(async () => (await stored(g, first)).recorded).toBe(true);

  const owner = await openDevice(g.operator, { path: `/premises/${g.premises.id}` });
  await expect(main(owner).getByText('Visit recorded')).toBeVisible();
  await expect(main(owner).getByText('Time passed, not confirmed')).toBeVisible();
  await expect(button(owner, 'Confirm')).toHaveCount(5);
});
