import { dayInZone } from '../../rules/calendar.js';
import { isUniqueViolation } from '../db/engine.js';
import { lockGovernment } from '../governments/lock.js';
import { conflict } from '../http/errors.js';
import { offThread } from './offThread.js';
import { storeChanges } from './store.js';
import { readStored } from './stored.js';

const ATTEMPTS = 3;

const overtaken = () =>
  conflict('importOvertaken', 'Premises changed meanwhile. Nothing was stored; try again.');

const optionsOf = ({ user, query }) => ({
  ...query,
  today: dayInZone(Date.now(), user.government.timeZone),
});

// Reading and planning have a thread each, so that the file's memory is free before the plan's is taken.
const read = (request, bytes = Buffer.alloc(0)) => offThread('readFile', bytes, optionsOf(request));

/** Runs one of planFile.js's jobs. Gives its `result`, and the `digest` of the premises it knew. */
async function plan(job, db, request, reading) {
  const { user, query } = request;
  const stored = [];
  const digest = await readStored(db, user, { ...query, onParcel: (one) => stored.push(one) });
  return { digest, result: await offThread(job, reading, { ...optionsOf(request), stored }) };
}

export async function previewImport(db, request) {
  const { result } = await plan('planFile', db, request, await read(request, request.body));
  return result.reply;
}

/** The bytes of a workbook of the file's problem rows. */
export async function problemRows(db, request) {
  const { body = Buffer.alloc(0), query } = request;
  const reading = await read(request, Buffer.from(body));
  const { result: problems } = await plan('allProblems', db, request, reading);
  const { encoding } = reading.file;
  return offThread('problemWorkbook', body, { encoding, language: query.language, problems });
}

/** The ids of the accounts that it paused, or null if the plan was made for other premises. */
async function storeIfCurrent(trx, { user, query }, { digest, result }, onProgress) {
  await lockGovernment(trx, user.localGovId);
  if ((await readStored(trx, user, { ...query, lock: true })) !== digest) return null;
  return storeChanges(trx, user, result.changes, onProgress);
}

/**
 * Plans outside the transaction, which keeps that short, and again if a colleague has changed a
 * premises meanwhile. Gives `{reply, pausedUserIds}`.
 */
export async function runImport(db, request, onProgress) {
  const reading = await read(request, request.body);
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const planned = await plan('planFile', db, request, reading);
    const pausedUserIds = await db
      .transaction()
      .execute((trx) => storeIfCurrent(trx, request, planned, onProgress))
      .catch((error) => Promise.reject(isUniqueViolation(error) ? overtaken() : error));
    if (pausedUserIds) return { reply: planned.result.reply, pausedUserIds };
  }
  throw overtaken();
}
