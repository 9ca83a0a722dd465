import { OFFLINE_PREMISES_LIMIT, unpackRows } from '../../../rules/premises/offlineDay.js';
import { OFFLINE_PREMISES_PATH as PATH } from '../../api/premises.js';

// Changes alone would miss premises past the limit that fell due with time.
const WHOLE_AGAIN_MS = 24 * 60 * 60 * 1000;

/** What the server has lost in a restore is not among its changes. */
const predatesRestore = (api, copy) => (copy.restoreId ?? null) !== api.restoreId();

async function collect(api, byId, params, firstPage) {
  let page = firstPage ?? (await api.get(PATH, { params }));
  for (;;) {
    for (const premises of unpackRows(page)) byId.set(premises.id, premises);
    if (!page.nextCursor || byId.size >= OFFLINE_PREMISES_LIMIT) return;
    page = await api.get(PATH, { params: { ...params, cursor: page.nextCursor } });
  }
}

async function downloadWhole(api) {
  const byId = new Map();
  const first = await api.get(PATH);
  const restoreId = api.restoreId();
  if (first.total > OFFLINE_PREMISES_LIMIT) {
    await collect(api, byId, { view: 'scheduled' });
    await collect(api, byId, { view: 'due' });
  }
  await collect(api, byId, {}, first);
  return { byId, total: first.total, since: first.nextSince, wholeAt: Date.now(), restoreId };
}

async function downloadChanges(api, copy) {
  const params = { changedSince: copy.since };
  const first = await api.get(PATH, { params });
  // A later release of the server may send more about each premises than the copy holds.
  const lacksColumns = first.columns.some((column) => !(column in (copy.premises[0] ?? {})));
  if (first.total > OFFLINE_PREMISES_LIMIT || lacksColumns || predatesRestore(api, copy))
    return downloadWhole(api);
  const changed = new Map();
  await collect(api, changed, params, first);
  // Every scheduled premises is among the changes, so any other has no appointment now.
  const unscheduled = (one) => (one.nextAppointment ? { ...one, nextAppointment: null } : one);
  const byId = new Map([...copy.premises.map((one) => [one.id, unscheduled(one)]), ...changed]);
  const closed = [...changed.values()].filter((one) => one.closedOn);
  const wereCopied = new Set(copy.premises.map(({ id }) => id));
  for (const { id } of closed) byId.delete(id);
  const dropped = closed.filter(({ id }) => wereCopied.has(id)).length;
  const total = Math.max(copy.total - dropped, byId.size);
  return { byId, total, since: first.nextSince, wholeAt: copy.wholeAt, restoreId: copy.restoreId };
}

/** The government's premises by id, with `total`, and the marks for the next download. */
export default async function downloadPremises(api, copy) {
  // A premises that is taken from a consultant is not among the changes.
  const scopeKey = api.user()?.scopeKey;
  const isRecent = copy && Math.abs(Date.now() - copy.wholeAt) < WHOLE_AGAIN_MS;
  const isWhole = !isRecent || copy.scopeKey !== scopeKey;
  return { ...(await (isWhole ? downloadWhole(api) : downloadChanges(api, copy))), scopeKey };
}
