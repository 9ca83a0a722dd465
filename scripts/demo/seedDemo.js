import { DEFAULT_TIME_ZONE } from '../../rules/calendar.js';
import { LANGUAGES } from '../../rules/vocabulary.js';
import { newTemporaryPassword } from '../../server/accounts/passwords.js';
import { createGovernment } from '../../server/governments/create.js';
import { callerOf } from './callerOf.js';
import { EVENTS } from './events.js';
import { newRecordIds } from './newRecordIds.js';
import { STORY } from './story.js';
import { textsIn } from './textsIn.js';

async function firstSignIn(app, { user: { loginId }, temporaryPassword }, newPassword) {
  const first = await callerOf(app).post('/auth/login', { loginId, password: temporaryPassword });
  const { accessToken, user } = await callerOf(app, () => first.accessToken).post(
    '/auth/password',
    {
      currentPassword: temporaryPassword,
      newPassword,
    },
  );
  return { ...callerOf(app, () => accessToken), user };
}

// As the command line does: no route makes a government.
async function addGovernment(app, texts) {
  const { temporaryPassword, passwordHash } = await newTemporaryPassword();
  const lead = { loginId: `${texts.loginPrefix}lead`, displayName: texts.lead, passwordHash };
  const details = { ...texts.government, timeZone: DEFAULT_TIME_ZONE, lead };
  const created = await app.db.transaction().execute((trx) => createGovernment(trx, details));
  return { ...created, temporaryPassword };
}

async function seedGovernment(app, language, password) {
  const texts = await textsIn(language);
  const { government, template, ...leadAccount } = await addGovernment(app, texts);
  const lead = await firstSignIn(app, leadAccount, password);
  const issue = async (list, body) => {
    const loginId = texts.loginPrefix + body.loginId;
    return firstSignIn(app, await lead.post(`/api/admin/${list}`, { ...body, loginId }), password);
  };
  const officer = await issue('officers', { loginId: 'officer', displayName: texts.officer });
  const consultant = await issue('officers', {
    loginId: 'consultant',
    displayName: texts.consultant,
    isConsultant: true,
  });

  const premises = {};
  for (const [index, [key, events]] of Object.entries(STORY).entries()) {
    // No real registration or telephone number begins with these zeros.
    const operator = await issue('premises', {
      ...texts.premises[key],
      loginId: key,
      bizRegNo: `000-00-0000${index + 1}`,
      phone: `000-0000-000${index + 1}`,
      address: texts.street.replace('{{number}}', 10 + index * 7),
    });
    const { premisesId, loginId } = operator.user;
    const made = newRecordIds();
    const { timeZone } = government;
    const scene = {
      premisesId,
      lead,
      officer,
      consultant,
      operator,
      template,
      texts,
      timeZone,
      made,
    };
    for (const { event, ...details } of events) await EVENTS[event](scene, details);
    premises[key] = { id: premisesId, name: texts.premises[key].name, loginId, ...made };
  }
  return {
    name: government.name,
    lead: lead.user.loginId,
    officer: officer.user.loginId,
    consultant: consultant.user.loginId,
    officerId: officer.user.id,
    premises,
  };
}

/**
 * Fills a server with one government for each language, both living the same story. Gives
 * `{password, governments: {en, ko}}`, a government being `{name, lead, officer, consultant,
 * officerId, premises}`: three login IDs, a user's id, and the story's premises by key, each with its login
 * ID and the ids of its records.
 */
export async function seedDemo(app, { languages = LANGUAGES } = {}) {
  const { temporaryPassword: password } = await newTemporaryPassword();
  const seeded = languages.map(async (code) => [code, await seedGovernment(app, code, password)]);
  return { password, governments: Object.fromEntries(await Promise.all(seeded)) };
}
