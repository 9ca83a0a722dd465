// Jobs for a thread: each plans what `readFile` gave against the premises that are `stored`.
import { planImport } from '../../rules/imports/plan.js';
import { contentsOf, toParcels } from './parcels.js';
import { presentPlan, wordProblems } from './present.js';

const planOf = (rows, options) => planImport(contentsOf(rows), contentsOf(options.stored), options);

function changesOf({ closed, updated, created }) {
  return {
    counts: [created.length, updated.length, closed.length],
    closed: toParcels(closed),
    updated: toParcels(updated),
    created: toParcels(created),
  };
}

/** `{reply, changes}`, the latter for `storeChanges`, unless it is a dry run. */
export function planFile({ file, rows }, options) {
  const plan = planOf(rows, options);
  return {
    reply: presentPlan(plan, file, options.language),
    changes: options.dryRun ? null : changesOf(plan),
  };
}

export const allProblems = ({ file, rows }, options) =>
  wordProblems(planOf(rows, options).problems, file, options.language);
