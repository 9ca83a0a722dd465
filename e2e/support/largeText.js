import { expect } from '@playwright/test';
import { SMALL_PHONE, TEXTS } from './screens.js';

// What a phone's largest text setting does: words grow, and nothing around them does.
export function doubleText() {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule.selectorText)) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style[property].endsWith('px')) style[property] = `${2 * parseFloat(style[property])}px`;
    }
  }
}

const clipped = (texts) =>
  texts
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter(
      (text) =>
        text.getBoundingClientRect().right > window.innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1,
    )
    .map((text) => text.textContent);

/** Doubles the text at 320 px, until the next load, and expects none of it to be cut off. */
export async function expectFitsLargeText(page) {
  await page.setViewportSize(SMALL_PHONE);
  await page.evaluate(doubleText);
  const texts = page.getByRole('main').locator(TEXTS);
  await expect(texts).not.toHaveCount(0);
  await expect.poll(() => texts.evaluateAll(clipped)).toEqual([]);
}
