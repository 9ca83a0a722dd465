import { button, main } from '../support/locators.js';
import { DESKTOP, expect, expectAccessible, signIn, SMALL_PHONE, test } from '../support/test.js';

test('a lead officer is told of an old backup, a full disk and a restore', async ({
  page,
  server,
  government: g,
}) => {
  await signIn(page, g.lead, '/admin');
  await expect(main(page).getByText('None yet')).toBeVisible();
  await expect(main(page).getByRole('status')).toHaveCount(0);

  const takenAt = '2026-01-04T18:10:00.000Z';
  await server.db.insertInto('backups').values({ takenAt }).execute();
  server.app.lastRestore = {
    id: 'one',
    backupTakenAt: takenAt,
    restoredAt: new Date().toISOString(),
  };
  server.app.disk.state = async () => 'full';
  await page.reload();
  await expect(main(page).getByText('5 Jan 2026 03:10', { exact: true })).toBeVisible();
  await expect(main(page).getByRole('alert')).toContainText('The server’s disk is full');
  await expect(main(page).getByText('The last backup is old')).toBeVisible();
  await expectAccessible(page, [DESKTOP, SMALL_PHONE]);

  await page.goto('/');
  await expect(
    main(page).getByText(/^What was entered between 5 Jan 2026 03:10 and/),
  ).toBeVisible();
  await button(page, 'I have checked').click();
  await page.reload();
  await expect(main(page).getByText('The last backup is old')).toBeVisible();
  await expect(main(page).getByText('The server was restored from a backup')).toHaveCount(0);
});
