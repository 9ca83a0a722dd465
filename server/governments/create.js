import { randomUUID } from 'node:crypto';
import { insertUser } from '../accounts/users.js';
import { logAction } from '../admin/auditLog.js';
import starterItems from '../checklists/starter.js';
import { insertTemplate } from '../checklists/templates.js';

/** A government with its first checklist and its lead officer. */
export async function createGovernment(trx, { name, level, timeZone, lead, items = starterItems }) {
  const government = { id: randomUUID(), name, level, timeZone };
  const localGovId = government.id;
  await trx
    .insertInto('governments')
    .values({ ...government, createdAt: new Date().toISOString() })
    .execute();
  const template = await insertTemplate(trx, { localGovId, items });
  const user = await insertUser(trx, { ...lead, localGovId, isAdmin: true });
  await logAction(trx, { localGovId }, 'governmentCreated', name);
  return { government, template, user };
}
