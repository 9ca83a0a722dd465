// What a cell says, whichever program or hand wrote it.

/** Text that a spreadsheet may take for a formula. */
export const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

// The two ways in which a CSV file keeps Excel from taking text for a formula or a number.
const APOSTROPHE_GUARD = new RegExp(`^'(?=${FORMULA_START.source.slice(1)})`);
const FORMULA_GUARD = /^="([^"]*)"$/;

// Fixed-width exports pad with NUL.
const INVISIBLE = /[\0\u00ad\u200b\u2060\ufeff]/g;

/** A cell's text without padding, line breaks or a guard. */
export const tidyCell = (text) =>
  text
    .replace(INVISIBLE, '')
    .trim()
    .replace(APOSTROPHE_GUARD, '')
    .replace(FORMULA_GUARD, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

const NOTHING = /^([-–—.?]+|#?n\/?a|null|none|없음|해당 ?없음|미상)$/i;

/** Whether the text is what people type in a cell that has no value. */
export const saysNothing = (text) => NOTHING.test(text);
