import { z } from 'zod';
import { newOfficerSchema, officerSchema } from '../../rules/admin/schemas.js';
import * as field from '../../rules/fields.js';
import { NAME_LIMIT } from '../../rules/limits.js';
import { SECURITY_EVENTS } from '../../rules/vocabulary.js';
import { newTemporaryPassword } from '../accounts/passwords.js';
import { credentialsReply, managedAccountReply } from '../accounts/replies.js';
import { listSecurityLog } from '../accounts/securityLog.js';
import { pageQuery } from '../http/paging.js';
import { each, number, object, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { findAccount, listAccounts } from './accountList.js';
import { createOfficer, editAccount, resetPassword } from './accounts.js';
import { listAuditLog } from './auditLog.js';
import { issueAccount, withAccountId } from './issue.js';
import { auditEntryReply, securityEventReply } from './replies.js';
import { WORK_KINDS, workloadOf } from './takeover.js';

const forLeads = (schema) => ({ config: { role: 'admin' }, schema });

const officerCreation = forLeads({
  body: withAccountId(newOfficerSchema),
  reply: credentialsReply,
});
const accountsList = forLeads({
  querystring: pageQuery.extend({
    q: field.freeText(NAME_LIMIT).optional(),
    role: field.choice(['operator', 'officer']).optional(),
    premisesId: field.recordId.optional(),
    unused: z.stringbool().optional(),
  }),
  reply: pageOf(managedAccountReply),
});
const oneAccount = forLeads({ params: idParams, reply: managedAccountReply });
const accountChange = forLeads({
  ...oneAccount.schema,
  body: officerSchema
    .extend({ active: z.boolean(), successorId: field.recordId, revision: field.revision })
    .partial(),
});
const workload = forLeads({
  params: idParams,
  querystring: z.object({ asConsultant: z.stringbool('invalidChoice').optional() }),
  reply: object(each(number, ...WORK_KINDS)),
});
const passwordReset = forLeads({ params: idParams, reply: credentialsReply });
const auditLog = forLeads({ querystring: pageQuery, reply: pageOf(auditEntryReply) });
const securityLog = forLeads({
  querystring: pageQuery.extend({ kind: field.choice(SECURITY_EVENTS).optional() }),
  reply: pageOf(securityEventReply),
});

export default async function accountAdminRoutes(app) {
  const { db } = app;

  async function changeAccount(change, { user: actor, params }, input) {
    const account = await db.transaction().execute((trx) => change(trx, actor, params.id, input));
    app.recheckSockets(account.id);
    return account;
  }

  app.post('/api/admin/officers', officerCreation, ({ user, body }) =>
    issueAccount(db, user, body, createOfficer),
  );

  app.get('/api/admin/users', accountsList, ({ user, query }) => listAccounts(db, user, query));

  app.get('/api/admin/users/:id', oneAccount, ({ user, params }) =>
    findAccount(db, user, params.id),
  );

  app.get('/api/admin/users/:id/workload', workload, async ({ user, params, query }) =>
    workloadOf(db, user, await findAccount(db, user, params.id), query),
  );

  app.patch('/api/admin/users/:id', accountChange, async (request) => {
    const account = await changeAccount(editAccount, request, request.body);
    if (account.role === 'officer') app.announce('accounts', { localGovId: account.localGovId });
    const { successorId } = request.body;
    if (successorId) app.recheckSockets(successorId);
    for (const subject of successorId ? ['premises', 'enrolments', 'appointments'] : []) {
      app.announce(subject, { localGovId: account.localGovId });
    }
    return account;
  });

  app.post('/api/admin/users/:id/password', passwordReset, async (request) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    return { user: await changeAccount(resetPassword, request, passwordHash), temporaryPassword };
  });

  app.get('/api/admin/log', auditLog, ({ user, query }) => listAuditLog(db, user, query));

  app.get('/api/admin/security-log', securityLog, ({ user, query }) =>
    listSecurityLog(db, user, query),
  );
}
