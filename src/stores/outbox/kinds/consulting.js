/** A consulting record stays on the device until Save. An amendment is sent under the same id. */
export default {
  name: 'consulting',
  changed: 'consulting-sessions',
  hasDraft: true,

  photoIds: (content) => content.photoIds ?? [],

  /** The query that the server's reply answers. */
  replyKey: (id) => ['consulting-sessions', 'record', id],

  deliver({ id, content, updatedAt }, server) {
    const { local, premisesName, ...record } = content;
    return server.put(`/api/consulting-sessions/${id}`, { ...record, updatedAt });
  },
};
