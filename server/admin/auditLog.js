import { randomUUID } from 'node:crypto';
import { nextStamp } from '../db/stamps.js';
import { fetchPage } from '../http/paging.js';

/** `actor` is a user, or only `{localGovId}` for the command line. */
export function logAction(trx, actor, action, subject) {
  return trx
    .insertInto('adminActs')
    .values({
      id: randomUUID(),
      localGovId: actor.localGovId,
      actorId: actor.id,
      actorName: actor.displayName,
      act: action,
      subject: String(subject),
      createdAt: nextStamp(),
    })
    .execute();
}

// The subject of each of these is an account's ID, which is listed with that account's name.
const ACCOUNT_ACTIONS = [
  ...['officerCreated', 'leadOfficerCreated', 'leadOfficerMade', 'leadOfficerUnmade'],
  ...['accountEnabled', 'accountDisabled', 'passwordReset'],
];

const accountName = (eb) =>
  eb
    .selectFrom('users')
    .select('displayName')
    .whereRef('users.loginId', '=', 'adminActs.subject')
    .where('adminActs.act', 'in', ACCOUNT_ACTIONS)
    .as('accountName');

export function listAuditLog(db, user, page) {
  const actions = db
    .selectFrom('adminActs')
    .selectAll()
    .select(accountName)
    .where('localGovId', '=', user.localGovId);
  return fetchPage(actions, { ...page, by: ['createdAt', 'id'], direction: 'desc' });
}
