// Each event of the story, done through the API by whoever would do it. `scene` is one premises:
// `{premisesId, lead, officer, consultant, operator, template, texts, timeZone, made}`.
import { randomUUID } from 'node:crypto';
import { addDays, dayInZone, instantInZone } from '../../rules/calendar.js';
import { thingKey } from '../../rules/consulting/thingsToDo.js';
import { drawHood } from './drawHood.js';
import { signaturesFor } from './signatures.js';

const dayAt = ({ timeZone }, count) => addDays(dayInZone(Date.now(), timeZone), count);

const instantAt = (scene, day, time) => instantInZone(dayAt(scene, day), time, scene.timeZone);

async function uploadHood({ premisesId }, author, greasy) {
  const id = randomUUID();
  await author.upload(`/api/photos/${id}?premisesId=${premisesId}`, await drawHood({ greasy }));
  return [id];
}

export function answersFor(scene, { basic = {}, lost = {}, bonus = [], due = {} }) {
  return scene.template.items.map(({ code, area, maxScore }) => ({
    itemCode: code,
    note: code in basic || code in lost ? scene.texts.findings[code] : '',
    ...(area === 'basic' && { verdict: basic[code] ?? 'compliant' }),
    ...(area === 'general' && { score: maxScore - (lost[code] ?? 0) }),
    ...(area === 'common' && { bonusApplied: bonus.includes(code) }),
    ...(code in due && { correctBy: dayAt(scene, due[code]) }),
  }));
}

const assessment = ({ premisesId, template }, type, answers, at) => ({
  ...{ premisesId, type, answers },
  templateVersion: template.version,
  startedAt: at,
  updatedAt: at,
});

export const EVENTS = {
  async report(scene, { day, type, photo, ...findings }) {
    const author = type === 'self' ? scene.operator : scene.officer;
    const answers = answersFor(scene, findings);
    const pictured = answers.find(({ itemCode }) => itemCode === photo);
    if (pictured) pictured.photoIds = await uploadHood(scene, author, true);
    const at = day === 0 ? new Date().toISOString() : instantAt(scene, day, '15:20');
    const id = randomUUID();
    await author.post(`/api/assessments/${id}/submit`, {
      ...assessment(scene, type, answers, at),
      attendees: type === 'self' ? '' : scene.texts.attendees,
      ...(type !== 'self' && signaturesFor({ id, answers }, scene.template.items)),
      submittedAt: at,
    });
    scene.made.reportIds.push(id);
  },

  askToRenew: ({ operator, premisesId, texts }) =>
    operator.post(`/api/premises/${premisesId}/designation-requests`, { note: texts.renewal }),

  async draft(scene, { answered }) {
    const id = randomUUID();
    const answers = answersFor(scene, { lost: { G09: 1 } }).slice(0, answered);
    const draft = assessment(scene, 'self', answers, new Date().toISOString());
    await scene.operator.put(`/api/assessments/${id}`, draft);
    scene.made.draftIds.push(id);
  },

  async session(scene, { day, programme, step, final, linksReport, amended, read, ...more }) {
    const { premisesId, officer, operator, texts, made } = scene;
    const { photo, pair, things = [], ticked = [] } = more;
    const thingId = (name) => `${programme}-${name}`;
    const path = `/api/consulting-sessions/${randomUUID()}`;
    const record = {
      ...{ premisesId, programme, step, final },
      ...texts.sessions[step],
      date: dayAt(scene, day),
      assessmentId: linksReport ? made.reportIds.at(-1) : null,
      photoIds: photo || pair ? await uploadHood(scene, officer, !pair) : [],
      thingsToDo: things.map((name) => ({
        id: thingId(name),
        text: texts.things[name],
        dueOn: dayAt(scene, day + 14),
      })),
    };
    if (pair) {
      const { earlierPhotos } = await officer.get(`/api/premises/${premisesId}/programmes`);
      record.photoPairs = [{ beforeId: earlierPhotos[0].id, afterId: record.photoIds[0] }];
    }
    const { id, revision, enrolmentId } = await officer.put(path, record);
    if (read) await operator.post(`${path}/read`, { revision });
    for (const name of ticked) {
      await operator.put(`/api/premises/${premisesId}/ticks`, {
        key: thingKey(thingId(name)),
        ticked: true,
      });
    }
    if (amended) {
      const recommendations = `${record.recommendations}\n${texts.amendment}`;
      await officer.put(path, { ...record, recommendations });
    }
    made.sessionIds.push(id);
    made.enrolmentIds.push(enrolmentId);
  },

  apply: ({ premisesId, operator, texts }, { programme }) =>
    operator.post(`/api/premises/${premisesId}/applications`, {
      programme,
      note: texts.application,
    }),

  enrol: ({ premisesId, officer, consultant }, { programme }) =>
    officer.post('/api/enrolments', {
      premisesIds: [premisesId],
      programme,
      officerId: consultant.user.id,
    }),

  async visit(scene, { day, time, programme, moves }) {
    const { premisesId, officer, operator, texts } = scene;
    const startsAt = instantAt(scene, day, time);
    const proposal = { premisesId, programme, startsAt, note: texts.visitNote };
    const { id } = await officer.post('/api/appointments', proposal);
    for (const status of moves) {
      const mover = ['done', 'cancelled'].includes(status) ? officer : operator;
      const operatorNote = status === 'rescheduleRequested' ? texts.anotherTime : null;
      await mover.post(`/api/appointments/${id}/status`, { status, operatorNote });
    }
    scene.made.appointmentIds.push(id);
  },

  async correct(scene, { itemCode, moves }) {
    const { premisesId, officer, operator, texts } = scene;
    const { items } = await operator.get(`/api/premises/${premisesId}/corrections?state=current`);
    const { id } = items.find((correction) => correction.itemCode === itemCode);
    const notes = { fixed: texts.fixes[itemCode], open: texts.reopened, verified: '' };
    for (const status of moves) {
      const mover = status === 'fixed' ? operator : officer;
      const showsHood = status === 'fixed' && itemCode === 'G09';
      const photoIds = showsHood ? await uploadHood(scene, mover, false) : [];
      await mover.post(`/api/corrections/${id}/status`, { status, note: notes[status], photoIds });
    }
  },

  plan: (scene, { day }) =>
    scene.officer.post('/api/planned-visits', {
      premisesIds: [scene.premisesId],
      date: dayAt(scene, day),
    }),

  designate: (scene, { fromDay, untilDay }) =>
    scene.officer.put(`/api/premises/${scene.premisesId}/designation`, {
      designation: 'designated',
      reason: scene.texts.designated,
      designatedFrom: dayAt(scene, fromDay),
      validUntil: dayAt(scene, untilDay),
    }),

  revoke: ({ premisesId, officer, texts }) =>
    officer.put(`/api/premises/${premisesId}/designation`, {
      designation: 'revoked',
      reason: texts.revoked,
    }),

  disable: ({ lead, operator }) =>
    lead.patch(`/api/admin/users/${operator.user.id}`, { active: false }),
};
