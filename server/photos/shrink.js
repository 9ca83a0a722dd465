import sharp from 'sharp';

// No other decoder ever sees an upload, whatever type it claims to be.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

export const readHeader = (bytes) => sharp(bytes, { limitInputPixels: false }).metadata();

export const shrink = (bytes, side) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
