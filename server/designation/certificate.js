import { dayInZone } from '../../rules/calendar.js';
import { hasCertificate } from '../../rules/designation/decisions.js';
import { findPremises, lockPremises } from '../access.js';
import { nextRevision } from '../db/revisions.js';
import { lockGovernment } from '../governments/lock.js';
import { conflict } from '../http/errors.js';
import { storeStanding } from '../standing/store.js';
import { designationHistory } from './history.js';
import { nextDesignationNo } from './numbers.js';

function inForce(premises, today) {
  if (hasCertificate(premises, today)) return premises;
  throw conflict('noCertificate', 'This premises has no designation in force.');
}

// Left until the first certificate, so that until then an import can bring the office's own number.
async function giveNumber(trx, user, premisesId, today) {
  await lockGovernment(trx, user.localGovId);
  const premises = inForce(await lockPremises(trx, user, premisesId), today);
  if (premises.designationNo) return premises;
  const [{ number }] = await designationHistory(trx, premisesId);
  await trx
    .updateTable('designationActs')
    .set({ designationNo: await nextDesignationNo(trx, user, today) })
    .where((eb) => eb.and({ premisesId, number }))
    .execute();
  const revised = nextRevision(premises, user);
  await trx
    .updateTable('premises')
    .set({ ...revised, changedAt: revised.revisedAt })
    .where('id', '=', premisesId)
    .execute();
  return storeStanding(trx, premisesId);
}

/**
 * What a `certificate` says, and whether its designation `wasNumbered` for it. A date that nobody
 * has vouched for is left out.
 */
export async function issueCertificate(db, user, premisesId) {
  const issuedOn = dayInZone(Date.now(), user.government.timeZone);
  const found = inForce(await findPremises(db, user, premisesId), issuedOn);
  const wasNumbered = !found.designationNo;
  const premises = wasNumbered
    ? await db.transaction().execute((trx) => giveNumber(trx, user, premisesId, issuedOn))
    : found;
  const { name, address, designationNo, termAssumed } = premises;
  const certificate = {
    ...{ name, address, designationNo, issuedOn },
    designatedFrom: termAssumed ? null : premises.designatedFrom,
    validUntil: termAssumed ? null : premises.validUntil,
  };
  return { certificate, wasNumbered };
}
