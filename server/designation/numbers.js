import { unindexed } from '../db/unindexed.js';

const SERIAL = /^\d{4}-(\d{1,6})$/;

/**
 * The year's next number, such as 2026-014. It follows every number of that form that the
 * government has used, imported ones too, so none comes twice. Hold the government's lock.
 */
export async function nextDesignationNo(trx, { localGovId }, today) {
  const year = today.slice(0, 4);
  const used = await trx
    .selectFrom('designationActs')
    .innerJoin('premises', 'premises.id', 'designationActs.premisesId')
    .select('designationActs.designationNo')
    .where(unindexed('premises.localGovId'), '=', localGovId)
    // The full stop sorts right after the hyphen.
    .where('designationActs.designationNo', '>=', `${year}-`)
    .where('designationActs.designationNo', '<', `${year}.`)
    .execute();
  const last = used.reduce(
    (most, { designationNo }) => Math.max(most, Number(SERIAL.exec(designationNo)?.[1] ?? 0)),
    0,
  );
  return `${year}-${String(last + 1).padStart(3, '0')}`;
}
