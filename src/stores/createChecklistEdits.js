import { createStore } from 'zustand/vanilla';
import oneAtATime from '../utils/oneAtATime.js';

// Stored in place of edits that were published or discarded. An empty store says only that it was
// cleared, which is no reason to drop what an open editor holds.
const ENDED = false;

/**
 * Unpublished checklist edits in a `storedRecord`. Tabs share it, so each write first reads: if
 * another tab has written, the changes not yet stored are applied again to what that tab left.
 */
export default function createChecklistEdits(storage) {
  const store = createStore(() => ({ edits: undefined, unsaved: false }));
  const updates = [];
  let lastSeen = null;

  const settle = oneAtATime(async () => {
    const stored = await storage.read();
    if (stored !== null && JSON.stringify(stored) !== lastSeen) {
      lastSeen = JSON.stringify(stored);
      store.setState({ edits: updates.reduce((edits, update) => update(edits), stored || null) });
    }
    const { edits } = store.getState();
    if (edits === undefined) store.setState({ edits: null });
    const count = updates.length;
    if (count === 0) return;
    const isStored = await storage.write(edits ?? ENDED);
    store.setState({ unsaved: !isStored && edits !== null });
    if (!isStored) return;
    lastSeen = JSON.stringify(edits ?? ENDED);
    updates.splice(0, count);
  });

  return {
    store,
    load: settle,
    async change(update) {
      updates.push(update);
      store.setState(({ edits }) => ({ edits: update(edits) }));
      // The whole checklist is read and written, which can wait until the letter has shown.
      await new Promise((resume) => setTimeout(resume));
      return settle();
    },
  };
}
