import { create } from 'qrcode';
import html from '../html';

// Scanners need this much white around the code.
const QUIET_ZONE = 4;

/** A QR code of `text`, as an SVG that fills the size that its class gives it. */
export default function qrCode(text, label) {
  const { size, data } = create(text).modules;
  const rows = Array.from({ length: size }, (_, y) => {
    const runs = data
      .subarray(y * size, (y + 1) * size)
      .join('')
      .matchAll(/1+/g);
    return Array.from(runs, (run) => `M${run.index} ${y + 0.5}h${run[0].length}`).join('');
  });
  const side = size + 2 * QUIET_ZONE;
  const viewBox = `${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`;
  return html`<svg class="qr" viewBox="${viewBox}" role="img" aria-label="${label}">
    <path d="${rows.join('')}" stroke="black" shape-rendering="crispEdges" />
  </svg>`;
}
