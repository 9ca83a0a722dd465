// A whole programme, with the owner's and the officer's screens open side by side. How long
// each step took to show on the other screen is noted on the test: `--reporter=json` lists it.
import { makeReport } from '../../server/test/support/reports.js';
import {
  entryOf,
  proposeNextVisit,
  saveRecord,
  tickThing,
  writeVisit,
} from '../support/consulting.js';
import { button, shown, textbox } from '../support/locators.js';
import { pageCount, pdfOf, printedPage, watchOutput } from '../support/output.js';
import { thumbnails } from '../support/photos.js';
import { expect, openMainScreen, PHONE, screenshot, signIn, test } from '../support/test.js';

const FILTERS = 'Soak the hood filters';
const TUBS = 'Date each tub';
const BOARDS = 'Buy a red board';

/** Does `act` on one screen, after which the other shows `sign` with no touch. */
async function crosses(type, act, sign) {
  await expect(sign).toBeHidden();
  const start = performance.now();
  const seen = expect(sign)
    .toBeVisible()
    .then(() => Math.round(performance.now() - start));
  const [ms] = await Promise.all([seen, act()]);
  test.info().annotations.push({ type, description: `${ms} ms` });
}

const press = (page, name) => () => button(page, name).click();

test('from an application for a programme to the certificate on the wall', async ({
  page: officer,
  server,
  openDevice,
}) => {
  test.slow();
  const g = await server.government({
    premises: { designation: 'none', address: '12 River Road' },
  });
  const owner = await openDevice(null, { viewport: PHONE });
  await Promise.all([officer, owner].map(watchOutput));
  await signIn(owner, g.operator, '/programmes');
  await signIn(officer, g.officer);
  const task = (name) => officer.getByRole('link', { name: new RegExp(name) });

  await test.step('apply and enrol', async () => {
    await button(owner, 'Apply: Designation consulting').click();
    await textbox(owner, 'Note (optional)').fill('We would like to pass this year.');
    await shown(officer, 'Nothing to verify or decide').waitFor();
    await crosses('apply', press(owner, 'Send application'), task('Applications for a programme'));
    await task('Applications for a programme').click();
    await button(officer, 'Accept').click();
    await crosses('enrol', press(officer, 'Accept and enrol'), shown(owner, /^Enrolled on/));
  });

  async function visit(name, contents, sign) {
    await officer.goto(`/premises/${g.premises.id}`);
    await writeVisit(officer, { photo: true, ...contents });
    await crosses(name, () => saveRecord(officer), sign);
  }

  await test.step('three visits', async () => {
    await owner.goto('/to-do');
    await visit(
      'visit 1',
      { findings: 'Greasy hood', things: [FILTERS, TUBS] },
      entryOf(owner, TUBS),
    );
    const toConfirm = owner.getByRole('link', { name: 'Schedule, 1 to confirm' });
    await crosses('next appointment', () => proposeNextVisit(officer), toConfirm);
    const ticked = entryOf(officer, TUBS).getByText('Ticked by the operator');
    await crosses('tick', () => tickThing(owner, TUBS, { photo: true }), ticked);
    await expect(thumbnails(entryOf(officer, TUBS))).toBeEnabled();

    const second = { findings: 'Clean hood', done: [FILTERS], things: [BOARDS], pair: true };
    await visit('visit 2', second, entryOf(owner, BOARDS));

    await owner.goto('/programmes');
    await shown(owner, /^Enrolled on/).waitFor();
    const last = { findings: 'All in place', done: [BOARDS], final: true };
    await visit('visit 3', last, button(owner, 'Closing report'));
  });

  await test.step('the closing report', async () => {
    await button(owner, 'Closing report').click();
    await shown(owner, 'What was done (3 of 3)').waitFor();
    await officer.goto(owner.url());
    for (const page of [owner, officer]) {
      await expect(await printedPage(page)).toContainText(/Greasy hood.*Clean hood.*All in place/s);
    }
  });

  await test.step('the request', async () => {
    await Promise.all([owner.goto('/history'), officer.goto('/dashboard')]);
    for (const findings of ['Greasy hood', 'Clean hood', 'All in place']) {
      await shown(owner, findings).click();
      await button(owner, 'Print').waitFor();
      await button(owner, 'Back').click();
    }
    await openMainScreen(owner, 'Home');
    const assess = () => makeReport(g, { general: 92 });
    await crosses('eligible result', assess, button(owner, 'Apply for designation'));
    await screenshot(owner, 'home-apply', [PHONE]);
    await button(owner, 'Apply for designation').click();
    await crosses('request', press(owner, 'Send request'), task('Requests for designation'));
    await expect(shown(owner, 'The office has your request')).toBeVisible();
    await screenshot(officer, 'today-request', [officer.viewportSize()]);
    await task('Requests for designation').click();
    await textbox(officer, 'Reason').fill('Met the criteria at the last visit.');
    const decide = press(officer, 'Save the decision');
    await crosses('designation', decide, shown(owner, 'Your request was granted'));
    await expect(button(owner, 'Print in Korean')).toBeInViewport({ ratio: 1 });
    await screenshot(owner, 'home-granted', [PHONE]);
  });

  await test.step('the certificate', async () => {
    for (const page of [owner, officer]) {
      await expect(await printedPage(page, 'Print the certificate')).toContainText(
        /No\. \d{4}-001.*Sample Kitchen.*12 River Road.*Term of designation.*Riverside District/s,
      );
      expect(pageCount(await pdfOf(page, 'certificate'))).toBe(1);
    }
  });
});
