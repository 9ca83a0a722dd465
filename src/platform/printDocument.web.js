// The document is put into the page itself, since browsers on iOS print a frame's parent.
import { PAPER_CSS, pageRules, paperHtml } from '../exporters/printedPage';
import { fontStyle } from './fonts';

const HOST_ID = 'printed-page';
const INPUTS = ['pointerdown', 'keydown'];

const IN_PLACE_OF_THE_APP = `
  #${HOST_ID} { display: none; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    body > * { display: none !important; }
    body > #${HOST_ID} { display: block !important; }
  }
`;

let removeInserted = null;

/** It shows on paper only. Its shadow root keeps its styles and the app's apart. */
function insert(printed, signal) {
  removeInserted?.();
  const rules = document.createElement('style');
  rules.textContent = IN_PLACE_OF_THE_APP + pageRules(printed);
  const host = Object.assign(document.createElement('div'), { id: HOST_ID });
  const root = host.attachShadow({ mode: 'open' });
  root.innerHTML = `<style>${PAPER_CSS}${printed.css ?? ''}</style>${paperHtml(printed)}`;
  document.head.append(rules);
  document.body.append(host);

  // Browsers name the PDF by the title.
  const screenTitle = document.title;
  document.title = printed.title;
  const printedTitle = document.title;

  const listening = new AbortController();
  function remove() {
    listening.abort();
    removeInserted = null;
    rules.remove();
    host.remove();
    if (document.title === printedTitle) document.title = screenTitle;
  }
  removeInserted = remove;
  signal.addEventListener('abort', remove, { signal: listening.signal });

  // Phones fire `afterprint` while their dialog is still drawing from the page. The user's next
  // touch or key is the sure sign that it has closed.
  function removeAtNextInput() {
    const options = { capture: true, signal: listening.signal };
    for (const type of INPUTS) window.addEventListener(type, remove, options);
  }
  return { root, removeAtNextInput };
}

/** Opens the browser's print dialog, which can also save a PDF. `signal` takes the document away. */
export default async function printDocument(printed, signal) {
  const { root, removeAtNextInput } = insert(printed, signal);
  const characters = [...new Set(printed.title + root.textContent)].join('');
  // Offline, a rare character's range of the font may be missing. The system's font then stands in.
  await Promise.allSettled([
    document.fonts.load(`1em ${fontStyle.fontFamily}`, characters),
    ...[...root.querySelectorAll('img')].map((image) => image.decode()),
  ]);
  if (!root.isConnected) return;
  window.print();
  removeAtNextInput();
}

/**
 * Until `signal` ends, Ctrl+P calls `print`. The browser's own menu waits for nothing, and gets the
 * document that `documentAtHand` gives.
 */
export function takeOverPrinting({ print, documentAtHand }, signal) {
  function onKey(event) {
    const isShortcut = (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey;
    // Under a Korean input method, `key` is not the letter on the key.
    if (!isShortcut || event.code !== 'KeyP') return;
    event.preventDefault();
    if (!event.repeat) print();
  }
  function beforePrint() {
    if (!removeInserted) insert(documentAtHand(), signal).removeAtNextInput();
  }
  window.addEventListener('keydown', onKey, { capture: true, signal });
  window.addEventListener('beforeprint', beforePrint, { signal });
}
