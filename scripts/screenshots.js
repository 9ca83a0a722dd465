// With no argument, writes the manual's pictures to docs/screenshots/. Given a folder, writes
// every screen and the main dialogs there, in each role, at each width, in both languages.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import buildWebApp from '../e2e/support/build.js';
import { findChromium } from '../e2e/support/chromium.js';
import { DESKTOP, PHONE, SMALL_PHONE, TABLET } from '../e2e/support/screens.js';
import { signIn } from '../e2e/support/session.js';
import { buttonOf, TOURS, visit } from '../e2e/support/tour.js';
import { DEFAULT_TIME_ZONE } from '../rules/calendar.js';
import { LANGUAGES } from '../rules/vocabulary.js';
import { startStandIn } from '../server/test/support/standIn.js';
import { seedBackdrop } from './demo/backdrop/seedBackdrop.js';
import { seedDemo } from './demo/seedDemo.js';

const MANUAL_FOLDER = fileURLToPath(new URL('../docs/screenshots', import.meta.url));
const LOCALES = { en: 'en-GB', ko: 'ko-KR' };
const GAP = 24;
const TALLEST = 4000;
const SIZES = [DESKTOP, TABLET, SMALL_PHONE, PHONE];
// By role and screen, the keys of the buttons that open a dialog there.
const DIALOGS = {
  'operator-schedule': ['appointments:move.rescheduleRequested'],
  'operator-wizard-review': ['assessments:discard.action'],
  'operator-consulting-record': ['photos:name'],
  'operator-settings': ['common:navigation.more', 'accounts:signOut.action'],
  'officer-reports': ['common:filters.title'],
  'officer-premises-list': ['common:filters.title'],
  'officer-appointment': ['appointments:move.cancelled'],
  'officer-new-appointment': ['premises:picker.choose'],
  'lead-accounts': ['admin:accounts.disable'],
};

const [chosenFolder] = process.argv.slice(2);
await buildWebApp();
const server = await startStandIn({ timed: true });
const { password, governments } = await seedDemo(server.app);
await seedBackdrop(server.app, chosenFolder ? governments : { en: governments.en });
const browser = await chromium.launch({ executablePath: findChromium() });

async function openAs(role, language, viewport) {
  const { loginId, screens } = TOURS[role](governments[language]);
  const page = await browser.newPage({
    baseURL: server.url,
    locale: LOCALES[language],
    timezoneId: DEFAULT_TIME_ZONE,
    viewport,
  });
  if (loginId) await signIn(page, { loginId, password });
  return { page, screens };
}

async function picture(role, name, language, viewport, prepare) {
  const { page, screens } = await openAs(role, language, viewport);
  const screen = screens.find((each) => each.name === name);
  await visit(page, screen, language);
  await prepare?.(page);
  const image = await page.screenshot();
  await page.close();
  return image;
}

async function chooseFirstDue(page) {
  await page.getByText('Ready for work offline').waitFor();
  await visit(page, { path: '/premises?view=due' });
  await page.getByText('Corrections overdue').filter({ visible: true }).first().click();
  await page.waitForLoadState('networkidle');
}

function sideBySide(phones) {
  const step = PHONE.width + GAP;
  const size = { width: phones.length * step + GAP, height: PHONE.height + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: '#dbe4ea' } }).composite(
    phones.map((input, index) => ({ input, left: GAP + index * step, top: GAP })),
  );
}

async function writeManualPictures(folder) {
  const save = (name, image) => image.png({ palette: true }).toFile(join(folder, `${name}.png`));
  const phones = [
    await picture('operator', 'home', 'en', PHONE),
    await picture('operator', 'wizard-general', 'en', PHONE),
    await picture('operator', 'to-do', 'en', PHONE),
    await picture('operator', 'report', 'ko', PHONE),
  ];
  await save('overview', sideBySide(phones));
  for (const name of ['dashboard', 'evaluation', 'summary']) {
    await save(name, sharp(await picture('officer', name, 'en', DESKTOP)));
  }
  const due = await picture('officer', 'premises-list', 'en', DESKTOP, chooseFirstDue);
  await save('premises', sharp(due));
}

// A page scrolls inside the window, so the window is made as tall as what it hides.
function hiddenHeight() {
  const scrollers = [...document.querySelectorAll('[role="main"] div')].filter(
    (box) => box.checkVisibility() && getComputedStyle(box).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
}

async function settle(page) {
  await page.screenshot(); // Waits for the new layout, whose rows may need more of the font.
  await page.evaluate(async () => void (await document.fonts.ready));
}

async function writePage(page, path) {
  const size = page.viewportSize();
  const whole = Math.min(TALLEST, size.height + (await page.evaluate(hiddenHeight)));
  await page.setViewportSize({ ...size, height: whole });
  await settle(page);
  await page.screenshot({ path });
  await page.setViewportSize(size);
}

async function writeDialog(page, opener, path) {
  await opener.click();
  const dialog = page.getByRole('dialog');
  await dialog.waitFor();
  await settle(page);
  await page.screenshot({ path });
  await page.keyboard.press('Escape');
  await dialog.waitFor({ state: 'hidden' });
}

async function writeTour(folder, role, language) {
  const { page, screens } = await openAs(role, language, PHONE);
  for (const screen of screens) {
    const name = `${role}-${screen.name}`;
    await visit(page, screen, language);
    for (const size of SIZES) {
      const stem = join(folder, `${language}-${size.width}-${name}`);
      await page.setViewportSize(size);
      await settle(page);
      await writePage(page, `${stem}.png`);
      for (const key of DIALOGS[name] ?? []) {
        const opener = buttonOf(page, key, language);
        const path = `${stem}-${key.replace(/\W/g, '-')}.png`;
        // A wide window has no More menu, and shows the reports' filters in place.
        if (await opener.isVisible()) await writeDialog(page, opener, path);
      }
    }
  }
  await page.close();
}

async function writeEveryScreen(folder) {
  for (const role of Object.keys(TOURS)) {
    await Promise.all(LANGUAGES.map((language) => writeTour(folder, role, language)));
  }
}

const folder = chosenFolder ?? MANUAL_FOLDER;
try {
  await mkdir(folder, { recursive: true });
  await (chosenFolder ? writeEveryScreen : writeManualPictures)(folder);
  console.log(`Screenshots are in ${folder}`);
} finally {
  await browser.close();
  await server.close();
}
