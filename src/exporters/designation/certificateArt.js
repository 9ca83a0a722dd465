// The certificate's frame and emblem, drawn so that they print sharp at any size.
import { certificateInk as ink } from '../../theme';
import html from '../html';

export const SHEET = { width: 512, height: 756 };

const BAND = { middle: 13, swing: 6.5, corner: 26 };
const WAVE_LENGTH = 24;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const pathThrough = (points) =>
  `M${points.map((point) => point.map((value) => value.toFixed(2)).join(' ')).join('L')}`;

/** Four sine waves out of step, as on a banknote, along an edge of this length. */
function braid(edge) {
  const length = edge - 2 * BAND.corner;
  const steps = Math.round(length / WAVE_LENGTH) * 16;
  const strand = (shift) =>
    times(steps + 1, (step) => [
      BAND.corner + (length * step) / steps,
      BAND.middle + BAND.swing * Math.sin(((step + shift * 4) * Math.PI) / 8),
    ]);
  return times(4, (shift) => pathThrough(strand(shift))).join('');
}

/** Rings that swell and shrink around the origin, each a little further on. */
function rosette({ radius, swing, petals, strands }) {
  const ring = (strand) =>
    times(petals * 16 + 1, (step) => {
      const angle = (step * Math.PI) / (petals * 8);
      const reach = radius + swing * Math.sin(petals * angle + (strand * 2 * Math.PI) / strands);
      return [reach * Math.cos(angle), reach * Math.sin(angle)];
    });
  return times(strands, (strand) => pathThrough(ring(strand))).join('');
}

export function frameSvg() {
  const { width, height } = SHEET;
  const inset = (by, stroke, weight) =>
    html`<rect
      x="${by}"
      y="${by}"
      width="${width - 2 * by}"
      height="${height - 2 * by}"
      stroke="${stroke}"
      stroke-width="${weight}"
    />`;
  const edges = [
    [width, 'translate(0 0)'],
    [width, `translate(0 ${height - 2 * BAND.middle})`],
    [height, `translate(${2 * BAND.middle} 0) rotate(90)`],
    [height, `translate(${width} 0) rotate(90)`],
  ];
  const corners = [BAND.middle, width - BAND.middle].flatMap((x) =>
    [BAND.middle, height - BAND.middle].map((y) => `translate(${x} ${y})`),
  );
  const flower = rosette({ radius: 6, swing: 2.5, petals: 4, strands: 2 });
  return html`<svg class="frame" viewBox="0 0 ${width} ${height}" fill="none" aria-hidden="true">
    ${inset(1.25, ink.navy, 2.5)} ${inset(24, ink.navy, 0.75)} ${inset(27.5, ink.gold, 0.5)}
    <g stroke="${ink.gold}" stroke-width="0.55">
      ${edges.map(([length, place]) => html`<path d="${braid(length)}" transform="${place}" />`)}
      ${corners.map((place) => html`<path d="${flower}" transform="${place}" stroke="${ink.navy}" />`)}
    </g>
    <g stroke="${ink.watermark}" stroke-width="0.6" transform="translate(${width / 2} 420)">
      <path d="${rosette({ radius: 150, swing: 34, petals: 12, strands: 6 })}" />
    </g>
  </svg>`;
}

const LEAF = 'M0 0C-4.5-4-4.5-10 0-15C4.5-10 4.5-4 0 0Z';

const branch = times(
  8,
  (index) =>
    html`<g transform="rotate(${14 + index * 15.5}) translate(0 55)">
      <path d="${LEAF}" transform="rotate(-52) scale(${1.05 - index * 0.04})" />
      <path d="${LEAF}" transform="rotate(-112) scale(${1.05 - index * 0.04})" />
    </g>`,
);

/** A steaming bowl with a tick on it, between two laurel branches. */
export const emblemSvg = () =>
  html`<svg class="emblem" viewBox="-72 -56 144 124" aria-hidden="true">
    <g fill="${ink.gold}">
      <g>${branch}</g>
      <g transform="scale(-1 1)">${branch}</g>
      <circle cy="56" r="2.5" />
    </g>
    <circle r="41" fill="${ink.navy}" />
    <circle r="37" fill="none" stroke="${ink.paper}" stroke-width="0.7" />
    <path d="M-24-2H24C24 10 18 17 10 20V24H-10V20C-18 17-24 10-24-2Z" fill="${ink.paper}" />
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-7 8.5L-2 13.5L7.5 3.5" stroke="${ink.navy}" stroke-width="3" />
      <path
        d="M-10-8c-4-5 4-7 0-13M0-8c-5-7 5-10 0-18M10-8c-4-5 4-7 0-13"
        stroke="${ink.paper}"
        stroke-width="2"
      />
    </g>
  </svg>`;
