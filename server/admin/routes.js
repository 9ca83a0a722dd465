import { newPremisesSchema, premisesProfileSchema } from '../../rules/admin/schemas.js';
import * as field from '../../rules/fields.js';
import { credentialsReply } from '../accounts/replies.js';
import { extend } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { presentPremises } from '../premises/present.js';
import { premisesReply } from '../premises/replies.js';
import { issueAccount, withAccountId } from './issue.js';
import { createPremisesWithAccount, editPremisesProfile } from './premises.js';

const premisesCreation = {
  body: withAccountId(newPremisesSchema),
  reply: extend(credentialsReply, { premises: premisesReply }),
};
const profileChange = {
  params: idParams,
  body: premisesProfileSchema.partial().extend({ revision: field.revision }),
  reply: premisesReply,
};

export default async function adminRoutes(app) {
  const route = (method, path, schema, handler) =>
    app.route({ method, url: `/api/admin${path}`, config: { role: 'admin' }, schema, handler });
  const atomically = (write, ...args) => app.db.transaction().execute((trx) => write(trx, ...args));

  function announcePremises(actor, row) {
    app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
    return presentPremises(app.db, actor, row);
  }

  route('POST', '/premises', premisesCreation, async ({ user: actor, body }) => {
    const issued = await issueAccount(app.db, actor, body, createPremisesWithAccount);
    return { ...issued, premises: await announcePremises(actor, issued.premises) };
  });

  route('PATCH', '/premises/:id', profileChange, async ({ user: actor, params, body }) =>
    announcePremises(actor, await atomically(editPremisesProfile, actor, params.id, body)),
  );
}
