import oneAtATime from '../../utils/oneAtATime.js';

export const MARK_KEY = 'storageMark';

/**
 * Gives a function that reads a mark which lasts until the device's storage is cleared. That tells
 * an entry which another tab has finished from one which was wiped with all the rest.
 */
export default function storageMark(storage) {
  return oneAtATime(async () => {
    const stored = await storage.getItem(MARK_KEY);
    if (stored !== null) return stored;
    const mark = String(Math.random());
    // With no room for it the mark differs at each read, which errs towards keeping work.
    return storage.setItem(MARK_KEY, mark).then(
      () => mark,
      () => mark,
    );
  });
}
