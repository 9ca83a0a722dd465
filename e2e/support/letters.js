import jsQR from 'jsqr';
import sharp from 'sharp';

/** The `{loginId, password}` on a printed sheet. */
export async function keysIn(sheet) {
  const [, loginId, password] = await sheet.locator('dd').allTextContents();
  return { loginId, password };
}

/** The address that a camera reads from a printed sheet. */
export async function scanQrCode(sheet) {
  const svg = await sheet
    .locator('svg')
    .evaluate((one) => new XMLSerializer().serializeToString(one));
  const picture = sharp(Buffer.from(svg)).resize(400).flatten({ background: 'white' });
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}
