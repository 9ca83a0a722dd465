import * as field from '../../rules/fields.js';
import {
  handoverSchema,
  neighbourhoodAssignmentSchema,
  newPremisesSchema,
  premisesProfileSchema,
} from '../../rules/premises/schemas.js';
import { credentialsReply } from '../accounts/replies.js';
import { issueAccount, withAccountId } from '../admin/issue.js';
import { extend, number, object } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { changePremises, createPremisesWithAccount, handOver } from './administer.js';
import { announceClosings } from './closing.js';
import { assignNeighbourhood } from './inCharge.js';
import { presentPremisesInDetail } from './present.js';
import { premisesDetailReply } from './replies.js';

const seen = { revision: field.revision };
const issuedReply = extend(credentialsReply, { premises: premisesDetailReply });

const creation = { body: withAccountId(newPremisesSchema), reply: issuedReply };
const change = {
  params: idParams,
  body: premisesProfileSchema.partial().extend({ closedOn: field.day.nullish(), ...seen }),
  reply: premisesDetailReply,
};
const handover = {
  params: idParams,
  body: withAccountId(handoverSchema).extend(seen),
  reply: issuedReply,
  current: premisesDetailReply,
};
const assignment = { body: neighbourhoodAssignmentSchema, reply: object({ changed: number }) };

export default async function premisesAdminRoutes(app) {
  const route = (method, path, schema, handler) =>
    app.route({ method, url: `/api/admin${path}`, config: { role: 'admin' }, schema, handler });
  const atomically = (write, ...args) => app.db.transaction().execute((trx) => write(trx, ...args));

  function announced(actor, premises) {
    app.announce('premises', { localGovId: premises.localGovId, premisesId: premises.id });
    return presentPremisesInDetail(app.db, actor, premises);
  }

  async function issue(actor, body, create) {
    const { premises, pausedUserIds, ...account } = await issueAccount(app.db, actor, body, create);
    if (pausedUserIds) announceClosings(app, actor, pausedUserIds);
    return { ...account, premises: await announced(actor, premises) };
  }

  route('POST', '/premises', creation, ({ user, body }) =>
    issue(user, body, createPremisesWithAccount),
  );

  route('PATCH', '/premises/:id', change, async ({ user: actor, params, body }) => {
    const { premises, pausedUserIds } = await atomically(changePremises, actor, params.id, body);
    if (pausedUserIds) announceClosings(app, actor, pausedUserIds);
    return announced(actor, premises);
  });

  route('POST', '/premises/:id/handover', handover, async ({ user, params, body }) => {
    const issued = await issue(user, { ...body, id: params.id }, handOver);
    app.announce('premises', { localGovId: user.localGovId, premisesId: params.id });
    return issued;
  });

  route('PUT', '/neighbourhood-officer', assignment, async ({ user: actor, body }) => {
    const result = await atomically(assignNeighbourhood, actor, body);
    app.announce('premises', { localGovId: actor.localGovId });
    return result;
  });
}
