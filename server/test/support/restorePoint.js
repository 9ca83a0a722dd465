import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeBackup } from '../../backup/files.js';
import { restoreBackup } from '../../backup/restore.js';

/** Backs up now. The result restores that backup once, and has the server take it up. */
export async function restorePoint({ app, db }) {
  const folder = await mkdtemp(join(tmpdir(), 'food-hygiene-'));
  const file = join(folder, 'backup.db');
  await writeBackup(db, file);
  return async function restore(options) {
    app.lastRestore = await restoreBackup(db, file, options);
    await rm(folder, { recursive: true });
  };
}
