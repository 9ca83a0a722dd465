import { FONT_STYLESHEET } from './fonts';
import html from '../exporters/html';
import printedPage from '../exporters/printedPage';

const FRAME_ID = 'printed-page';
const FONT = html`<link rel="stylesheet" href="${FONT_STYLESHEET}" />`;

function loadInFrame(title, page) {
  // Some browsers print after print() has returned, so a frame stays until the next replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: page,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // Not display: none, or it would not be laid out and would ask for no fonts.
  Object.assign(frame.style, { position: 'fixed', top: 0, visibility: 'hidden' });
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame.contentWindow));
    document.body.append(frame);
  });
}

/** Opens the browser's print dialog, which can also save a PDF. `body` comes from the `html` tag. */
export default async function printDocument({ title, body }) {
  const view = await loadInFrame(title, printedPage({ title, body, font: FONT }));
  // Measuring forces a layout, which starts the download of just the glyphs that the page uses.
  view.document.body.getBoundingClientRect();
  await view.document.fonts.ready;
  view.print();
}
