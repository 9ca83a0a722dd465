import { insertOperators } from '../../accounts/users.js';
import { createPremises } from '../../premises/profile.js';
import { newBizRegNo } from './government.js';

/** Premises whose accounts have no password yet, as an import leaves them. */
export const addUnissued = (db, { lead }, profiles) =>
  db.transaction().execute(async (trx) => {
    const rows = [];
    for (const profile of profiles) {
      const input = { bizRegNo: newBizRegNo(), category: 'Korean', ...profile };
      rows.push(await createPremises(trx, lead.user, input));
    }
    await insertOperators(trx, rows);
    return rows;
  });
