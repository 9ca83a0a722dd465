import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import boldFont from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regularFont from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import { fontStyle } from './fonts';
import { PAGE_MARGIN_PT, standalonePage } from '../exporters/printedPage';

const A4_PT = { width: 595, height: 842 };
const MARGINS = Object.fromEntries(
  ['top', 'right', 'bottom', 'left'].map((side) => [side, PAGE_MARGIN_PT]),
);

// The view that prints can reach neither the app's fonts nor its files, so they go into the page.
async function fontFace(asset, weight) {
  const [{ localUri }] = await Asset.loadAsync(asset);
  const source = `url(data:font/woff2;base64,${await new File(localUri).base64()})`;
  return `@font-face { font-family: ${fontStyle.fontFamily}; font-weight: ${weight}; src: ${source}; }`;
}

/** Opens the system's print dialog, which can also save a PDF. */
export default async function printDocument(printed) {
  const faces = await Promise.all([fontFace(regularFont, 400), fontFace(boldFont, 700)]);
  const page = standalonePage(printed, faces.join(''));
  try {
    await printAsync({ html: page, ...A4_PT, margins: MARGINS });
  } catch (error) {
    // iOS reports a dialog that was simply closed as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

// A phone has no Print of its own: see the web twin.
export function takeOverPrinting() {}
