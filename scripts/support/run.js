import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = join(ROOT, 'src');

/** Runs a program to its end, in view, and throws if it fails. */
export function run(program, args, { env, ...options } = {}) {
  const settings = { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env }, ...options };
  const { status, error } = spawnSync(program, args, settings);
  if (status !== 0) throw error ?? new Error(`${basename(program)} ended with status ${status}`);
}

/** The script that is the command of an installed package. */
export function toolOf(packageName) {
  const require = createRequire(join(APP, 'package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return join(dirname(manifest), script);
}

export const runTool = (packageName, args, options) =>
  run(process.execPath, [toolOf(packageName), ...args], options);

// Expo needs no account or service to build, so it is told to contact none.
const EXPO_ALONE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

export const runExpo = (args, { env, ...options } = {}) =>
  runTool('expo', args, { cwd: APP, env: { ...EXPO_ALONE, ...env }, ...options });
