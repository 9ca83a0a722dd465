// Every screen, by the role that sees it, on the demo data. The screenshots and a test walk it.
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

function textOf(key, language) {
  const [namespace, path] = key.split(':');
  const file = new URL(`../../src/locales/${language}/${namespace}.json`, import.meta.url);
  return path.split('.').reduce((texts, name) => texts[name], JSON.parse(readFileSync(file)));
}

/** The first button that holds the text of this key, up to its first value. */
export function buttonOf(page, key, language) {
  const [name] = textOf(key, language).split('{{');
  return page.getByRole('button', { name }).first();
}

/** `press` names a button on the page at `path`, by its text's key, that leads to the screen. */
const screen = (name, route, path, press) => ({ name, route, path, press });

function sharedScreens({ id, reportIds, sessionIds, appointmentIds, enrolmentIds }) {
  return [
    screen('reports', 'Reports', '/reports'),
    screen('report', 'Report', `/reports/${reportIds.at(-1)}`),
    screen('premises', 'PremisesDetail', `/premises/${id}`),
    screen('registration-number', 'RegistrationNumber', `/premises/${id}/registration-number`),
    screen('designation', 'Designation', `/premises/${id}/designation`),
    screen('corrections', 'Corrections', `/premises/${id}/corrections`),
    screen('consulting-record', 'ConsultingRecord', `/consulting/${sessionIds.at(-1)}`),
    screen('programmes', 'Programmes', `/programmes?premisesId=${id}`),
    screen('enrolment', 'Enrolment', `/enrolments/${enrolmentIds[0]}`),
    screen('closing-report', 'ClosingReport', `/enrolments/${enrolmentIds[0]}/closing-report`),
    screen('schedule', 'Schedule', '/schedule'),
    screen('appointment', 'Appointment', `/appointments/${appointmentIds[1]}`),
  ];
}

const operatorScreens = ({ noodles }) => [
  screen('home', 'OperatorHome', '/home'),
  ...['basic', 'general', 'common', 'review'].map((step) =>
    screen(`wizard-${step}`, 'Assessment', `/assessments/${noodles.draftIds[0]}?step=${step}`),
  ),
  screen('to-do', 'ToDo', '/to-do'),
  screen('history', 'History', '/history'),
  ...sharedScreens(noodles),
  screen('outbox', 'Outbox', '/outbox'),
  screen('settings', 'Settings', '/settings'),
  screen('change-password', 'ChangePassword', '/change-password'),
  screen('not-found', 'NotFound', '/nowhere'),
];

const officerScreens = ({ noodles, grill }) => [
  screen('dashboard', 'OfficerDashboard', '/dashboard'),
  screen('to-chase', 'Chase', '/to-chase'),
  screen('designation-requests', 'DesignationRequests', '/designation-requests'),
  screen('summary', 'Summary', '/summary'),
  screen('summary-list', 'SummaryList', '/summary/list?figure=assessed'),
  screen('premises-list', 'PremisesList', '/premises'),
  screen('plan-visits', 'PlanVisits', '/visits/plan'),
  screen('consulting-list', 'ConsultingList', '/consulting'),
  screen('enrol', 'Enrol', '/enrol'),
  screen('year-figures', 'EnrolmentFigures', '/enrolment-figures'),
  ...sharedScreens(noodles),
  screen('failed-report', 'Report', `/reports/${grill.reportIds.at(-1)}`),
  screen('new-appointment', 'Appointment', '/appointments/new'),
  screen(
    'consulting-form',
    'ConsultingEdit',
    `/premises/${noodles.id}`,
    'premises:detail.recordConsulting',
  ),
  screen('evaluation', 'Assessment', `/premises/${noodles.id}`, 'premises:detail.startFollowUp'),
];

const leadScreens = ({ premises: { noodles }, officerId }) => [
  screen('admin', 'Admin', '/admin'),
  screen('import', 'AdminImport', '/admin/import'),
  screen('neighbourhoods', 'AdminNeighbourhoods', '/admin/neighbourhoods'),
  screen('handover', 'AdminHandover', `/admin/premises/${noodles.id}/handover`),
  screen('new-premises', 'AdminPremises', '/admin/premises/new'),
  screen('accounts', 'AdminAccounts', '/admin/accounts'),
  screen('new-officer', 'AdminOfficer', '/admin/new-officer'),
  screen('edit-officer', 'AdminEditOfficer', `/admin/officers/${officerId}`),
  screen('letters', 'AdminLetters', '/admin/letters'),
  screen('checklist', 'AdminChecklist', '/admin/checklist'),
  screen('government', 'AdminGovernment', '/admin/government'),
  screen('log', 'AdminLog', '/admin/log'),
];

/** For each role, `(government of seedDemo) => {loginId, screens}`. A visitor has no login ID. */
export const TOURS = {
  visitor: () => ({ screens: [screen('sign-in', null, '/')] }),
  newcomer: ({ premises }) => ({
    loginId: premises.cafe.loginId,
    screens: [screen('home', 'OperatorHome', '/home')],
  }),
  operator: ({ premises }) => ({
    loginId: premises.noodles.loginId,
    screens: operatorScreens(premises),
  }),
  officer: ({ officer, premises }) => ({ loginId: officer, screens: officerScreens(premises) }),
  lead: (government) => ({ loginId: government.lead, screens: leadScreens(government) }),
};

/** Opens a screen, and waits until its data and its font have come. */
export async function visit(page, { path, press }, language = 'en') {
  await page.goto(path);
  if (press) {
    const before = page.url();
    await buttonOf(page, press, language).click();
    await expect(page).not.toHaveURL(before);
  }
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.waitForLoadState('networkidle');
  const spinners = page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])'));
  await expect(spinners).toHaveCount(0);
  await page.evaluate(async () => void (await document.fonts.ready));
}
