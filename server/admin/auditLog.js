import { randomUUID } from 'node:crypto';
import { fetchPage } from '../http/paging.js';

let lastStamp = 0;

/** `actor` is a user, or only `{localGovId}` for the command line. */
export function logAction(trx, actor, action, subject) {
  // Two actions in one millisecond are still listed in order.
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return trx
    .insertInto('adminActs')
    .values({
      id: randomUUID(),
      localGovId: actor.localGovId,
      actorId: actor.id,
      actorName: actor.displayName,
      act: action,
      subject: String(subject),
      createdAt: new Date(lastStamp).toISOString(),
    })
    .execute();
}

export const listAuditLog = (db, user, page) =>
  fetchPage(db.selectFrom('adminActs').selectAll().where('localGovId', '=', user.localGovId), {
    ...page,
    by: ['createdAt', 'id'],
    direction: 'desc',
  });
