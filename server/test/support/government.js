import { randomBytes, randomInt } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { DEFAULT_TIME_ZONE } from '../../../rules/calendar.js';
import { beginSignIn, signInReply } from '../../accounts/signIns.js';
import { insertUser } from '../../accounts/users.js';
import { enrolPremises } from '../../enrolments/enrol.js';
import { createGovernment } from '../../governments/create.js';
import { createPremises } from '../../premises/profile.js';
import { asActor } from './actor.cjs';

export const PASSWORD = 'steamed barley on tuesday';
const passwordHash = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export const newLoginId = (prefix) => `${prefix}-${randomBytes(4).toString('hex')}`;
export const newBizRegNo = () => String(randomInt(1e9, 1e10));

/** Calls the app in this process, through every hook but no socket. */
export const sendTo = (app) => async (call) => {
  const { method, url, body, accessToken } = call;
  const headers = {
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...call.headers,
  };
  const reply = await app.inject({ method, url, body, headers });
  const isJson = reply.headers['content-type']?.includes('json');
  const content = isJson ? reply.json() : reply.rawPayload;
  return { status: reply.statusCode, body: content, headers: reply.headers };
};

/** A new government with a signed-in lead, officer and operator, and a designated premises. */
export async function buildGovernment(app, options = {}) {
  const { name = 'Riverside District', timeZone = DEFAULT_TIME_ZONE, items } = options;
  const founded = await createGovernment(app.db, {
    ...{ name, level: 'district', timeZone, items },
    lead: { loginId: newLoginId('lead'), displayName: 'Lead Officer', passwordHash },
  });
  return joinGovernment(app, founded, options.premises);
}

/** The same for a stored government, whose lead is `user`. */
export async function joinGovernment(app, { government, template, user }, firstProfile) {
  const { db } = app;

  async function signIn({ id, loginId }) {
    await db
      .updateTable('users')
      .set({ mustChangePassword: 0, passwordIssuedAt: null })
      .where('id', '=', id)
      .execute();
    const reply = await signInReply(app, await beginSignIn(db, id));
    return asActor({ ...reply, loginId, password: PASSWORD }, sendTo(app));
  }

  const lead = await signIn(user);
  const addUser = async (account) =>
    signIn(await insertUser(db, { localGovId: government.id, passwordHash, ...account }));

  const addOfficer = (account) =>
    addUser({ loginId: newLoginId('officer'), displayName: 'Field Officer', ...account });

  async function addPremises(profile) {
    const input = { name: 'Sample Kitchen', bizRegNo: newBizRegNo(), category: 'Korean' };
    const premises = await db
      .transaction()
      .execute((trx) =>
        createPremises(trx, lead.user, { ...input, designation: 'designated', ...profile }),
      );
    const account = { loginId: newLoginId('operator'), displayName: premises.name };
    return { premises, operator: await addUser({ ...account, premisesId: premises.id }) };
  }

  function enrol(premises, { user: officer }) {
    const premisesIds = premises.map(({ id }) => id);
    const enrolment = { premisesIds, programme: 'organising', officerId: officer.id };
    return db.transaction().execute((trx) => enrolPremises(trx, lead.user, enrolment));
  }

  /** A consultant, in charge of an enrolment at each of these premises. */
  async function addConsultant(...premises) {
    const consultant = await addOfficer({ displayName: 'Hired Consultant', isConsultant: true });
    if (premises.length > 0) await enrol(premises, consultant);
    return consultant;
  }

  const officer = await addOfficer();
  const first = await addPremises(firstProfile);
  return {
    ...government,
    template,
    lead,
    officer,
    ...first,
    addOfficer,
    addConsultant,
    addPremises,
    enrol,
    signIn,
  };
}
