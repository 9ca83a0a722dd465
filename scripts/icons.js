// Draws the app's icons: a rice bowl under a tick. Run it after changing the drawing or the colours.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/theme.js';
import { APP } from './support/run.js';

const MARK = `<path d="M22 54h56c0 11-7 20-17 23v4H39v-4c-10-3-17-12-17-23z" fill="${colors.onDark}"/>
<path d="M36 34l10 10 20-22" fill="none" stroke="${colors.mint}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>`;

const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${colors.blue}"/>`;
const svg = (shapes, box = '0 0 100 100') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}">\n${shapes}\n</svg>\n`;
const picture = (drawing, size) => sharp(Buffer.from(drawing), { density: 800 }).resize(size);

const square = svg(ground(0) + MARK);
writeFileSync(join(APP, 'public/icon.svg'), svg(ground(22) + MARK));
await picture(square, 512).removeAlpha().toFile(join(APP, 'public/icon-512.png'));
await picture(square, 1024).removeAlpha().toFile(join(APP, 'assets/icon.png'));
// Android crops this layer to its middle two thirds.
await picture(svg(MARK, '-25 -25 150 150'), 1024).toFile(join(APP, 'assets/icon-foreground.png'));
