import { maySee, withScope } from '../access.js';
import { standingSignIns } from '../accounts/signIns.js';

export const CLOSE_SIGNED_OUT = 4401;

const UNREAD_BYTES_LIMIT = 1024 * 1024;
const SOCKETS_PER_ACCOUNT = 20;
const RECHECK_BATCH = 500;

const ACCOUNT_CHANGED = JSON.stringify({ changed: 'accounts', premisesId: null });

/** Brings a listener's scope up to date, and tells their device if it has changed. */
async function rescope(db, listener, flags) {
  const { consultedIds, scopeKey, ...user } = listener.user;
  if (!user.isConsultant && !flags.isConsultant) return;
  listener.user = await withScope(db, { ...user, ...flags });
  if (listener.user.scopeKey !== scopeKey) listener.socket.send(ACCOUNT_CHANGED);
}

/** The signed-in sockets of this process. A listener is `{socket, user, signInId}`. */
export function createAudience(db) {
  const listeners = new Set();
  const countByUser = new Map();
  const countOf = (user) => countByUser.get(user.id) ?? 0;

  return {
    size: () => listeners.size,

    hasRoomFor: (user) => countOf(user) < SOCKETS_PER_ACCOUNT,

    add(listener) {
      const { socket, user } = listener;
      listeners.add(listener);
      countByUser.set(user.id, countOf(user) + 1);
      socket.on('close', () => {
        listeners.delete(listener);
        countByUser.set(user.id, countOf(user) - 1);
      });
    },

    tell(signal) {
      if (listeners.size === 0) return;
      const text = JSON.stringify({ changed: signal.changed, premisesId: signal.premisesId });
      for (const { socket, user } of listeners) {
        if (!maySee(user, signal)) continue;
        if (socket.bufferedAmount > UNREAD_BYTES_LIMIT) socket.terminate();
        else socket.send(text);
      }
    },

    /** Closes the sockets, of one user or of all, whose sign-in has ended, and rescopes the rest. */
    async recheck(userId) {
      const unchecked = [...listeners].filter(({ user }) => !userId || user.id === userId);
      while (unchecked.length > 0) {
        const batch = unchecked.splice(0, RECHECK_BATCH);
        const ids = batch.map((listener) => listener.signInId);
        const standing = await standingSignIns(db, ids);
        for (const listener of batch) {
          const flags = standing.get(listener.signInId);
          if (flags) await rescope(db, listener, flags);
          else listener.socket.close(CLOSE_SIGNED_OUT, 'signedOut');
        }
      }
    },

    closeAll(code) {
      for (const { socket } of listeners) socket.close(code);
    },
  };
}
