import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  PHOTO_LONGEST_SIDE,
  PHOTO_MEGAPIXEL_LIMIT,
  WHOLE_PHOTO_MEGAPIXEL_LIMIT,
} from '../../rules/limits.js';
import { MEGABYTE } from '../http/bodies.js';
import { ApiError } from '../http/errors.js';
import { readHeader, shrink } from './shrink.js';

const PROGRAM = fileURLToPath(new URL('shrinkProgram.js', import.meta.url));
const THUMBNAIL_SIDE = 320;
// A PNG is decoded in strips, which take room by their width.
const PNG_WIDTH_LIMIT = 12_000;

const refusal = (code, message) => new ApiError(400, code, message);
const tooCostly = (limit) =>
  new ApiError(413, 'tooManyPixels', `${limit} Shrink it, or save it as a baseline JPEG.`);

function refuseAsUnreadable({ message }) {
  throw refusal('notAnImage', `This is not a whole JPEG, PNG or WebP image (${message.trim()}).`);
}

function checkSize({ width, height, format, isProgressive }) {
  if (width * height > PHOTO_MEGAPIXEL_LIMIT * 1e6) {
    throw refusal('tooManyPixels', `A photo may have ${PHOTO_MEGAPIXEL_LIMIT} megapixels at most.`);
  }
  if ((isProgressive || format === 'webp') && width * height > WHOLE_PHOTO_MEGAPIXEL_LIMIT * 1e6) {
    throw tooCostly(
      `A progressive or WebP photo may have ${WHOLE_PHOTO_MEGAPIXEL_LIMIT} megapixels at most.`,
    );
  }
  if (format === 'png' && width > PNG_WIDTH_LIMIT) {
    throw tooCostly(`A PNG may be ${PNG_WIDTH_LIMIT} pixels wide at most.`);
  }
}

// What decoding a large picture takes, the C allocator keeps, once for each thread. A process of
// its own gives it back. The app shrinks its photos before it sends them, so they never come here.
async function shrinkApart(bytes, side) {
  const options = { encoding: 'buffer', maxBuffer: 16 * MEGABYTE, timeout: 60_000 };
  const running = promisify(execFile)(process.execPath, [PROGRAM, side], options);
  try {
    const [{ stdout }] = await Promise.all([running, pipeline([bytes], running.child.stdin)]);
    return stdout;
  } catch (error) {
    if (error.code === 1) refuseAsUnreadable({ message: String(error.stderr) });
    throw error;
  }
}

/** Upright JPEGs without metadata: `{ image, thumbnail }`. */
export async function encodePhoto(bytes) {
  // Given text, sharp would open it as a path.
  if (!Buffer.isBuffer(bytes) || bytes.length === 0) {
    throw refusal('notAnImage', 'Send the bytes of a JPEG, PNG or WebP image.');
  }
  const header = await readHeader(bytes).catch(refuseAsUnreadable);
  checkSize(header);
  const image = await (header.width * header.height > PHOTO_LONGEST_SIDE ** 2
    ? shrinkApart(bytes, PHOTO_LONGEST_SIDE)
    : shrink(bytes, PHOTO_LONGEST_SIDE).catch(refuseAsUnreadable));
  return { image, thumbnail: await shrink(image, THUMBNAIL_SIDE) };
}
