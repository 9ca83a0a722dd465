// Who signed in, who failed to, and who downloaded data. An ID that no account has is never kept:
// it belongs to no government, and may be a password typed into the wrong field.
import { randomUUID } from 'node:crypto';
import { SECURITY_LOG_DAYS } from '../../rules/limits.js';
import { skipIfOutOfRoom } from '../db/engine.js';
import { nextStamp } from '../db/stamps.js';
import { fetchPage } from '../http/paging.js';

const keptSince = () => new Date(Date.now() - SECURITY_LOG_DAYS * 86_400_000).toISOString();

/** `kind` is one of SECURITY_EVENTS. `detail` is why a sign-in failed, or what was downloaded. */
export async function logSecurityEvent(db, user, { kind, detail = null, address }) {
  const { id: userId, localGovId, loginId, displayName } = user;
  await db
    .insertInto('securityEvents')
    .values({
      ...{ id: randomUUID(), localGovId, userId, loginId, displayName },
      ...{ kind, detail, address, createdAt: nextStamp() },
    })
    .execute();
  await db
    .deleteFrom('securityEvents')
    .where('localGovId', '=', localGovId)
    .where('createdAt', '<', keptSince())
    .execute();
}

/** A full disk must not stop reading, so the server's own log then takes the entry. */
export async function recordDownload({ server, user, ip, log }, name) {
  try {
    await logSecurityEvent(server.db, user, { kind: 'download', detail: name, address: ip });
  } catch (error) {
    skipIfOutOfRoom(error);
    log.warn({ userId: user.id, name }, 'A download could not be written to the database');
  }
}

export function listSecurityLog(db, user, { kind, ...page }) {
  const events = db
    .selectFrom('securityEvents')
    .selectAll()
    .where('localGovId', '=', user.localGovId)
    .where('createdAt', '>=', keptSince());
  const chosen = kind ? events.where('kind', '=', kind) : events;
  return fetchPage(chosen, { ...page, by: ['createdAt', 'id'], direction: 'desc' });
}
