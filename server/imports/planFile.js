// The worker thread's jobs: each reads a file, and plans it against the premises that are `stored`.
import { planImport } from '../../rules/imports/plan.js';
import { presentPlan, wordProblems } from './present.js';
import { readFile } from './readFile.js';

async function planOf(bytes, { stored, ...options }) {
  const { file, rows } = await readFile(bytes, options);
  return { file, plan: planImport(rows, stored, options) };
}

/** `{reply, changes}`, the latter for `storeChanges`, unless it is a dry run. */
export async function planFile(bytes, options) {
  const { file, plan } = await planOf(bytes, options);
  const { closed, updated, created } = plan;
  return {
    reply: presentPlan(plan, file, options.language),
    changes: options.dryRun ? null : { closed, updated, created },
  };
}

export async function problemRows(bytes, options) {
  const { language } = options;
  const { file, plan } = await planOf(bytes, options);
  const problems = wordProblems(plan.problems, file, language);
  const { problemWorkbook } = await import('./writeFile.js');
  return problemWorkbook(bytes, { encoding: file.encoding, language, problems });
}
