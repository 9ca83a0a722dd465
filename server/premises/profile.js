// What people say of a premises. What its records say is derived, in standing/.
import { randomUUID } from 'node:crypto';
import { neighbourhoodOf } from '../../rules/premises/neighbourhood.js';
import { searchKeyOf } from '../../rules/premises/searchKey.js';
import { changesAnything } from '../../rules/revisions.js';
import { renameOperators } from '../accounts/users.js';
import { isUniqueViolation } from '../db/engine.js';
import { nextRevision } from '../db/revisions.js';
import { registerDesignation } from '../designation/decide.js';
import { conflict } from '../http/errors.js';
import { officersByNeighbourhood, requireOfficer } from './inCharge.js';
import { holderOf } from './open.js';

const TAKEN = {
  bizRegNo: ['duplicateBizRegNo', 'Another premises here has this registration number.'],
  licenceNo: ['duplicateLicenceNo', 'Another premises here has this licence number.'],
};

export function numberTaken(field) {
  const [code, message] = TAKEN[field];
  return conflict(code, message, { fields: { [field]: code } });
}

export async function refuseTakenNumbers(trx, premises) {
  for (const field of Object.keys(TAKEN)) {
    if (await holderOf(trx, premises, field, premises[field])) throw numberTaken(field);
  }
}

// Each engine's message names the index or its columns.
function refuseDuplicate(error) {
  if (!isUniqueViolation(error)) throw error;
  throw numberTaken(/licence/i.test(error.message) ? 'licenceNo' : 'bizRegNo');
}

/** The columns of a profile, with the search key that follows from them. */
export function profileColumns(profile) {
  const { name, bizRegNo = null, licenceNo = null, category = null } = profile;
  const { address = '', phone = '', neighbourhood = null, officerId = null } = profile;
  const columns = { name, bizRegNo, licenceNo, category, address, phone, neighbourhood, officerId };
  return { ...columns, searchKey: searchKeyOf(columns) };
}

export const newPremisesRow = (user, profile, createdAt = new Date().toISOString()) => ({
  id: randomUUID(),
  localGovId: user.localGovId,
  ...profileColumns(profile),
  createdAt,
  changedAt: createdAt,
});

/** Returns the new row. It is in the charge of its neighbourhood's officer, unless it names one. */
export async function createPremises(trx, user, { predecessorId, handedOverOn, ...input }) {
  await requireOfficer(trx, user, input.officerId);
  const neighbourhood = input.neighbourhood ?? neighbourhoodOf(input.address ?? '');
  const officerId =
    input.officerId ?? (await officersByNeighbourhood(trx, user)).get(neighbourhood);
  const row = newPremisesRow(user, { ...input, neighbourhood, officerId });
  const premises = await trx
    .insertInto('premises')
    .values({ ...row, predecessorId, handedOverOn })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
  const { designation = 'none' } = input;
  return designation === 'none' ? premises : registerDesignation(trx, user, premises, input);
}

/** A neighbourhood that is blank, or that came from the address, follows the address. */
function neighbourhoodAfter(premises, { address = premises.address, neighbourhood }) {
  const isChosen = neighbourhood !== undefined && neighbourhood !== premises.neighbourhood;
  if (isChosen) return neighbourhood ?? neighbourhoodOf(address);
  const wasDerived = [null, neighbourhoodOf(premises.address)].includes(premises.neighbourhood);
  return (wasDerived && neighbourhoodOf(address)) || premises.neighbourhood;
}

/** Changes any part of a locked premises' profile, and returns the row. */
export async function editProfile(trx, user, premises, changes) {
  if (!changesAnything(premises, changes)) return premises;
  if (changes.officerId !== premises.officerId) await requireOfficer(trx, user, changes.officerId);
  const neighbourhood = neighbourhoodAfter(premises, changes);
  const revised = nextRevision(premises, user);
  const edited = await trx
    .updateTable('premises')
    .set({
      ...profileColumns({ ...premises, ...changes, neighbourhood }),
      ...(changes.bizRegNo && { claimedBizRegNo: null }),
      ...revised,
      changedAt: revised.revisedAt,
    })
    .where('id', '=', premises.id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
  if (edited.name !== premises.name) await renameOperators(trx, edited);
  return edited;
}
