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
const stop = (name, route, path, press) => ({ name, route, path, press });

function sharedStops({ id, reportIds, sessionIds, appointmentIds }) {
  return [
    stop('reports', 'Reports', '/reports'),
    stop('report', 'Report', `/reports/${reportIds.at(-1)}`),
    stop('premises', 'PremisesDetail', `/premises/${id}`),
    stop('designation', 'Designation', `/premises/${id}/designation`),
    stop('corrections', 'Corrections', `/premises/${id}/corrections`),
    stop('consulting-record', 'ConsultingRecord', `/consulting/${sessionIds.at(-1)}`),
    stop('programmes', 'Programmes', `/programmes?premisesId=${id}`),
    stop('schedule', 'Schedule', '/schedule'),
    stop('appointment', 'Appointment', `/appointments/${appointmentIds[1]}`),
  ];
}

const operatorStops = ({ noodles }) => [
  stop('home', 'OperatorHome', '/home'),
  ...['basic', 'general', 'common', 'review'].map((step) =>
    stop(`wizard-${step}`, 'Assessment', `/assessments/${noodles.draftIds[0]}?step=${step}`),
  ),
  stop('history', 'History', '/history'),
  ...sharedStops(noodles),
  stop('outbox', 'Outbox', '/outbox'),
  stop('settings', 'Settings', '/settings'),
  stop('change-password', 'ChangePassword', '/change-password'),
  stop('not-found', 'NotFound', '/nowhere'),
];

const officerStops = ({ noodles, grill }) => [
  stop('dashboard', 'OfficerDashboard', '/dashboard'),
  stop('premises-list', 'PremisesList', '/premises'),
  stop('consulting-list', 'ConsultingList', '/consulting'),
  ...sharedStops(noodles),
  stop('failed-report', 'Report', `/reports/${grill.reportIds.at(-1)}`),
  stop('new-appointment', 'Appointment', '/appointments/new'),
  stop(
    'consulting-form',
    'ConsultingEdit',
    `/premises/${noodles.id}`,
    'premises:detail.recordConsulting',
  ),
  stop('evaluation', 'Assessment', `/premises/${noodles.id}`, 'premises:detail.startFollowUp'),
];

const LEAD_STOPS = [
  stop('admin', 'Admin', '/admin'),
  stop('new-premises', 'AdminPremises', '/admin/premises/new'),
  stop('accounts', 'AdminAccounts', '/admin/accounts'),
  stop('new-officer', 'AdminOfficer', '/admin/new-officer'),
  stop('checklist', 'AdminChecklist', '/admin/checklist'),
  stop('government', 'AdminGovernment', '/admin/government'),
  stop('log', 'AdminLog', '/admin/log'),
];

/** For each role, `(government of seedDemo) => {loginId, stops}`. A visitor has no login ID. */
export const TOURS = {
  visitor: () => ({ stops: [stop('sign-in', null, '/')] }),
  newcomer: ({ premises }) => ({
    loginId: premises.cafe.loginId,
    stops: [stop('home', 'OperatorHome', '/home')],
  }),
  operator: ({ premises }) => ({
    loginId: premises.noodles.loginId,
    stops: operatorStops(premises),
  }),
  officer: ({ officer, premises }) => ({ loginId: officer, stops: officerStops(premises) }),
  lead: ({ lead }) => ({ loginId: lead, stops: LEAD_STOPS }),
};

/** Opens a stop, and waits until its data and its font have come. */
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
