export const storedPhotos = (server) =>
  server.db.selectFrom('photoFiles').select(['id', 'image']).execute();

/** Those that count towards an account's bound. */
export const countedPhotos = (server) =>
  server.db
    .selectFrom('photos')
    .select('id')
    .where('used', '=', 0)
    .where('spareSince', 'is', null)
    .execute();

/** Keeps picked photos "being prepared" until `finishShrinking`. */
export const holdShrinking = (page) =>
  page.evaluate(() => {
    const decode = window.createImageBitmap;
    const allowed = new Promise((resolve) => (window.finishShrinking = resolve));
    window.createImageBitmap = (file) => allowed.then(() => decode(file));
  });

export const finishShrinking = (page) => page.evaluate(() => window.finishShrinking());
