import { DRAWING } from '../../../rules/assessments/drawing.js';
import html from '../html';

export const SIGNATURES_CSS = `
  .signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 24pt; margin: 12pt 0 8pt; break-inside: avoid; }
  .signatures dd {
    display: flex; flex-direction: column; align-items: center; justify-content: center;
    height: 56pt; border-bottom: 0.5pt solid; text-align: center;
  }
  .signatures svg { height: 52pt; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
`;

function markHtml({ status, drawing, name }) {
  if (!drawing) return html`<b>${name}</b><span>${status}</span>`;
  return html`<svg
    role="img"
    aria-label="${status}"
    viewBox="0 0 ${DRAWING.width} ${DRAWING.height}"
  >
    <path d="${drawing}" stroke-width="${DRAWING.pen}" />
  </svg>`;
}

/** From what `describeSignatures` gives. */
export default function signaturesHtml(signatures) {
  if (signatures.length === 0) return null;
  return html`<dl class="signatures">
    ${signatures.map(
      (signature) =>
        html`<div>
          <dt>${signature.label}</dt>
          <dd>${markHtml(signature)}</dd>
        </div>`,
    )}
  </dl>`;
}
