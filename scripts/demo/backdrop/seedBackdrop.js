// The rest of a district, around the story's premises. Its year is lived through the API, with the
// clock set back, so every record is one that the product made.
import {
  addDays,
  DEFAULT_TIME_ZONE as timeZone,
  dayInZone,
  instantInZone,
} from '../../../rules/calendar.js';
import { itemInLanguage, usualFindingsOf } from '../../../rules/checklists/itemTexts.js';
import { beginSignIn, signInReply } from '../../../server/accounts/signIns.js';
import { callerOf } from '../callerOf.js';
import { newRecordIds } from '../newRecordIds.js';
import { textsIn } from '../textsIn.js';
import { createChance } from './chance.js';
import { EVENTS } from './events.js';
import { csvOf, profileAt } from './register.js';
import { withClock } from './withClock.js';
import {
  consultingYear,
  designatedYear,
  FIRST_DAY,
  quietYear,
  rareYears,
  TERM_DAYS,
} from './years.js';

const IMPORT = '/api/admin/premises/import';
const DESIGNATED_SHARE = 0.12;
const ENROLLED_SHARE = 0.04;
const MINUTE_MS = 60_000;
const WORKING_MINUTES = 8 * 60;

/** A caller that signs in each day without its password being checked, which would take too long. */
function actingAs(app, { id }, passwordHash) {
  let signIn;
  async function tokenFor() {
    if (!signIn) {
      const chosen = { passwordHash, mustChangePassword: 0, passwordIssuedAt: null };
      await app.db.updateTable('users').set(chosen).where('id', '=', id).execute();
    }
    const day = dayInZone(Date.now(), timeZone);
    if (signIn?.day !== day) signIn = { day, id: await beginSignIn(app.db, id) };
    if (signIn.at !== Date.now()) {
      Object.assign(signIn, { at: Date.now(), reply: await signInReply(app, signIn.id) });
    }
    return signIn.reply.accessToken;
  }
  return { ...callerOf(app, tokenFor), user: { id } };
}

async function textsFor(language, { items }) {
  const story = await textsIn(language);
  const own = await textsIn(language, 'backdrop');
  const byItem = (textOf) => Object.fromEntries(items.map((item) => [item.code, textOf(item)]));
  return {
    ...{ ...story, ...own },
    findings: byItem((item) => usualFindingsOf(itemInLanguage(item, language))[0]),
    fixes: byItem(() => own.fixed),
  };
}

/** Each premises' row in the register, its year, and its row among the designations if it has one. */
function drawPremises(count, { texts, luck, dayAt }) {
  const { chance } = luck;
  const rare = rareYears(luck);
  return Array.from({ length: count }, (_, index) => {
    const profile = profileAt(index, texts, chance);
    if (index < rare.length) return { profile, steps: rare[index] };
    if (!chance.happens(DESIGNATED_SHARE)) {
      return {
        profile,
        steps: (chance.happens(ENROLLED_SHARE) ? consultingYear : quietYear)(luck),
      };
    }
    const from = FIRST_DAY - chance.between(1, TERM_DAYS - 30);
    const endsOn = from + TERM_DAYS - 1;
    const designation = {
      ...{ licenceNo: profile.licenceNo, name: profile.name },
      ...{ designatedFrom: dayAt(from), validUntil: dayAt(endsOn) },
      designationNo: `${dayAt(from).slice(0, 4)}-A${index}`,
    };
    return { profile, designation, steps: designatedYear(endsOn, luck) };
  });
}

/** Gives the neighbourhoods out in turn, and returns their officers. */
async function appointOfficers({ lead, officer, texts, as }) {
  const officers = [officer];
  for (const [index, displayName] of texts.officers.entries()) {
    const loginId = `${texts.loginPrefix}officer${index + 2}`;
    officers.push(as((await lead.post('/api/admin/officers', { loginId, displayName })).user));
  }
  const inCharge = new Map();
  for (const [index, neighbourhood] of texts.neighbourhoods.entries()) {
    inCharge.set(neighbourhood, officers[index % officers.length]);
    const officerId = inCharge.get(neighbourhood).user.id;
    await lead.put('/api/admin/neighbourhood-officer', { neighbourhood, officerId });
  }
  return inCharge;
}

async function operatorsByLicence(db, localGovId) {
  const rows = await db
    .selectFrom('users')
    .innerJoin('premises', 'premises.id', 'users.premisesId')
    .select(['users.id', 'premisesId', 'licenceNo'])
    .where('premises.localGovId', '=', localGovId)
    .execute();
  return new Map(rows.map((row) => [row.licenceNo, row]));
}

async function liveYear(app, { language, government, count, now, setClock }) {
  const account = (loginId) =>
    app.db.selectFrom('users').selectAll().where('loginId', '=', loginId).executeTakeFirstOrThrow();
  const leadAccount = await account(government.lead);
  const as = (user) => actingAs(app, user, leadAccount.passwordHash);
  const lead = as(leadAccount);
  const officer = as(await account(government.officer));
  const consultant = as(await account(government.consultant));
  const today = dayInZone(now, timeZone);
  const dayAt = (day) => addDays(today, day);
  const instantAt = (day, time) => Date.parse(instantInZone(dayAt(day), time, timeZone));

  setClock(instantAt(FIRST_DAY, '08:00'));
  const template = await lead.get('/api/templates/current');
  const texts = await textsFor(language, template);
  const chance = createChance();
  const district = drawPremises(count, { texts, dayAt, luck: { chance, items: template.items } });
  const fileOf = (part) => csvOf(district.map((one) => one[part]).filter(Boolean), language);
  await lead.patch('/api/admin/government', texts.office);
  await lead.postCsv(IMPORT, fileOf('profile'));
  await lead.postCsv(`${IMPORT}?designated=true`, fileOf('designation'));
  const inCharge = await appointOfficers({ lead, officer, texts, as });

  const operators = await operatorsByLicence(app.db, leadAccount.localGovId);
  const timeline = district.flatMap(({ profile, steps }) => {
    const operator = operators.get(profile.licenceNo);
    const scene = {
      ...{ lead, consultant, template, texts, timeZone, made: newRecordIds() },
      premisesId: operator.premisesId,
      operator: as(operator),
      officer: inCharge.get(profile.neighbourhood),
    };
    const workingTime = chance.between(0, WORKING_MINUTES) * MINUTE_MS;
    return steps.map((step, place) => {
      const isTimed = step.time && step.event !== 'visit';
      const at = isTimed
        ? instantAt(step.on, step.time)
        : instantAt(step.on, '09:00') + workingTime;
      return { step, scene, at: at + place };
    });
  });
  const past = timeline.filter(({ at }) => at < now).sort((one, other) => one.at - other.at);
  for (const { step, scene, at } of past) {
    setClock(at);
    await EVENTS[step.event]({ ...scene, officer: scene[step.by ?? 'officer'] }, step);
  }

  setClock(now);
  const home = { neighbourhood: texts.neighbourhoods[0], officerId: officer.user.id };
  for (const { id } of Object.values(government.premises)) {
    await lead.patch(`/api/admin/premises/${id}`, home);
  }
}

/** Imports `count` premises into each of seedDemo's governments, and gives them a year of work. */
export async function seedBackdrop(app, governments, count = 4000) {
  const now = Date.now();
  await withClock(async (setClock) => {
    for (const [language, government] of Object.entries(governments)) {
      await liveYear(app, { language, government, count, now, setClock });
    }
  });
}
