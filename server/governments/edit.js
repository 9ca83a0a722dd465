import { logAction } from '../admin/auditLog.js';
import { lockGovernment } from './lock.js';

export async function editGovernment(trx, actor, changes) {
  const government = { ...(await lockGovernment(trx, actor.localGovId)), ...changes };
  const { id, name, timeZone, phone, address } = government;
  await trx
    .updateTable('governments')
    .set({ name, timeZone, phone, address })
    .where('id', '=', id)
    .execute();
  await logAction(trx, actor, 'governmentEdited', `${name} (${timeZone})`);
  return government;
}
