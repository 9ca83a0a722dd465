import { loadTemplate } from '../checklists/templates.js';
import { byPremises, visitsAt } from '../consulting/progress.js';
import { enrolmentsAt } from '../enrolments/rows.js';

const REPORT_COLUMNS = [
  ...['id', 'localGovId', 'arrival', 'type', 'authorName', 'byConsultant', 'templateVersion'],
  ...['total', 'eligible', 'verdict', 'submittedAt', 'createdAt', 'voidedAt', 'answers'],
];

async function withItems(db, rows) {
  const reports = [];
  for (const row of rows) {
    const { items } = await loadTemplate(db, row.localGovId, row.templateVersion);
    reports.push({ ...row, eligible: row.eligible === 1, answers: JSON.parse(row.answers), items });
  }
  return reports;
}

const toMove = (row) => ({
  ...row,
  reportIds: JSON.parse(row.reportIds),
  photoIds: JSON.parse(row.photoIds),
});

/** What `standingOf` takes, as a Map by premises id. */
export async function loadFacts(db, premisesIds) {
  const from = (table) =>
    db.selectFrom(table).select('premisesId').where('premisesId', 'in', premisesIds);
  const facts = {
    reports: await withItems(db, await from('reports').select(REPORT_COLUMNS).execute()),
    moves: (await from('correctionMoves').selectAll().execute()).map(toMove),
    decisions: await from('designationActs').selectAll().orderBy('number').execute(),
    enrolments: await enrolmentsAt(db, premisesIds),
    sessions: await visitsAt(db, premisesIds, { withVoided: true }),
  };
  const grouped = Object.entries(facts).map(([kind, all]) => [kind, byPremises(premisesIds, all)]);
  const factsOf = (id) => Object.fromEntries(grouped.map(([kind, own]) => [kind, own.get(id)]));
  return new Map(premisesIds.map((id) => [id, factsOf(id)]));
}
