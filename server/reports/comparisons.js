import { changeSince, compareFindings, selfDifferences } from '../../rules/reports/findings.js';
import { TREND_LENGTH } from '../../rules/reports/report.js';
import { loadTemplate } from '../checklists/templates.js';
import { SUMMARY_COLUMNS } from './summary.js';

// A report is compared only with those finished before it that the server already held, so an
// older one that arrives late changes nothing in it.
const reportsBefore = (db, row) =>
  db
    .selectFrom('reports')
    .select(SUMMARY_COLUMNS)
    .where('premisesId', '=', row.premisesId)
    .where('submittedAt', '<=', row.submittedAt)
    .where('arrival', '<', row.arrival)
    .orderBy('submittedAt', 'desc')
    .orderBy('arrival', 'desc');

const heading = ({ id, type, submittedAt, total, verdict }) => ({
  id,
  type,
  submittedAt,
  total,
  verdict,
});

async function latestAssessment(db, localGovId, select) {
  const row = await select.select('answers').limit(1).executeTakeFirst();
  if (!row) return null;
  const { items } = await loadTemplate(db, localGovId, row.templateVersion);
  return { row, items, answers: JSON.parse(row.answers) };
}

function findingsSince(current, earlier) {
  const changes = compareFindings(current, earlier);
  const dropped = new Set(changes.noLongerChecked);
  // The report's own items cannot name these.
  const droppedItems = earlier.items.filter(({ code }) => dropped.has(code));
  return { since: heading(earlier.row), ...changes, droppedItems };
}

/**
 * A report beside the premises' earlier ones. An officer's findings are compared with the last
 * officer evaluation, and an operator's with the previous report of any type.
 */
export async function compareWithEarlier(db, row, current) {
  const before = reportsBefore(db, row);
  const latest = (select) => latestAssessment(db, row.localGovId, select);
  const byOfficer = row.type !== 'self';
  const [recent, baseline, self] = await Promise.all([
    before.limit(TREND_LENGTH - 1).execute(),
    latest(byOfficer ? before.where('type', '!=', 'self') : before),
    byOfficer ? latest(before.where('type', '=', 'self')) : null,
  ]);
  const [previous] = recent;
  return {
    previous: previous ? { ...heading(previous), change: changeSince(row, previous) } : null,
    trend: [row, ...recent].map(heading).reverse(),
    comparison: baseline && findingsSince(current, baseline),
    selfComparison: self && {
      since: heading(self.row),
      differences: selfDifferences(current, self),
    },
  };
}
