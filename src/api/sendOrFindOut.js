import ApiError from './ApiError.js';

/**
 * For a change that cannot simply be sent twice. When no answer comes, it may have been made all
 * the same: `findOut` then gives what was saved, or null if nothing was.
 */
export default async function sendOrFindOut(send, findOut) {
  try {
    return await send();
  } catch (error) {
    if (!error.transient || error.kind === 'signedOut' || error.status === 429) throw error;
    const saved = await findOut().catch((cause) => {
      throw new ApiError('unconfirmed', { cause });
    });
    if (!saved) throw error;
    return saved;
  }
}

/** For a change that is safe to repeat: sending it again finds out. */
export const resendIfLost = (send) => sendOrFindOut(send, send);
