import {
  DELIVERED_PHOTOS_KEPT,
  DELIVERIES_PER_REQUEST,
  DELIVERY_KEPT_DAYS,
} from '../../../rules/limits.js';
import { MISSING_PATH } from '../../api/deliveries.js';

const KEPT_MS = DELIVERY_KEPT_DAYS * 24 * 60 * 60 * 1000;

// A write that the device did not live to finish leaves half a text, which counts as expired.
function parse([key, text]) {
  try {
    return { ...JSON.parse(text), key };
  } catch {
    return { key, deliveredAt: 0 };
  }
}

const isPhoto = ({ entry }) => entry?.kind === 'photo';

/**
 * What one user's device has delivered, kept so that it can be sent again if the server is restored
 * from a backup. Each record notes the server's last restore at the time: one with another
 * `restoreId` than the server has now may be missing there. A photo's bytes stay in `photoFiles`.
 */
export default function createDeliveries({ userId, storage, photoFiles, api }) {
  const keyOf = (id) => `${userId}:${id}`;
  const isOwn = ({ key }) => key.startsWith(keyOf(''));
  const noticeKey = keyOf(':resent');
  let checkedFor;

  const write = ({ key, ...record }) => storage.setItem(key, JSON.stringify(record));

  /** Every user's, oldest first. */
  const readAll = async () =>
    (await storage.entries()).map(parse).sort((one, other) => one.deliveredAt - other.deliveredAt);

  async function remove(record) {
    if (isPhoto(record)) await photoFiles.remove(record.entry.id);
    await storage.removeItem(record.key);
  }

  async function removeEach(records) {
    for (const record of records) await remove(record);
  }

  async function add({ copies, earlier, ...entry }, { updatedAt, submittedAt }, restoreId) {
    // The server may have dated it otherwise: a copy of a voided report has the original's time.
    const sent = { ...entry, sentAt: submittedAt ?? entry.sentAt };
    const deliveredAt = api.serverNow();
    const record = { key: keyOf(entry.id), entry: sent, updatedAt, restoreId, deliveredAt };
    if (api.user()?.id !== userId) return remove(record);
    // With no room for the record, a photo's bytes would stay for good.
    return write(record).catch(() => remove(record));
  }

  async function prune() {
    const records = await readAll();
    const isExpired = ({ deliveredAt }) => deliveredAt < api.serverNow() - KEPT_MS;
    const surplus = records.filter(isPhoto).slice(0, -DELIVERED_PHOTOS_KEPT);
    await removeEach(new Set([...records.filter(isExpired), ...surplus]));
  }

  async function resendBatch(records, { restoreId, server, requeue }) {
    const items = records.map(({ entry: { kind, id }, updatedAt }) => ({ kind, id, updatedAt }));
    const missing = new Set((await server.post(MISSING_PATH, { items })).missing);
    for (const record of records) {
      if (!missing.has(record.entry.id)) await write({ ...record, restoreId });
      // It is unsent work again, and its next delivery makes a new record.
      else if (await requeue(record.entry)) await storage.removeItem(record.key);
    }
    return missing.size;
  }

  /** Queues what the server has lost since its last restore. Resolves to how many those are. */
  async function resendMissing({ server, requeue }) {
    const restoreId = api.restoreId();
    if (restoreId === checkedFor || restoreId === null) return 0;
    const isInDoubt = (record) => isOwn(record) && record.entry && record.restoreId !== restoreId;
    const records = (await readAll()).filter(isInDoubt);
    let count = 0;
    for (let first = 0; first < records.length; first += DELIVERIES_PER_REQUEST) {
      const batch = records.slice(first, first + DELIVERIES_PER_REQUEST);
      count += await resendBatch(batch, { restoreId, server, requeue });
    }
    checkedFor = restoreId;
    if (count > 0) await write({ key: noticeKey, count, deliveredAt: api.serverNow() });
    return count;
  }

  return {
    add,
    prune,
    resendMissing,
    forgetPhoto: (id) => remove({ key: keyOf(id), entry: { kind: 'photo', id } }),
    forgetRecords: (ids) => removeEach(ids.map((id) => ({ key: keyOf(id) }))),
    clear: async () => removeEach((await readAll()).filter(isOwn)),

    /** Gives the photos' room up to unsent work. */
    makeRoom: async () => removeEach((await readAll()).filter(isPhoto)),

    /** How many deliveries were last sent again, until the user has taken note. */
    readResent: async () => parse([noticeKey, await storage.getItem(noticeKey)]).count ?? 0,
    dismissResent: () => storage.removeItem(noticeKey),
  };
}
