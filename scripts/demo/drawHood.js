import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const CHANNELS = 3;

const box = (left, top, right, bottom) => (x, y) =>
  x >= left && x < right && y >= top && y < bottom;
const slats = (x, y) => box(104, 180, 536, 268)(x, y) && x % 20 < 9;
const canopy = (x, y) => y < 288 && Math.abs(x - 320) < Math.min(Math.max(y * 2 - 80, 64), 248);

// Front to back: the first shape that holds a point colours it.
const SHAPES = [
  [slats, [89, 99, 107]],
  [box(88, 168, 552, 280), [201, 209, 214]],
  [canopy, [170, 180, 187]],
  [box(48, 440, 592, HEIGHT), [75, 85, 99]],
  [box(152, 368, 288, 440), [141, 153, 161]],
  [box(360, 404, 496, 440), [48, 55, 61]],
  [(x, y) => x % 80 < 3 || y % 80 < 3, [207, 216, 220]],
  [() => true, [238, 243, 244]],
];

const GREASE = [122, 78, 14];

const greaseAt = (x, y) =>
  canopy(x, y) && y > 150 ? 0.4 + 0.3 * Math.sin(x / 23 + Math.sin(y / 17)) * Math.cos(y / 29) : 0;

/** A JPEG of a cooker hood, greasy or clean. Painted point by point: the server decodes no SVG. */
export function drawHood({ greasy }) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNELS);
  for (let point = 0; point < WIDTH * HEIGHT; point += 1) {
    const x = point % WIDTH;
    const y = Math.floor(point / WIDTH);
    const colour = SHAPES.find((shape) => shape[0](x, y))[1];
    const grease = greasy ? greaseAt(x, y) : 0;
    colour.forEach((level, channel) => {
      pixels[point * CHANNELS + channel] = level + (GREASE[channel] - level) * grease;
    });
  }
  const raw = { width: WIDTH, height: HEIGHT, channels: CHANNELS };
  return sharp(pixels, { raw }).jpeg().toBuffer();
}
