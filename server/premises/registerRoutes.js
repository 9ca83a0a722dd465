// What the register adds to a premises: its officer, and a registration number that may be missing.
import { registrationNumberSchema } from '../../rules/premises/schemas.js';
import { boolean, each, listOf, nullable, number, object, text } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { listNeighbourhoods, listOfficers } from './inCharge.js';
import { presentPremisesInDetail } from './present.js';
import { numberTaken } from './profile.js';
import { enterRegistrationNumber, leaveRegistrationNumber } from './registrationNumber.js';
import { premisesDetailReply } from './replies.js';

const NUMBER_PATH = '/api/premises/:id/registration-number';

const listForOfficers = (fields, config) => ({
  config: { role: 'officer', ...config },
  schema: { reply: object({ items: listOf(object(fields)) }) },
});
const officers = listForOfficers({
  ...each(text, 'id', 'displayName'),
  ...each(boolean, 'active', 'isConsultant'),
});
const neighbourhoods = listForOfficers(
  {
    name: text,
    premisesCount: number,
    officerId: nullable(text),
  },
  { consultants: true },
);
const leaving = {
  config: { consultants: false },
  schema: { params: idParams, reply: premisesDetailReply },
};
const entering = { ...leaving, schema: { ...leaving.schema, body: registrationNumberSchema } };

export default async function registerRoutes(app) {
  const { db } = app;

  async function changeNumber(write, { user, params, body }) {
    const row = await db
      .transaction()
      .execute((trx) => write(trx, user, params.id, body?.bizRegNo));
    app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
    return presentPremisesInDetail(db, user, row);
  }

  app.get('/api/officers', officers, async ({ user }) => ({ items: await listOfficers(db, user) }));

  app.get('/api/neighbourhoods', neighbourhoods, async ({ user }) => ({
    items: await listNeighbourhoods(db, user),
  }));

  app.put(NUMBER_PATH, entering, async (request) => {
    const premises = await changeNumber(enterRegistrationNumber, request);
    // The claim is stored, and the number is not.
    if (premises.bizRegNo !== request.body.bizRegNo) throw numberTaken('bizRegNo');
    return premises;
  });

  app.post(`${NUMBER_PATH}/leave`, leaving, (request) =>
    changeNumber(leaveRegistrationNumber, request),
  );
}
