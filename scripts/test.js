// Runs the usual checks, `all` of them, or only those named: npm test -- lint node
import { installIfStale } from './support/install.js';
import { STAGES, USUAL_STAGES } from './test/stages.js';

const names = Object.keys(STAGES);
const asked = process.argv.length > 2 ? process.argv.slice(2) : USUAL_STAGES;
if (asked.some((name) => name !== 'all' && !names.includes(name))) {
  console.error(`Choose from ${names.join(', ')} and all.`);
  process.exit(1);
}

installIfStale();
const { runJobs } = await import('./test/runJobs.js');

const start = Date.now();
const testRun = { notes: [], cleanups: [] };
try {
  const jobs = [];
  for (const stage of names.filter((name) => asked.includes('all') || asked.includes(name))) {
    jobs.push(...(await STAGES[stage](testRun)).map((job) => ({ stage, ...job })));
  }
  const results = await runJobs(jobs);
  const passed = results.every((result) => result.passed);
  const end = `${passed ? 'Passed' : 'FAILED'} in ${Math.round((Date.now() - start) / 1000)} s.`;
  console.log([...results.map(({ line }) => line), ...testRun.notes, end].join('\n'));
  process.exitCode = passed ? 0 : 1;
} finally {
  testRun.cleanups.forEach((cleanup) => cleanup());
}
