import { randomUUID } from 'node:crypto';
import { searchKeyOf } from '../../rules/premisesSearch.js';
import { lockPremises } from '../access.js';
import { isUniqueViolation } from '../db/engine.js';
import { conflict } from '../http/errors.js';

function profileColumns({ name, bizRegNo, category, address = '', phone = '' }) {
  const searchKey = searchKeyOf({ name, bizRegNo });
  return { name, bizRegNo, category, address, phone, searchKey };
}

function refuseDuplicate(error) {
  if (!isUniqueViolation(error)) throw error;
  throw conflict('duplicateBizRegNo', 'Another premises here has this registration number.', {
    fields: { bizRegNo: 'duplicateBizRegNo' },
  });
}

/** Returns the new row. */
export const createPremises = (trx, user, input) =>
  trx
    .insertInto('premises')
    .values({
      id: randomUUID(),
      localGovId: user.localGovId,
      ...profileColumns(input),
      designation: input.designation ?? 'none',
      createdAt: new Date().toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);

/** Changes any part of the profile, and returns the row. */
export async function editPremises(trx, user, id, changes) {
  const premises = await lockPremises(trx, user, id);
  return trx
    .updateTable('premises')
    .set(profileColumns({ ...premises, ...changes }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
}
