import { printAsync } from 'expo-print';
import printedPage, { PAGE_MARGIN_PT } from './printedPage';

const A4_PT = { width: 595, height: 842 };
const MARGINS = Object.fromEntries(
  ['top', 'right', 'bottom', 'left'].map((side) => [side, PAGE_MARGIN_PT]),
);

/** Opens the system's print dialog, which can also save a PDF. `body` comes from the `html` tag. */
export default async function printDocument({ title, body }) {
  try {
    await printAsync({ html: printedPage({ title, body, font: '' }), ...A4_PT, margins: MARGINS });
  } catch (error) {
    // iOS reports a dialog that was simply closed as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
