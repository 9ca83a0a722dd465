import { z } from 'zod';
import { NAME_LIMIT } from '../../rules/limits.js';
import {
  governmentSchema,
  newOfficerSchema,
  newPremisesSchema,
  premisesProfileSchema,
} from '../../rules/admin/schemas.js';
import * as field from '../../rules/fields.js';
import { publishSchema } from '../../rules/checklists/schemas.js';
import { newTemporaryPassword } from '../accounts/passwords.js';
import { publishTemplate } from '../checklists/publish.js';
import { editGovernment } from '../governments/edit.js';
import { pageQuery } from '../http/paging.js';
import { idParams } from '../http/validation.js';
import { presentPremises } from '../premises/present.js';
import { createOfficer, listAccounts, resetPassword, setActive } from './accounts.js';
import { listActs } from './acts.js';
import { createPremisesWithAccount, editPremisesProfile } from './premises.js';

const accountsQuery = pageQuery.extend({
  q: field.freeText(NAME_LIMIT).optional(),
  role: field.choice(['operator', 'officer']).optional(),
  premisesId: field.recordId.optional(),
});
const profileChange = { params: idParams, body: premisesProfileSchema.partial() };
const activeChange = { params: idParams, body: z.object({ active: z.boolean() }) };

export default async function adminRoutes(app) {
  const route = (method, path, schema, handler) =>
    app.route({ method, url: `/api/admin${path}`, config: { role: 'admin' }, schema, handler });
  const atomically = (act, ...args) => app.db.transaction().execute((trx) => act(trx, ...args));

  function announcePremises(actor, row) {
    app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
    return presentPremises(app.db, actor, row);
  }

  route('POST', '/premises', { body: newPremisesSchema }, async ({ user: actor, body }) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    const input = { ...body, passwordHash };
    const { premises, user } = await atomically(createPremisesWithAccount, actor, input);
    return { premises: await announcePremises(actor, premises), user, temporaryPassword };
  });

  route('PATCH', '/premises/:id', profileChange, async ({ user: actor, params, body }) =>
    announcePremises(actor, await atomically(editPremisesProfile, actor, params.id, body)),
  );

  route('POST', '/officers', { body: newOfficerSchema }, async ({ user: actor, body }) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    const user = await atomically(createOfficer, actor, { ...body, passwordHash });
    return { user, temporaryPassword };
  });

  route('GET', '/users', { querystring: accountsQuery }, ({ user: actor, query }) =>
    listAccounts(app.db, actor, query),
  );

  route('PATCH', '/users/:id', activeChange, async ({ user: actor, params, body }) => {
    const user = await atomically(setActive, actor, params.id, body.active);
    app.recheckSockets(user.id);
    return user;
  });

  route('POST', '/users/:id/password', { params: idParams }, async ({ user: actor, params }) => {
    const { temporaryPassword, passwordHash } = await newTemporaryPassword();
    const user = await atomically(resetPassword, actor, params.id, passwordHash);
    app.recheckSockets(user.id);
    return { user, temporaryPassword };
  });

  route('GET', '/government', {}, async ({ user: actor }) => actor.government);

  route('PATCH', '/government', { body: governmentSchema.partial() }, ({ user: actor, body }) =>
    atomically(editGovernment, actor, body),
  );

  route('POST', '/templates', { body: publishSchema }, async ({ user: actor, body }) => {
    const template = await atomically(publishTemplate, actor, body);
    app.announce('templates', { localGovId: actor.localGovId });
    return template;
  });

  route('GET', '/log', { querystring: pageQuery }, ({ user: actor, query }) =>
    listActs(app.db, actor, query),
  );
}
