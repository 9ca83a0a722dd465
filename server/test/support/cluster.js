import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or undefined where it is not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_HOME, version, 'bin'));
  const candidates = [...folders, ...process.env.PATH.split(delimiter)];
  return candidates.find((folder) => existsSync(join(folder, 'initdb')));
}

export async function freePort() {
  const probe = createServer();
  await new Promise((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

// Node's own copy would lose the owner, which PostgreSQL checks.
const copyFolder = (from, to) => execFileSync('cp', ['-a', from, to]);

// PostgreSQL refuses to run as root.
function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * A throw-away PostgreSQL on a free loopback port. It skips fsync unless `durable`. It starts empty,
 * or `from` a folder that another's `stop` saved.
 */
export async function startCluster({ durable = false, from } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'food-hygiene-pg-'));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const data = join(folder, 'data');
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', data, ...args], { cwd: folder, ...owner });
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 ${durable ? '' : '-F'}`;
  const control = (...args) => run('pg_ctl', '-w', '-l', join(folder, 'log'), ...args);

  if (from) copyFolder(from, data);
  else run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  control('-o', settings, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('-m', 'fast', 'restart'),
    stop({ saveTo } = {}) {
      control('-m', saveTo ? 'fast' : 'immediate', 'stop');
      if (saveTo) copyFolder(data, saveTo);
      rmSync(folder, { recursive: true });
    },
  };
}
