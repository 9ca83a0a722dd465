import { mayAskToVoid, mayVoidReport } from '../../rules/voids/rights.js';
import { lockPremises } from '../access.js';
import { logAction } from '../admin/auditLog.js';
import { conflict, forbidden } from '../http/errors.js';
import { storeStanding } from '../standing/store.js';
import { REPORTS } from './kinds.js';
import { markVoidedPhotos } from './photos.js';

/** How the admin log names a record. */
export const nameInLog = (kind, row, user) =>
  `${row.premisesName} (${kind.heading(row, user.government.timeZone).join(', ')})`;

async function lockRecord(trx, { user, kind, id }) {
  await lockPremises(trx, user, (await kind.find(trx, user, id)).premisesId);
  return kind.find(trx, user, id);
}

async function mark(trx, { user, kind, row, columns, action }) {
  await trx.updateTable(kind.table).set(columns).where('id', '=', row.id).execute();
  await logAction(trx, user, action, nameInLog(kind, row, user));
}

/** Voids a record for `reason` or, without one, undoes that. Returns the row as it was. */
export async function setVoided(trx, { user, kind, id, reason }) {
  const row = await lockRecord(trx, { user, kind, id });
  if (!kind.mayVoid(user, row)) throw forbidden('Only its author or a lead officer can do this.');
  if (Boolean(row.voidedAt) === Boolean(reason)) return row;

  const columns = reason
    ? { voidedAt: new Date().toISOString(), voidedBy: user.displayName, voidReason: reason }
    : { voidedAt: null, voidedBy: null, voidReason: null };
  const action = kind.actions[reason ? 'voided' : 'restored'];
  await mark(trx, { user, kind, row, action, columns: { ...columns, ...kind.alsoCleared } });
  await markVoidedPhotos(trx, row);
  await storeStanding(trx, row.premisesId);
  return row;
}

/** Its author asks that a lead void a report. It stands until one does. */
export async function requestVoid(trx, { user, id, reason }) {
  const row = await lockRecord(trx, { user, kind: REPORTS, id });
  if (!mayAskToVoid(user, row)) throw forbidden('Only its author can ask to void a report.');
  if (row.voidedAt) throw conflict('voided', 'This report has been voided.');
  if (row.voidRequestReason === reason) return row;
  const columns = { voidRequestedAt: new Date().toISOString(), voidRequestReason: reason };
  await mark(trx, { user, kind: REPORTS, row, columns, action: 'voidRequested' });
  return row;
}

/** The author withdraws the request, or a lead declines it. */
export async function endVoidRequest(trx, { user, id }) {
  const row = await lockRecord(trx, { user, kind: REPORTS, id });
  const isOwn = mayAskToVoid(user, row);
  if (!isOwn && !mayVoidReport(user)) {
    throw forbidden('Only its author or a lead officer can end this request.');
  }
  if (!row.voidRequestedAt) return row;
  const action = isOwn ? 'voidRequestWithdrawn' : 'voidRequestDeclined';
  await mark(trx, { user, kind: REPORTS, row, action, columns: REPORTS.alsoCleared });
  return row;
}
