import { sameSession } from '../../../../rules/consulting/progress.js';
import { sessionById } from '../../../api/consulting.js';

// The stored text is one that the author saw, such as their own last save, or is from a backup.
const undoesNothing = ({ revision, seen = [] } = {}, stored) =>
  stored.revision < revision || seen.some((content) => sameSession(content, stored));

/** A consulting record stays on the device until Save. An amendment is sent under the same id. */
export default {
  name: 'consulting',
  changed: 'consulting-sessions',
  hasDraft: true,

  photoIds: (content) => content.photoIds ?? [],

  /** The query that the server's reply answers. */
  replyKey: (id) => sessionById(id).queryKey,

  async deliver({ id, content, updatedAt }, server) {
    const { local, premisesName, ...record } = content;
    const send = (revision) => server.put(sessionById(id).path, { ...record, updatedAt, revision });
    return send(local?.revision).catch((error) => {
      const stored = error.code === 'staleRecord' && error.body.current;
      if (stored && undoesNothing(local, stored)) return send(stored.revision);
      throw error;
    });
  },
};
