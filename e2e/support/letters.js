import jsQR from 'jsqr';

const SIDE = 240;

/** The `{loginId, password}` on a printed sheet. */
export async function keysIn(sheet) {
  const [, loginId, password] = await sheet.locator('dd').allTextContents();
  return { loginId, password };
}

async function pixelsOf(svg, side) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const paper = new OffscreenCanvas(side, side).getContext('2d');
  paper.fillStyle = 'white';
  paper.fillRect(0, 0, side, side);
  paper.drawImage(image, 0, 0, side, side);
  return paper.getImageData(0, 0, side, side).data;
}

/** The address that a camera reads from a printed sheet. */
export async function scanQrCode(sheet) {
  return jsQR(await sheet.locator('svg').evaluate(pixelsOf, SIDE), SIDE, SIDE).data;
}
