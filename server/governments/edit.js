import { changesAnything } from '../../rules/revisions.js';
import { logAction } from '../admin/auditLog.js';
import { checkRevision, nextRevision } from '../db/revisions.js';
import { lockGovernment } from './lock.js';

export async function editGovernment(trx, actor, { revision, ...changes }) {
  const stored = await lockGovernment(trx, actor.localGovId);
  if (!changesAnything(stored, changes)) return stored;
  await checkRevision(stored, revision, () => stored);
  const government = await trx
    .updateTable('governments')
    .set({ ...changes, ...nextRevision(stored, actor) })
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await logAction(trx, actor, 'governmentEdited', `${government.name} (${government.timeZone})`);
  return government;
}
