import { sessionById } from '../../../api/consulting.js';

/** A consulting record stays on the device until Save. An amendment is sent under the same id. */
export default {
  name: 'consulting',
  changed: 'consulting-sessions',
  hasDraft: true,

  photoIds: (content) => content.photoIds ?? [],

  /** The query that the server's reply answers. */
  replyKey: (id) => sessionById(id).queryKey,

  deliver({ id, content, updatedAt }, server) {
    const { local, premisesName, ...record } = content;
    return server.put(sessionById(id).path, { ...record, updatedAt });
  },
};
