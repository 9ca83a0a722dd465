import { dayIn, decide } from '../../server/test/support/designation.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, shown, textbox } from '../support/locators.js';
import { pageCount, pdfOf, printedPage, watchOutput } from '../support/output.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const dialog = (page) => page.getByRole('dialog').last();

test('an owner applies, withdraws, applies again and is declined with a reason', async ({
  page,
  server,
  openDevice,
}) => {
  const g = await server.government({ premises: { designation: 'none' } });
  await makeReport(g, { general: 88 });
  const owner = await openDevice(g.operator, { path: `/premises/${g.premises.id}/designation` });
  await signIn(page, g.officer, '/designation-requests');
  async function apply(note) {
    await button(owner, 'Apply for designation').click();
    await textbox(owner, 'Note for the office (optional)').fill(note);
    await button(owner, 'Send request').dblclick();
    await expect(shown(page, note)).toBeVisible();
  }

  await apply('By mistake');
  await button(owner, 'Withdraw the request').click();
  await button(owner, 'Withdraw it').click();
  await expect(shown(page, 'No requests are waiting')).toBeVisible();
  await apply('Mornings suit us.');
  await screenshot(page, 'requests');
  await shown(page, 'Mornings suit us.').click();
  await expect(page.getByRole('button', { name: /88/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'request');

  await button(page, 'Decline the request').click();
  await button(page, 'Send the refusal').click();
  await expect(dialog(page).getByText('This is required.')).toBeVisible();
  await dialog(page).getByRole('textbox').fill('The hood is still greasy.');
  await button(page, 'Send the refusal').click();
  await expect(shown(owner, 'Reason: The hood is still greasy.')).toBeVisible();
  await expect(button(owner, 'Apply for designation')).toBeVisible();
  await expect(shown(page, /^Field Officer declined the last request/)).toBeVisible();
  await screenshot(owner, 'declined');
});

test('a certificate is one page in each language, and a stale screen cannot print it', async ({
  page,
  server,
}) => {
  const g = await server.government({
    name: '서울특별시 한빛구',
    premises: {
      ...{ name: '새벽별 국밥 <b>', address: '서울특별시 한빛구 강변로 12, 1층' },
      ...{ designationNo: '한빛-2025-14', designatedFrom: dayIn(-30), validUntil: dayIn(700) },
    },
  });
  const path = `/api/admin/premises/${g.premises.id}`;
  await watchOutput(page);
  await page.routeWebSocket(/live/, () => {});
  await signIn(page, g.operator, `/premises/${g.premises.id}/designation`);
  async function printed(name, file) {
    const sheet = await printedPage(page, name);
    await page.emulateMedia({ media: 'print' });
    const overflow = await sheet
      .locator('.face')
      .evaluate((face) => face.scrollHeight - face.clientHeight);
    expect([pageCount(await pdfOf(page, file)), overflow]).toEqual([1, 0]);
    await page.emulateMedia({ media: null });
    return sheet;
  }

  await expect(await printed('Print the certificate', 'certificate-en')).toContainText(
    /No\. 한빛-2025-14.*새벽별 국밥 <b>.*Term of designation.*한빛구/s,
  );
  await expect(await printed('Print in Korean', 'certificate-ko')).toContainText('안심식당 지정증');
  await screenshot(page, 'designated');
  await g.lead.patch(path, { name: '가'.repeat(100), address: '나'.repeat(200) });
  await expect(await printed('Print the certificate', 'certificate-long')).toContainText('가가가');

  await decide(g, { designation: 'revoked' });
  await button(page, 'Print the certificate').click();
  await expect(page.getByText(/there is no certificate to print/)).toBeVisible();
  await page.reload();
  await expect(main(page)).toContainText('Revoked');
  await expect(button(page, 'Print the certificate')).toHaveCount(0);
});
