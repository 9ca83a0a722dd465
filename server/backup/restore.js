import { forgetTemplates } from '../checklists/templates.js';
import { readAccounts, settleAccounts } from './accounts.js';
import { readBackup } from './files.js';
import { checkingKeysLast } from './foreignKeys.js';
import { lastWorkAt, markRestore } from './restores.js';
import { describeTables } from './tables.js';
import { copyTables } from './transfer.js';

/** Replaces what `db` holds with an open backup, all or nothing. Returns the restore's mark. */
export const loadBackup = (db, backup, { keepSignIns, onProgress } = {}) =>
  checkingKeysLast(db, async (trx) => {
    const replacesLater = (await lastWorkAt(trx)) >= (await lastWorkAt(backup));
    const later = replacesLater ? await readAccounts(trx) : undefined;
    await copyTables({ from: backup, to: trx, tables: await describeTables(backup), onProgress });
    await settleAccounts(trx, { later, keepSignIns });
    forgetTemplates();
    return markRestore(trx);
  });

export const restoreBackup = (db, file, options) =>
  readBackup(file, (backup) => loadBackup(db, backup, options));
