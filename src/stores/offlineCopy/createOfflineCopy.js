import { createStore } from 'zustand/vanilla';
import {
  inBatches,
  keptWithinLimit,
  OFFLINE_PREMISES_LIMIT,
  packRows,
  splitByNeed,
  unpackRows,
} from '../../../rules/premises/offlineDay.js';
import { OFFLINE_FINDINGS_PATH } from '../../api/premises.js';
import downloadPremises from './downloadPremises.js';

// Raise this when what is stored changes its shape: an older copy is then downloaded afresh.
const FORMAT = 1;

// Changes whenever a premises' findings or open corrections may have. Empty while it has neither.
function stampOf({ officerReportId, selfReportId, changedAt, ...counts }) {
  const hasCorrections = counts.openCorrections + counts.correctionsToVerify > 0;
  return [officerReportId, selfReportId, hasCorrections && changedAt].filter(Boolean).join();
}

/**
 * One officer's copy of the premises and of their last findings and open corrections. The store's `copy` is null, or
 * `{premises, total, savedAt, findings}`, where `findings` maps the id of each premises whose
 * findings are stored to `{stamp, versions, savedAt}`.
 */
export default function createOfflineCopy({ api, storage, userId }) {
  const store = createStore(() => ({ copy: null }));
  const keyOf = (name) => `offline-day-${FORMAT}-${userId}-${name}`;
  let storedList = null;
  let restoring;

  // A write that the device did not live to finish leaves half a text, which counts as none.
  function parsed(text) {
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  }

  const read = async (name) => parsed(await storage.getItem(keyOf(name)));

  // Signing out wipes the storage, and a download still under way must not fill it again.
  async function write(name, text) {
    if (api.user()?.id === userId) await storage.setItem(keyOf(name), text);
  }

  async function readCopy() {
    const [marks, listText] = await Promise.all([read('marks'), storage.getItem(keyOf('list'))]);
    const list = parsed(listText);
    if (!marks || !list) return;
    storedList = listText;
    store.setState({ copy: { ...marks, premises: unpackRows(list) } });
  }

  /** Reads the stored copy, once. */
  const restore = () => (restoring ??= readCopy());

  async function save(copy) {
    store.setState({ copy });
    const { premises, ...marks } = copy;
    const listText = JSON.stringify(packRows(premises));
    if (listText !== storedList) await write('list', listText);
    storedList = listText;
    await write('marks', JSON.stringify(marks));
  }

  async function saveFindings(copy, needed) {
    const findings = { ...copy.findings };
    const stale = needed.filter((one) => stampOf(one) !== (findings[one.id]?.stamp ?? ''));
    for (const batch of inBatches(stale)) {
      const stamps = new Map(batch.map((one) => [one.id, stampOf(one)]));
      const body = { premisesIds: [...stamps.keys()], corrections: true };
      for (const item of (await api.post(OFFLINE_FINDINGS_PATH, body)).items) {
        await write(item.premisesId, JSON.stringify(item));
        const versions = [item.officer, item.self].filter(Boolean).map((it) => it.templateVersion);
        findings[item.premisesId] = {
          stamp: stamps.get(item.premisesId),
          versions,
          savedAt: copy.savedAt,
        };
      }
      // After each batch, so that a dropped connection keeps what has come.
      const { premises, ...marks } = { ...copy, findings: { ...findings } };
      await write('marks', JSON.stringify(marks));
      store.setState({ copy: { ...marks, premises } });
    }
  }

  async function findingsStillNeeded(findings = {}, needed) {
    const neededIds = new Set(needed.map(({ id }) => id));
    const entries = Object.entries(findings);
    for (const [id] of entries) if (!neededIds.has(id)) await storage.removeItem(keyOf(id));
    return Object.fromEntries(entries.filter(([id]) => neededIds.has(id)));
  }

  /** Brings the copy up to date. `opened` are the premises that the officer looked at lately. */
  async function refresh({ opened, plannedIds, lines }) {
    await restore();
    const earlier = store.getState().copy;
    const savedAt = Date.now();
    const { byId, ...marks } = await downloadPremises(api, earlier);
    // A whole copy lacks only those that have closed.
    const leftOut = marks.total > OFFLINE_PREMISES_LIMIT ? opened : [];
    for (const { designationHistory, ...one } of leftOut) {
      if (one.searchKey && !one.closedOn && !byId.has(one.id)) byId.set(one.id, one);
    }
    const needs = { openedIds: opened.map(({ id }) => id), plannedIds, lines };
    const premises = keptWithinLimit([...byId.values()], needs);
    const { needed } = splitByNeed(premises, needs);
    const findings = await findingsStillNeeded(earlier?.findings, needed);
    const copy = { ...marks, savedAt, premises, findings };
    await save(copy);
    await saveFindings(copy, needed);
    return store.getState().copy;
  }

  return { store, restore, refresh, readFindings: read };
}
