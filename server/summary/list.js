import { loadTemplate } from '../checklists/templates.js';
import { decodeCursor, encodeCursor } from '../http/paging.js';
import { newestItem, readCases, settingFor } from './cases.js';
import { daysToFix, MEMBERS } from './members.js';
import { itemHeading } from './replies.js';

const CORRECTION_COLUMNS = ['id', 'itemCode', 'templateVersion'];

// Within a premises, the earliest comes first.
function placeOf({ report, correction }) {
  if (correction) return `${correction.openedAt} ${correction.id}`;
  return report ? `${report.submittedAt} ${report.id}` : '';
}

const heading = (report) => {
  const { id, type, submittedAt, total, verdict } = report;
  return { id, type, submittedAt, total, verdict };
};

async function presentCorrection(db, user, correction) {
  const { id, itemCode, templateVersion, status, correctBy, openedAt, fixedAt } = correction;
  const { items } = await loadTemplate(db, user.localGovId, templateVersion);
  return {
    ...{ id, status, correctBy, openedAt },
    ...itemHeading(items.find(({ code }) => code === itemCode)),
    daysToFix: fixedAt ? daysToFix(correction) : null,
  };
}

async function present(db, user, { premises, report, claim, correction }) {
  return {
    id: (correction ?? report ?? premises).id,
    premisesId: premises.id,
    name: premises.name,
    neighbourhood: premises.neighbourhood,
    report: report && heading(report),
    claim: claim && heading(claim),
    correction: correction && (await presentCorrection(db, user, correction)),
  };
}

/** A page of what a figure counts, by premises' name. The first has the `total`, and the `item` that `key` names. */
export async function listBehind(db, user, { figure, key, cursor, limit, ...filters }) {
  const setting = settingFor(user);
  const [searchKey, premisesId, lastPlace] = cursor ? decodeCursor(cursor, 3) : [];
  const startKeys = cursor && [searchKey, premisesId];
  const options = { startKeys, correctionColumns: CORRECTION_COLUMNS };
  const entriesOf = (one) =>
    MEMBERS[figure](one, setting, key)
      .map((entry) => ({ ...entry, premises: one.premises, place: placeOf(entry) }))
      .filter(({ premises, place }) => premises.id !== premisesId || place > lastPlace)
      .sort((first, second) => (first.place < second.place ? -1 : 1));

  const page = [];
  let total = 0;
  for await (const cases of readCases(db, user, filters, setting, options)) {
    for (const one of cases) {
      const entries = page.length < limit ? entriesOf(one) : MEMBERS[figure](one, setting, key);
      page.push(...entries.slice(0, limit - page.length));
      total += entries.length;
    }
    if (cursor && total > limit) break;
  }
  const last = page.at(-1);
  const item = newestItem(key, setting);
  return {
    item: item && itemHeading(item),
    items: await Promise.all(page.map((entry) => present(db, user, entry))),
    nextCursor:
      total > limit ? encodeCursor([last.premises.searchKey, last.premises.id, last.place]) : null,
    total: cursor ? undefined : total,
  };
}
