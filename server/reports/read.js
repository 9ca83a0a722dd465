import { repeatsIn } from '../../rules/corrections/repeats.js';
import { reportItems } from '../../rules/reports/report.js';
import { inScope, lockPremises } from '../access.js';
import { signaturesIn } from '../assessments/signatures.js';
import { loadTemplate } from '../checklists/templates.js';
import { correctionsSummary } from '../corrections/summary.js';
import { verifiedItems } from '../corrections/verified.js';
import { notFound } from '../http/errors.js';
import { storeUnread } from '../standing/lookups.js';
import { isWithheld } from '../voids/visibility.js';
import { compareWithEarlier } from './comparisons.js';
import { nameNow, summaryFor, toSummary } from './summary.js';

export const findReport = (db, user, id) =>
  db
    .selectFrom('reports')
    .selectAll()
    .select(nameNow)
    .where('id', '=', id)
    .where(inScope(user, 'reports'))
    .executeTakeFirstOrThrow(() => notFound('report'));

export async function markReportRead(trx, user, id) {
  const { premisesId } = await findReport(trx, user, id);
  await lockPremises(trx, user, premisesId);
  await trx
    .insertInto('reportReads')
    .values({ reportId: id, readAt: new Date().toISOString() })
    .onConflict((readBefore) => readBefore.doNothing())
    .execute();
  await storeUnread(trx, [premisesId]);
  return { ok: true };
}

const voidRequestOf = (row, user) =>
  row.voidRequestedAt && user.role === 'officer'
    ? { at: row.voidRequestedAt, reason: row.voidRequestReason }
    : null;

/** The whole report. Its answers and its result never change. */
export async function readReport(db, user, id) {
  const row = await findReport(db, user, id);
  if (isWithheld(user, row)) return summaryFor(user, row);
  const { items } = await loadTemplate(db, row.localGovId, row.templateVersion);
  const answers = JSON.parse(row.answers);
  const [comparisons, corrections, verified] = await Promise.all([
    compareWithEarlier(db, row, { items, answers }),
    correctionsSummary(db, id),
    verifiedItems(db, [row.premisesId]),
  ]);
  return {
    ...toSummary(row),
    bizRegNo: row.bizRegNo,
    startedAt: row.startedAt,
    attendees: row.attendees,
    ...signaturesIn(row),
    answers,
    items: reportItems(items, answers),
    ...comparisons,
    ...corrections,
    repeats: repeatsIn({ items, answers }, verified.get(row.premisesId), row.submittedAt),
    voidRequest: voidRequestOf(row, user),
  };
}
