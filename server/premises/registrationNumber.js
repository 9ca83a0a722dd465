// An imported premises lacks its registration number until its owner or an officer gives it.
import { lockPremises } from '../access.js';
import { logAction } from '../admin/auditLog.js';
import { forbidden } from '../http/errors.js';
import { holderOf } from './open.js';
import { editProfile } from './profile.js';

const markAsked = (trx, { id }, claimedBizRegNo) =>
  trx
    .updateTable('premises')
    .set({ bizRegNoAsked: 1, claimedBizRegNo, changedAt: new Date().toISOString() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Returns the row. An owner's number that is taken is kept as a claim, for the officers to settle. */
export async function enterRegistrationNumber(trx, user, id, bizRegNo) {
  const premises = await lockPremises(trx, user, id);
  if (premises.bizRegNo === bizRegNo) return premises;
  if (user.role !== 'officer') {
    if (premises.bizRegNo) {
      throw forbidden('Only an officer can change a registration number.', 'numberAlreadyGiven');
    }
    if (await holderOf(trx, premises, 'bizRegNo', bizRegNo)) {
      return markAsked(trx, premises, bizRegNo);
    }
  }
  const edited = await editProfile(trx, user, premises, { bizRegNo });
  await logAction(trx, user, 'registrationNumberEntered', premises.name);
  return edited;
}

/** The owner is not asked again, and any claim is dropped. Returns the row. */
export async function leaveRegistrationNumber(trx, user, id) {
  return markAsked(trx, await lockPremises(trx, user, id), null);
}
