// A drawn signature is an SVG path of whole numbers, such as `M0 0 10 5M20 5 30 0`. It is a few
// kilobytes at most, and sharp at any size.

export const DRAWING = { width: 600, height: 240, pen: 5 };

const MOST_POINTS = 1000;
const MOST_STROKES = 200;
const LEAST_SPAN = 12;
const MOST_ENLARGED = 2;

// Thinning keeps both ends of each stroke, and a point takes at most eight characters.
export const DRAWING_LIMIT = (MOST_POINTS + 2 * MOST_STROKES) * 8;
export const DRAWING_PATTERN = /^(M\d{1,3} \d{1,3}( \d{1,3} \d{1,3})+)+$/;

function extent(points, axis) {
  const values = points.map((point) => point[axis]).sort((one, other) => one - other);
  return { middle: (values[0] + values.at(-1)) / 2, span: values.at(-1) - values[0] };
}

/** A pad's strokes, each `{points: [{x, y}]}`, fitted to the box. A mere touch gives null. */
export function drawingOf(padStrokes) {
  const strokes = padStrokes
    .map(({ points }) => points)
    .filter((points) => points.length > 0)
    .slice(0, MOST_STROKES);
  const all = strokes.flat();
  if (all.length === 0) return null;
  const [across, down] = [extent(all, 'x'), extent(all, 'y')];
  if (Math.max(across.span, down.span) < LEAST_SPAN) return null;

  const { width, height, pen } = DRAWING;
  const scale = Math.min(
    (width - 2 * pen) / across.span,
    (height - 2 * pen) / down.span,
    MOST_ENLARGED,
  );
  const place = (value, { middle }, size) => Math.round((value - middle) * scale + size / 2);
  const placed = ({ x, y }) => `${place(x, across, width)} ${place(y, down, height)}`;
  const step = Math.ceil(all.length / MOST_POINTS);
  const thinned = (points) => [...points.filter((_, index) => index % step === 0), points.at(-1)];
  return strokes.map((points) => `M${thinned(points).map(placed).join(' ')}`).join('');
}

function curveThrough(stroke) {
  const points = stroke.match(/\d+ \d+/g).map((pair) => pair.split(' ').map(Number));
  const bends = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(' ')}${bends.join('')}L${points.at(-1).join(' ')}`;
}

/** The path to show. A quick hand leaves few points, and straight lines between them look jagged. */
export const smoothed = (drawing) => drawing.split('M').slice(1).map(curveThrough).join('');
