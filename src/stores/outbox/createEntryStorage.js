import { replaceEqualDeep } from '@tanstack/react-query';
import { finish } from './entry.js';
import oneAtATime from '../../utils/oneAtATime.js';
import storageMark from './storageMark.js';

const FORMAT = 1;

const serialise = (entry) =>
  entry.state === 'done' ? null : JSON.stringify({ format: FORMAT, ...entry });

// Throwing here also keeps a later release's entry from being overwritten.
function parse(text) {
  const { format, ...entry } = JSON.parse(text);
  if (format !== FORMAT) throw new Error(`The stored entry has format ${format}, not ${FORMAT}`);
  return entry;
}

/** What another tab has left in storage, given the entry that this tab last knew. */
function takeOver(known, text) {
  if (text === null) return finish(known, known.state === 'queued' ? 'sent' : 'elsewhere');
  const stored = parse(text);
  // Browsers do not lock storage, so a tab's bookkeeping can land on top of a newer edit.
  const isBehind = known && known.state !== 'done' && stored.deviceTime < known.deviceTime;
  return isBehind ? known : stored;
}

/**
 * One user's entries, in memory and in the device's storage. A change shows at once and is written
 * straight after. Tabs share storage, so each write first reads: if another tab has written, the
 * changes not yet stored are applied again to what that tab left.
 */
export default function createEntryStorage({ storage, userId, store, emit }) {
  const prefix = `work:${userId}:`;
  // By id: the stored `text`, `entry` and storage `mark` as last seen, and the `steps` made since.
  const slots = new Map();
  const readMark = storageMark(storage);

  const get = (id) => store.getState().entries[id];

  function slotOf(id) {
    if (!slots.has(id)) {
      slots.set(id, { text: null, steps: [], settle: oneAtATime(() => trySettle(id)) });
    }
    return slots.get(id);
  }

  function show(id, entry, { typed = false } = {}) {
    const { entries, revisions } = store.getState();
    const before = entries[id] ?? entry;
    const replaced = !typed && before.content !== entry.content;
    store.setState({
      entries: { ...entries, [id]: entry },
      revisions: replaced ? { ...revisions, [id]: (revisions[id] ?? 0) + 1 } : revisions,
    });
    if (entry.copies.length > before.copies.length) emit({ type: 'conflict', entry });
  }

  async function settle(id) {
    const slot = slotOf(id);
    const text = await storage.getItem(prefix + id);
    const mark = await readMark();
    const wasCleared = text === null && mark !== slot.mark;
    slot.mark = mark;
    if (text !== slot.text) {
      const base = wasCleared ? slot.entry : takeOver(slot.entry, text);
      if (base === slot.entry) slot.steps.push((entry) => entry);
      Object.assign(slot, { text, entry: base });
      const replayed = slot.steps.reduce((entry, step) => step(entry), base);
      show(id, replaceEqualDeep(get(id), replayed));
    }
    const count = slot.steps.length;
    if (count === 0) return;
    const entry = get(id);
    const next = serialise(entry);
    await (next === null ? storage.removeItem(prefix + id) : storage.setItem(prefix + id, next));
    Object.assign(slot, { text: next, entry, steps: slot.steps.slice(count) });
  }

  async function trySettle(id) {
    const error = await settle(id).catch((cause) => cause);
    const { unstored } = store.getState();
    if (Boolean(error) !== Boolean(unstored[id])) {
      store.setState({ unstored: { ...unstored, [id]: Boolean(error) } });
      if (error) emit({ type: 'notStored', entry: get(id), error });
    }
    return !error;
  }

  async function storedIds() {
    try {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    } catch (error) {
      emit({ type: 'notStored', error });
      return [];
    }
  }

  return {
    get,
    all: () => Object.values(store.getState().entries),

    /** Applies a pure step to an entry. Resolves to whether the device now holds the result. */
    change(id, step, options) {
      const slot = slotOf(id);
      const entry = step(get(id));
      if (entry !== get(id)) {
        slot.steps.push(step);
        show(id, entry, options);
      }
      return slot.settle();
    },

    /** Takes in what other tabs wrote, and tries again any write that failed. */
    async refresh() {
      const ids = new Set([...slots.keys(), ...(await storedIds())]);
      await Promise.all([...ids].map((id) => slotOf(id).settle()));
      if (!store.getState().ready) store.setState({ ready: true });
    },
  };
}
