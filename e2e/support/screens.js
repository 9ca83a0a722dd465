import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const DESKTOP = { width: 1280, height: 800 };

/** Every text of the app, as react-native-web draws it. */
export const TEXTS = '[dir="auto"]:not([data-icon]), [dir="auto"] span';

const nextPaint = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));

async function atSize(page, size, look) {
  const original = page.viewportSize();
  await page.setViewportSize(size);
  await nextPaint(page);
  await look();
  await page.setViewportSize(original);
  await nextPaint(page);
}

async function violations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(`${AXE}; undefined`);
  const found = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return found.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
}

const textPastTheEdge = (page) =>
  page.locator(TEXTS).evaluateAll((texts) =>
    texts
      .filter((text) => text.checkVisibility())
      .filter((text) => text.getBoundingClientRect().right > window.innerWidth + 1)
      .map((text) => text.textContent),
  );

/** No axe violation and no text past the edge, at the page's own size and at 320 px. */
export async function expectAccessible(page, sizes = [page.viewportSize(), SMALL_PHONE]) {
  await expect(page.locator(TEXTS)).not.toHaveCount(0);
  for (const size of sizes) {
    await atSize(page, size, async () => {
      expect(await violations(page), `axe at ${size.width} px`).toEqual([]);
      expect(await textPastTheEdge(page), `text past the edge at ${size.width} px`).toEqual([]);
    });
  }
}

/** Saves `<name>-<width>.png` for each size, when SCREENSHOTS names a folder. */
export async function screenshot(page, name, sizes = [PHONE, DESKTOP]) {
  if (!process.env.SCREENSHOTS) return;
  for (const size of sizes) {
    const path = `${process.env.SCREENSHOTS}/${name}-${size.width}.png`;
    await atSize(page, size, async () => {
      await page.evaluate(async () => void (await document.fonts.ready));
      await page.screenshot({ path });
    });
  }
}
