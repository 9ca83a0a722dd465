import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesUnder } from './files.js';
import { APP, ROOT, runExpo } from './run.js';

const BUILD = join(ROOT, 'dist');
const STAMP = '.sources';
const NOT_SOURCES = /^(node_modules|\..*|test|__tests__|__mocks__|ios|android|.*\.test\.js)$/;

function fingerprint() {
  const folders = [APP, join(ROOT, 'rules'), join(ROOT, 'scripts', 'support')];
  const files = folders.flatMap((folder) => filesUnder(folder, NOT_SOURCES));
  const hash = createHash('sha256');
  for (const file of [...files, join(ROOT, 'package-lock.json')]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the web app into dist/, unless it is up to date. A `quick` build is not compressed. */
export async function buildIfStale({ quick = false } = {}) {
  const sources = fingerprint();
  const stamp = quick ? `${sources} quick` : sources;
  const built = existsSync(join(BUILD, STAMP)) && readFileSync(join(BUILD, STAMP), 'utf8');
  if (built === sources || built === stamp) return;

  console.log('Building the web app…');
  const webFiles = await import('./webFiles.js');
  // A running server keeps the last build until the new one is whole.
  const next = `${BUILD}-next`;
  runExpo(['export', '--platform', 'web', '--output-dir', next], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  webFiles.addFonts(next);
  webFiles.addHeicDecoder(next);
  webFiles.listLateScripts(next);
  await webFiles.addServiceWorker(next);
  if (!quick) await webFiles.precompress(next);
  writeFileSync(join(next, STAMP), stamp);
  rmSync(BUILD, { recursive: true, force: true });
  renameSync(next, BUILD);
}
