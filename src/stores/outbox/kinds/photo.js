import ApiError from '../../../api/ApiError';
import { photoPath } from '../../../api/photos';
import photoFiles from '../../../platform/photoFiles';

async function upload({ id, content: { premisesId, spare } }, server) {
  const bytes = await photoFiles.read(id);
  if (!bytes) throw new ApiError('refused', { body: { error: 'photoGone' } });
  const options = { contentType: 'image/jpeg', params: { premisesId, spare } };
  return server.upload(photoPath(id), bytes, options);
}

// The server keeps a photo that a record uses, and any other for a time.
async function withdraw({ id, content: { withdraws } }, server) {
  try {
    await server.delete(photoPath(withdraws));
  } catch (error) {
    if (error.code === 'photoInUse') return { id };
    if (error.code !== 'notFound') throw error;
  }
  return { id, withdrawn: withdraws };
}

/**
 * An upload has the photo's id. A withdrawal has its own, and shares the lane so that it follows
 * the upload.
 */
export default {
  name: 'photo',
  changed: 'photos',
  isHousekeeping: (content) => Boolean(content.withdraws),
  waitsFor: (content) => content.withdraws,
  deliver: (entry, server) => (entry.content.withdraws ? withdraw : upload)(entry, server),
  // Its record may arrive after it, and until then it must not count against the account's bound.
  whenResent: { spare: true },
};
