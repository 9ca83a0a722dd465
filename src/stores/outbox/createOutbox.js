import { createStore } from 'zustand/vanilla';
import createSync from './createSync.js';
import createEntryStorage from './createEntryStorage.js';
import { versionsIn, isoTime, waitingIn } from './entry.js';
import * as steps from './userSteps.js';

const DRAFT_DELAY_MS = 1000;

// Every request is tied to the author, so that whoever signs in next cannot send their work.
const actingAs = (api, asUser) => ({
  get: (path, params) => api.get(path, { params, asUser }),
  put: (path, body) => api.put(path, body, { asUser }),
  post: (path, body) => api.post(path, body, { asUser }),
  delete: (path, params) => api.delete(path, { params, asUser }),
  restoreId: () => api.restoreId(),
  upload: (path, bytes, options) => api.upload(path, bytes, { ...options, asUser }),
});

/**
 * One user's drafts and outbox on one device. `storage` is shaped as AsyncStorage and `api` as the
 * API client; `clock` has `read()` → `{server, device}` in milliseconds, and `after(ms, run)` →
 * a function that cancels. kinds/assessment.js describes what a kind provides.
 */
export default function createOutbox({
  userId,
  storage,
  deliveries,
  api,
  clock,
  kinds: kindList,
  newId,
}) {
  const kinds = Object.fromEntries(kindList.map((kind) => [kind.name, kind]));
  const store = createStore(() => ({
    ready: false,
    // The last comparison with the server's drafts: 'running', 'answered', or why it failed.
    check: 'running',
    // How many deliveries a restored server lacked, until the user has taken note.
    resent: 0,
    // The rest are by entry id.
    entries: {},
    revisions: {},
    unstored: {},
    sending: {},
    delays: {},
  }));
  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  const entries = createEntryStorage({ storage, userId, store, emit });
  const server = actingAs(api, userId);
  const sync = createSync({ entries, deliveries, store, server, kinds, clock, emit });

  // Names this run of the app in the edits that it makes.
  const by = newId().slice(0, 8);
  let count = 0;

  async function apply(id, step, { delayMs = 0, typed, ...details } = {}) {
    const seen = entries.get(id);
    count += 1;
    const time = clock.read();
    const context = { id, seen, kind: kinds[seen?.kind], time, by, count, ...details };
    const stored = entries.change(id, (entry) => step(entry, context), { typed });
    sync.runIn(delayMs);
    return stored;
  }

  async function readDeliveries() {
    await deliveries.prune();
    const resent = await deliveries.readResent();
    store.setState((state) => ({ resent: state.resent || resent }));
  }

  const isDraft = (id) => entries.get(id)?.state === 'draft';

  function revise(id, change) {
    if (isDraft(id))
      apply(id, steps.edit, { revise: change, typed: true, delayMs: DRAFT_DELAY_MS });
  }

  const blank = (kind, content) =>
    kinds[kind].begin?.(content, isoTime(clock.read().server)) ?? content;

  async function remove(id, step) {
    const entry = entries.get(id);
    if (!entry) return;
    await apply(id, step);
    emit({ type: 'discarded', entry });
  }

  return {
    store,
    kinds,
    read: entries.get,

    /** Reads the device's storage, and so whatever other tabs have written. */
    load: entries.refresh,

    start() {
      sync.setRunning(true);
      readDeliveries().catch((error) => emit({ type: 'fault', error }));
      return sync.catchUp();
    },
    stop: () => sync.setRunning(false),

    /** Tries all that waits, and looks for drafts from other devices. */
    sendNow: sync.catchUp,

    /** Only looks for what other devices have done to the user's drafts. */
    checkDrafts: sync.checkDrafts,

    dismissResent() {
      store.setState({ resent: 0 });
      return deliveries.dismissResent();
    },

    makeRoom: deliveries.makeRoom,

    isWaiting: () => entries.all().some(waitingIn),

    /** Hears `{type, entry}`: delivered, saved, refused, delayed, discarded, conflict, notStored, fault. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Opens a draft and returns its id. Given the id of a saved record, it amends that record. */
    begin(kind, content, id = newId()) {
      apply(id, steps.begin, { kind, content: blank(kind, content), delayMs: DRAFT_DELAY_MS });
      return id;
    },

    /** Takes some fields of the content, or a pure function from the content to such fields. */
    edit: (id, patch) =>
      revise(id, (content) => ({
        ...content,
        ...(typeof patch === 'function' ? patch(content) : patch),
      })),

    answer: (id, itemCode, patch) =>
      revise(id, (content) => kinds.assessment.withAnswer(content, itemCode, patch)),

    /** Submit or Save, as one write. Resolves to whether the device stored it. */
    async send(id, lastTouches) {
      if (!isDraft(id)) return false;
      const draft = entries.get(id);
      const seen = { ...draft, content: { ...draft.content, ...lastTouches } };
      const stored = await apply(id, steps.send, { seen, shown: draft.content });
      // Sending lets the conflict copies go.
      if (draft.copies.length > 0) emit({ type: 'discarded', entry: draft });
      return stored;
    },

    /** Queues a job that has no draft. Resolves to whether the device stored it. */
    queue: (kind, content, id = newId()) => apply(id, steps.queue, { kind, content }),

    discard: (id) => remove(id, steps.discard),
    dropConflictCopy: (id) => remove(id, steps.dropConflictCopy),
    restore: (id) => apply(id, steps.restore),
    reopen: (id) => apply(id, steps.reopen),
    sendAgain: (id, changes) => apply(id, steps.sendAgain, { changes }),

    /** Moves the answers of another draft into this one. The other goes once they are safe. */
    async combine(id, otherId) {
      const other = entries.get(otherId);
      const stored = await apply(id, steps.combine, { other });
      if (stored && isDraft(id)) await apply(otherId, steps.discard, { seen: other });
    },

    /** Moves what an ended entry holds into a new draft, and returns the new id. */
    carryOn(id, changes) {
      const from = entries.get(id);
      const next = newId();
      const content = blank(from.kind, { ...from.content, ...changes });
      const details = { kind: from.kind, content, from };
      // The old entry goes only once the new one is safe.
      apply(next, steps.carryOn, details).then(
        (stored) => stored && apply(id, steps.discard, { seen: from }),
      );
      return next;
    },

    /** The photos that a draft, a conflict copy or an unsent record still names. */
    photoIdsInUse() {
      const named = (entry) =>
        versionsIn(entry).flatMap(({ content }) => kinds[entry.kind].photoIds?.(content) ?? []);
      return new Set(entries.all().flatMap(named));
    },
  };
}
