import sharp from 'sharp';

export const plainPicture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/**
 * A portrait photo as a phone saves it: stored on its side, with a turn and a place in its EXIF.
 * Seen upright it is 1,200 by 2,400, red above and blue below.
 */
export async function sidewaysPhotoWithPlace() {
  const red = await plainPicture(1200, 1200, 'red').png().toBuffer();
  return plainPicture(2400, 1200, 'blue')
    .composite([{ input: red, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** What a viewer and a metadata reader find in that photo once it has been stored. */
export async function describePicture(bytes) {
  const { width, height, format, exif, xmp, orientation } = await sharp(bytes).metadata();
  const corner = { left: width - 1, top: 0, width: 1, height: 1 };
  const [red, , blue] = await sharp(bytes).extract(corner).raw().toBuffer();
  const hasMetadata = Boolean(exif ?? xmp ?? orientation);
  return { width, height, format, hasMetadata, top: red > blue ? 'red' : 'blue' };
}

export async function uploadPhoto(
  actor,
  { id, premisesId, spare = false, bytes, type = 'image/jpeg' },
) {
  const body = bytes ?? (await plainPicture(64, 48).jpeg().toBuffer());
  const path = `/api/photos/${id}?premisesId=${premisesId}&spare=${spare}`;
  return actor.put(path, body, { 'content-type': type });
}
