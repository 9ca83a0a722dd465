// The story's events, and those that only the backdrop has.
import { dayInZone } from '../../../rules/calendar.js';
import { EVENTS as STORY_EVENTS } from '../events.js';
import { registrationNumberAt } from './register.js';

const NEW_OWNERS_NUMBER = registrationNumberAt(999_999);

const lastReport = ({ made }) => `/api/reports/${made.reportIds.at(-1)}`;

const ifEligible = (act) => async (scene) => {
  const { lastEligible } = await scene.officer.get(`/api/premises/${scene.premisesId}`);
  if (lastEligible) await act(scene);
};

const decide = (act) =>
  ifEligible(({ officer, premisesId, texts }) =>
    officer.put(`/api/premises/${premisesId}/designation`, {
      ...{ designation: 'designated', act },
      reason: texts.designated,
    }),
  );

export const EVENTS = {
  ...STORY_EVENTS,

  read: (scene) => scene.operator.post(`${lastReport(scene)}/read`),

  moveVisit: ({ officer, operator, made }, { status }) =>
    (status === 'done' ? officer : operator).post(
      `/api/appointments/${made.appointmentIds.at(-1)}/status`,
      { status },
    ),

  enrolWith: (scene, { programme, who }) =>
    STORY_EVENTS.enrol({ ...scene, consultant: scene[who] }, { programme }),

  withdraw: ({ officer, made, texts }) =>
    officer.post(`/api/enrolments/${made.enrolmentIds.at(-1)}/status`, {
      status: 'withdrawn',
      reason: texts.withdrawn,
    }),

  askIfEligible: ifEligible(({ operator, premisesId }) =>
    operator.post(`/api/premises/${premisesId}/designation-requests`, {}),
  ),
  designateIfEligible: decide('designate'),
  renewIfEligible: decide('renew'),

  voidReport: (scene) =>
    scene.lead.post(`${lastReport(scene)}/void`, { reason: scene.texts.wrongPremises }),

  askToVoid: (scene) =>
    scene.officer.post(`${lastReport(scene)}/void-request`, { reason: scene.texts.wrongPremises }),

  close: ({ lead, premisesId, timeZone }) =>
    lead.patch(`/api/admin/premises/${premisesId}`, { closedOn: dayInZone(Date.now(), timeZone) }),

  handOver: ({ lead, premisesId }) =>
    lead.post(`/api/admin/premises/${premisesId}/handover`, { bizRegNo: NEW_OWNERS_NUMBER }),
};
