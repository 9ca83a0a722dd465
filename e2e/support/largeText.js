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

function brokenWords(texts) {
  const linesOf = (node, { index, 0: word }) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size;
  };
  return texts
    .flatMap((text) => [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
    .flatMap((node) => [...node.data.matchAll(/\p{L}+/gu)].filter((at) => linesOf(node, at) > 1))
    .map(([word]) => word);
}

/** At the narrowest common width that has tables and side panels. */
export async function expectWholeWordsOnTablet(page) {
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect
    .poll(() => page.getByRole('main').locator(TEXTS).evaluateAll(brokenWords))
    .toEqual([]);
}

/** Doubles the text at 320 px, until the next load, and expects none of it to be cut off. */
export async function expectFitsLargeText(page) {
  await page.setViewportSize(SMALL_PHONE);
  await page.evaluate(doubleText);
  const texts = page.getByRole('main').locator(TEXTS);
  await expect(texts).not.toHaveCount(0);
  await expect.poll(() => texts.evaluateAll(clipped)).toEqual([]);
}
