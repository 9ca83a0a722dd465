import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { ROOT } from '../support/run.js';

const BUILD = { stage: 'build', name: 'web app', args: ['scripts/build.js'] };

/** Prints the job's output in one piece at its end, so that no two are interleaved. */
async function runJob({ stage, name, args, cwd = ROOT, env }) {
  const start = Date.now();
  console.log(`started ${stage}: ${name}`);
  const options = { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'pipe'] };
  const child = spawn(process.execPath, args, options);
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => chunks.push(text));
  const [status] = await once(child, 'close');

  const passed = status === 0;
  const seconds = Math.round((Date.now() - start) / 1000);
  const line = `${passed ? 'passed' : 'FAILED'}  ${stage}: ${name} (${seconds} s)`;
  console.log(`\n━━ ${line}\n${Buffer.concat(chunks)}`);
  return { passed, line };
}

/** Runs as many jobs at once as there are cores, and gives `{passed, line}` for each. */
export function runJobs(jobs) {
  const onFreeCore = pLimit(availableParallelism());
  const start = (job) => onFreeCore(runJob, job);
  const build = jobs.some(({ needsBuild }) => needsBuild) && start(BUILD);

  async function startAfterBuild(job) {
    if ((await build).passed) return start(job);
    return { passed: false, line: `NOT RUN ${job.stage}: ${job.name}` };
  }

  const results = jobs.map((job) => (job.needsBuild ? startAfterBuild(job) : start(job)));
  return Promise.all(build ? [build, ...results] : results);
}
