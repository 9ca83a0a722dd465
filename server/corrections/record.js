import { randomUUID } from 'node:crypto';
import { effectOf, observationsOf } from '../../rules/corrections/effects.js';
import { loadTemplate } from '../checklists/templates.js';
import { currentCorrections, storeChanges } from './store.js';

function eventOf(kind, { report, at, answer }) {
  const { note, photoIds, correctBy } = answer;
  const source = { reportId: report.id, reportType: report.type, actorName: report.authorName };
  return { kind, at, ...source, note, photoIds, correctBy: correctBy ?? null };
}

/** What the premises' newest reports found to be right, oldest first. */
async function laterPasses(trx, premises, submittedAt) {
  const reports = await trx
    .selectFrom('reports')
    .select(['id', 'type', 'authorName', 'templateVersion', 'submittedAt', 'answers'])
    .where('id', 'in', [premises.lastReportId, premises.officerReportId].filter(Boolean))
    .where('submittedAt', '>', submittedAt)
    .orderBy('submittedAt')
    .execute();
  const passes = [];
  for (const report of reports) {
    const { items } = await loadTemplate(trx, premises.localGovId, report.templateVersion);
    const observations = observationsOf({ report, items, answers: JSON.parse(report.answers) });
    passes.push(...observations.filter(({ short }) => !short));
  }
  return passes;
}

function changesFrom(observations, { premises, current }) {
  const byId = new Map(current.map((correction) => [correction.id, correction]));
  const ofItem = (code) => [...byId.values()].filter(({ itemCode }) => itemCode === code);
  return observations.flatMap((seen) => {
    const effect = effectOf(seen, ofItem(seen.answer.itemCode));
    if (!effect) return [];
    const { id = randomUUID(), revision = 0, openedAt = seen.at } = effect.correction;
    const place = { localGovId: premises.localGovId, premisesId: premises.id };
    const correction = { ...effect.correction, ...place, id, openedAt, revision: revision + 1 };
    byId.set(id, correction);
    return [{ correction, event: eventOf(effect.event, seen) }];
  });
}

/**
 * Opens, repeats and closes corrections for a new report, in its transaction. `premises` is the
 * locked row as it was before this report. Returns whether any correction changed.
 */
export async function recordCorrections(trx, { report, items, answers, premises }) {
  const observations = observationsOf({ report, items, answers });
  const raisesAny = observations.some(({ raises }) => raises);
  if (!raisesAny && premises.openCorrections + premises.correctionsToVerify === 0) return false;

  // A finding that arrives late may have been put right by the time of a newer report.
  if (raisesAny && premises.lastSubmittedAt > report.submittedAt) {
    observations.push(...(await laterPasses(trx, premises, report.submittedAt)));
  }
  const current = await currentCorrections(trx, premises.id, report.submittedAt);
  const changes = changesFrom(observations, { premises, current });
  if (changes.length > 0) await storeChanges(trx, { premises, current, changes });
  return changes.length > 0;
}
