import { z } from 'zod';
import { NAME_LIMIT } from '../../rules/limits.js';
import {
  newOfficerSchema,
  newPremisesSchema,
  premisesProfileSchema,
} from '../../rules/admin/schemas.js';
import * as field from '../../rules/fields.js';
import { newTemporaryPassword } from '../accounts/passwords.js';
import { credentialsReply, userReply } from '../accounts/replies.js';
import { pageQuery } from '../http/paging.js';
import { extend, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { presentPremises } from '../premises/present.js';
import { premisesReply } from '../premises/replies.js';
import { createOfficer, listAccounts, resetPassword, setActive } from './accounts.js';
import { listAuditLog } from './auditLog.js';
import { createPremisesWithAccount, editPremisesProfile } from './premises.js';
import { auditEntryReply } from './replies.js';

const accountsQuery = pageQuery.extend({
  q: field.freeText(NAME_LIMIT).optional(),
  role: field.choice(['operator', 'officer']).optional(),
  premisesId: field.recordId.optional(),
});
const premisesCreation = {
  body: newPremisesSchema,
  reply: extend(credentialsReply, { premises: premisesReply }),
};
const profileChange = {
  params: idParams,
  body: premisesProfileSchema.partial(),
  reply: premisesReply,
};
const officerCreation = { body: newOfficerSchema, reply: credentialsReply };
const accountsList = { querystring: accountsQuery, reply: pageOf(userReply) };
const activeChange = {
  params: idParams,
  body: z.object({ active: z.boolean() }),
  reply: userReply,
};
const passwordReset = { params: idParams, reply: credentialsReply };
const auditLog = { querystring: pageQuery, reply: pageOf(auditEntryReply) };

export default async function adminRoutes(app) {
  const route = (method, path, schema, handler) =>
    app.route({ method, url: `/api/admin${path}`, config: { role: 'admin' }, schema, handler });
  const atomically = (write, ...args) => app.db.transaction().execute((trx) => write(trx, ...args));

  function announcePremises(actor, row) {
    app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
    return presentPremises(app.db, actor, row);
  }

  route('POST', '/premises', premisesCreation, async ({ user: actor, body }) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    const input = { ...body, passwordHash };
    const { premises, user } = await atomically(createPremisesWithAccount, actor, input);
    return { premises: await announcePremises(actor, premises), user, temporaryPassword };
  });

  route('PATCH', '/premises/:id', profileChange, async ({ user: actor, params, body }) =>
    announcePremises(actor, await atomically(editPremisesProfile, actor, params.id, body)),
  );

  route('POST', '/officers', officerCreation, async ({ user: actor, body }) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    const user = await atomically(createOfficer, actor, { ...body, passwordHash });
    return { user, temporaryPassword };
  });

  route('GET', '/users', accountsList, ({ user: actor, query }) =>
    listAccounts(app.db, actor, query),
  );

  route('PATCH', '/users/:id', activeChange, async ({ user: actor, params, body }) => {
    const user = await atomically(setActive, actor, params.id, body.active);
    app.recheckSockets(user.id);
    return user;
  });

  route('POST', '/users/:id/password', passwordReset, async ({ user: actor, params }) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    const user = await atomically(resetPassword, actor, params.id, passwordHash);
    app.recheckSockets(user.id);
    return { user, temporaryPassword };
  });

  route('GET', '/log', auditLog, ({ user: actor, query }) => listAuditLog(app.db, actor, query));
}
