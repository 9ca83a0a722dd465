import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { findTestBrowser } from '../support/chromium.js';
import { expect, signInByForm, test } from '../support/test.js';
import { openStep, storeDraft, submitWizard } from '../support/wizard.js';

// Browsers trust loopback as they do HTTPS, but not another name for it.
const HOST = 'office-server.test';

test.use({
  launchOptions: {
    executablePath: findTestBrowser(),
    args: ['--no-proxy-server', `--host-resolver-rules=MAP ${HOST} 127.0.0.1`],
  },
});

test('the main job works over plain HTTP, within the content policy', async ({
  page,
  server,
  government,
}) => {
  const origin = server.url.replace('127.0.0.1', HOST);
  const violations = [];
  await page.exposeFunction('noteViolation', (text) => violations.push(text));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      globalThis.noteViolation(`${violatedDirective} ${blockedURI}`),
    ),
  );

  await page.goto(origin);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await signInByForm(page, government.operator);
  await page.getByRole('button', { name: 'New assessment' }).click();
  await expect(page).toHaveURL(/\/assessments\/[0-9a-f-]{36}/);

  // A new page has only the cookie to sign in with.
  await page.goto(
    origin + (await storeDraft(government, completeAnswers(government.template.items))),
  );
  await openStep(page, 'Review');
  await submitWizard(page);
  const totals = async () =>
    (await government.officer.get('/api/reports')).body.items.map(({ total }) => total);
  await expect.poll(totals).toEqual([100]);
  expect(violations).toEqual([]);
});
