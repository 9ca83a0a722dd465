import { dayInZone } from '../../rules/calendar.js';
import { isUniqueViolation } from '../db/engine.js';
import { lockGovernment } from '../governments/lock.js';
import { conflict } from '../http/errors.js';
import { offThread } from './offThread.js';
import { storeChanges } from './store.js';
import { storedPremises } from './stored.js';

const ATTEMPTS = 3;

const overtaken = () =>
  conflict('importOvertaken', 'Premises changed meanwhile. Nothing was stored; try again.');

/** Runs one of planFile.js's jobs. Gives its `result`, and the premises that it planned against. */
export async function planOffThread(job, db, { user, query, body = Buffer.alloc(0) }) {
  const stored = await storedPremises(db, user, query);
  const today = dayInZone(Date.now(), user.government.timeZone);
  return { stored, result: await offThread(job, body, { ...query, stored, today }) };
}

/** The ids of the accounts that it paused, or null if the plan was made for other premises. */
async function storeIfCurrent(trx, { user, query }, { stored, result }, onProgress) {
  await lockGovernment(trx, user.localGovId);
  const locked = await storedPremises(trx, user, { ...query, lock: true });
  if (JSON.stringify(locked) !== JSON.stringify(stored)) return null;
  return storeChanges(trx, user, result.changes, onProgress);
}

/**
 * Plans outside the transaction, which keeps that short, and again if a colleague has changed a
 * premises meanwhile. Gives `{reply, pausedUserIds}`.
 */
export async function runImport(db, request, onProgress) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const planned = await planOffThread('planFile', db, request);
    const pausedUserIds = await db
      .transaction()
      .execute((trx) => storeIfCurrent(trx, request, planned, onProgress))
      .catch((error) => Promise.reject(isUniqueViolation(error) ? overtaken() : error));
    if (pausedUserIds) return { reply: planned.result.reply, pausedUserIds };
  }
  throw overtaken();
}
