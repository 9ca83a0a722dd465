import { randomUUID } from 'node:crypto';
import { searchKeyOf } from '../../rules/premises/searchKey.js';
import { changesAnything } from '../../rules/revisions.js';
import { lockPremises } from '../access.js';
import { isUniqueViolation } from '../db/engine.js';
import { checkRevision, nextRevision } from '../db/revisions.js';
import { conflict } from '../http/errors.js';
import { registerDesignation } from '../designation/decide.js';
import { presentPremises } from './present.js';

function profileColumns(profile) {
  const { name, bizRegNo, category, address = '', phone = '' } = profile;
  const searchKey = searchKeyOf(profile);
  return {
    name,
    bizRegNo,
    category,
    address,
    phone,
    neighbourhood: profile.neighbourhood,
    searchKey,
    changedAt: new Date().toISOString(),
  };
}

function refuseDuplicate(error) {
  if (!isUniqueViolation(error)) throw error;
  throw conflict('duplicateBizRegNo', 'Another premises here has this registration number.', {
    fields: { bizRegNo: 'duplicateBizRegNo' },
  });
}

/** Returns the new row. */
export async function createPremises(trx, user, input) {
  const profile = profileColumns(input);
  const premises = await trx
    .insertInto('premises')
    .values({
      id: randomUUID(),
      localGovId: user.localGovId,
      ...profile,
      createdAt: profile.changedAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
  const { designation = 'none' } = input;
  return designation === 'none' ? premises : registerDesignation(trx, user, premises, input);
}

/** Changes any part of the profile, and returns the row. */
export async function editPremises(trx, user, id, { revision, ...changes }) {
  const premises = await lockPremises(trx, user, id);
  if (!changesAnything(premises, changes)) return premises;
  await checkRevision(premises, revision, () => presentPremises(trx, user, premises));
  return trx
    .updateTable('premises')
    .set({ ...profileColumns({ ...premises, ...changes }), ...nextRevision(premises, user) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
}
