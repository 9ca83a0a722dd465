import { execFile } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { addDays, wallClock } from '../../rules/calendar.js';
import { databaseBytes, freeBytes, headroomFor } from '../db/room.js';
import { PARTIAL } from './files.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const GENERATIONS = 3;
const NIGHT_AT = '03:00';
const FIRST_LOOK_MS = 60_000;
const LOOK_EVERY_MS = 30 * 60_000;

const NIGHTLY = /^nightly-\d{4}-\d\d-\d\d\.db$/;
const isLeftover = (name) => name.startsWith('nightly-') && name.includes(PARTIAL);

// By the first government's clock: a server's own is often on UTC, where night is Seoul's lunch.
async function latestNight(db, now) {
  const first = db.selectFrom('governments').select('timeZone').orderBy('createdAt').limit(1);
  const { day, time } = wallClock(now, (await first.executeTakeFirstOrThrow()).timeZone);
  return time >= NIGHT_AT ? day : addDays(day, -1);
}

// A process of its own, since SQLite's calls would hold up every request in this one.
async function backUpInBackground({ dataDir, database }, file, signal) {
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: database.url };
  const running = promisify(execFile)(process.execPath, [CLI, 'backup', file], { env, signal });
  if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
  await running;
}

/** Takes last night's backup if it is missing. Older ones make room for it, but never the newest. */
export async function takeNightlyBackup(
  db,
  settings,
  { now = Date.now(), signal, free = freeBytes } = {},
) {
  const { backupDir } = settings;
  const remove = (name) => rm(join(backupDir, name), { recursive: true, force: true });
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const names = (await readdir(backupDir)).sort();
  const name = `nightly-${await latestNight(db, now)}.db`;
  if (names.includes(name)) return;
  await Promise.all(names.filter(isLeftover).map(remove));

  const kept = names.filter((other) => NIGHTLY.test(other));
  const size = await databaseBytes(db);
  // Twice the headroom, so that backups are never what makes the disk run low.
  const fits = () => free(backupDir) >= size + 2 * headroomFor(size);
  while (!fits() && kept.length > 1) await remove(kept.shift());
  if (!fits())
    throw new Error(`There is too little room in ${backupDir}. Free some, or set BACKUP_DIR.`);

  await backUpInBackground(settings, join(backupDir, name), signal);
  await Promise.all(kept.slice(0, 1 - GENERATIONS).map(remove));
}

/** A night on which the server was off, or the backup failed, is caught up at the next look. */
export function scheduleNightlyBackups(app, settings) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let timer = setTimeout(look, FIRST_LOOK_MS);

  async function look() {
    try {
      await takeNightlyBackup(app.db, settings, { signal });
      app.nightlyBackup.failed = false;
    } catch (error) {
      if (signal.aborted) return;
      app.nightlyBackup.failed = true;
      app.log.error(`The nightly backup failed: ${error.stderr?.trim() || error.message}`);
    }
    if (!signal.aborted) timer = setTimeout(look, LOOK_EVERY_MS);
  }

  app.addHook('onClose', async () => {
    clearTimeout(timer);
    stopping.abort();
  });
}
