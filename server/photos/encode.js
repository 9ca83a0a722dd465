import sharp from 'sharp';
import { PHOTO_LONGEST_SIDE, PHOTO_MEGAPIXEL_LIMIT } from '../../rules/limits.js';
import { ApiError } from '../http/errors.js';

const THUMBNAIL_SIDE = 320;

// No other decoder ever sees an upload, whatever type it claims to be.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

const shrink = (bytes, side) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

const refusal = (code, message) => new ApiError(400, code, message);

function refuseAsUnreadable({ message }) {
  throw refusal('notAnImage', `This is not a whole JPEG, PNG or WebP image (${message.trim()}).`);
}

/** Upright JPEGs without metadata: `{ image, thumbnail }`. */
export async function encodePhoto(bytes) {
  // Given text, sharp would open it as a path.
  if (!Buffer.isBuffer(bytes) || bytes.length === 0) {
    throw refusal('notAnImage', 'Send the bytes of a JPEG, PNG or WebP image.');
  }
  const header = sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height } = await header.catch(refuseAsUnreadable);
  if (width * height > PHOTO_MEGAPIXEL_LIMIT * 1e6) {
    throw refusal('tooManyPixels', `A photo may have ${PHOTO_MEGAPIXEL_LIMIT} megapixels at most.`);
  }
  const image = await shrink(bytes, PHOTO_LONGEST_SIDE).catch(refuseAsUnreadable);
  return { image, thumbnail: await shrink(image, THUMBNAIL_SIDE) };
}
