import { inOrderOfEvents } from '../../rules/history/order.js';
import { isByOfficer } from '../../rules/reports/authority.js';
import { changeSince, compareFindings, selfDifferences } from '../../rules/reports/findings.js';
import { TREND_LENGTH } from '../../rules/reports/report.js';
import { loadTemplate } from '../checklists/templates.js';
import { notVoided } from '../voids/visibility.js';
import { claimedAmong } from './claims.js';
import { SUMMARY_COLUMNS } from './summary.js';

// A report is compared only with those finished before it that the server already held, so an
// older one that arrives late changes nothing in it. The latest comes first.
async function reportsBefore(db, row) {
  const held = await db
    .selectFrom('reports')
    .select(['id', 'type', 'byConsultant', 'submittedAt', 'createdAt'])
    .where('premisesId', '=', row.premisesId)
    .where('arrival', '<', row.arrival)
    .where(notVoided('reports'))
    .orderBy('arrival')
    .execute();
  const placed = inOrderOfEvents([...held, row], ({ submittedAt }) => submittedAt);
  const inOrder = placed.map(({ record }) => record);
  return inOrder.slice(0, inOrder.indexOf(row)).reverse();
}

async function rowsById(db, reports) {
  if (reports.length === 0) return new Map();
  const ids = reports.map(({ id }) => id);
  const select = db.selectFrom('reports').select([...SUMMARY_COLUMNS, 'answers']);
  return new Map((await select.where('id', 'in', ids).execute()).map((row) => [row.id, row]));
}

const heading = ({ id, type, submittedAt, total, verdict }) => ({
  id,
  type,
  submittedAt,
  total,
  verdict,
});

async function withAnswers(db, localGovId, row) {
  if (!row) return null;
  const { items } = await loadTemplate(db, localGovId, row.templateVersion);
  return { row, items, answers: JSON.parse(row.answers) };
}

async function findingsSince(db, row, current, { earlier, evaluation }) {
  const changes = compareFindings(current, earlier);
  const claimed =
    !isByOfficer(row) && evaluation
      ? await claimedAmong(db, row.premisesId, changes.resolved, evaluation)
      : [];
  const resolved = changes.resolved.filter((code) => !claimed.includes(code));
  const dropped = new Set(changes.noLongerChecked);
  // The report's own items cannot name these.
  const droppedItems = earlier.items.filter(({ code }) => dropped.has(code));
  return { since: heading(earlier.row), ...changes, resolved, claimed, droppedItems };
}

const isSelf = ({ type }) => type === 'self';

function comparedWith(row, before) {
  if (isSelf(row)) return before[0];
  return before.find(isByOfficer(row) ? isByOfficer : (report) => !isSelf(report));
}

/**
 * A report beside the premises' earlier ones. An officer's findings are compared with the last
 * officer evaluation, a consultant's with the last visit's, and an operator's with the previous
 * report of any type.
 */
export async function compareWithEarlier(db, row, current) {
  const before = await reportsBefore(db, row);
  const trend = before.slice(0, TREND_LENGTH - 1);
  const compared = [
    comparedWith(row, before),
    !isByOfficer(row) && before.find(isByOfficer),
    !isSelf(row) && before.find(isSelf),
  ];
  const rows = await rowsById(db, [...trend, ...compared].filter(Boolean));
  const recent = trend.map(({ id }) => rows.get(id));
  const [earlier, evaluation, self] = await Promise.all(
    compared.map((report) => withAnswers(db, row.localGovId, rows.get(report?.id))),
  );
  const [previous] = recent;
  return {
    previous: previous ? { ...heading(previous), change: changeSince(row, previous) } : null,
    trend: [row, ...recent].map(heading).reverse(),
    comparison: earlier && (await findingsSince(db, row, current, { earlier, evaluation })),
    selfComparison: self && {
      since: heading(self.row),
      differences: selfDifferences(current, self),
    },
  };
}
