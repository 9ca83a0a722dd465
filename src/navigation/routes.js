import { isOfficial } from '../../rules/accounts/roles.js';

// Each screen's code first runs when it is opened, so that Home does not wait for the others.
const route = (path, load) => ({ path, getComponent: () => load().default });

const OPERATOR_ROUTES = {
  OperatorHome: route('home', () => require('../screens/home/OperatorHomeScreen')),
  ToDo: route('to-do', () => require('../screens/toDo/ToDoScreen')),
  History: route('history', () => require('../screens/history/HistoryScreen')),
};

const OFFICER_ROUTES = {
  OfficerDashboard: route('dashboard', () =>
    require('../screens/dashboard/OfficerDashboardScreen'),
  ),
  Chase: route('to-chase', () => require('../screens/chasing/ChaseScreen')),
  PremisesList: route('premises', () => require('../screens/premises/PremisesListScreen')),
  ConsultingList: route('consulting', () => require('../screens/consulting/ConsultingListScreen')),
  ConsultingEdit: route('consulting/:id/edit', () =>
    require('../screens/consulting/ConsultingEditScreen'),
  ),
};

// Not for consultants.
const OFFICIAL_ROUTES = {
  DesignationRequests: route('designation-requests', () =>
    require('../screens/designation/DesignationRequestsScreen'),
  ),
  Summary: route('summary', () => require('../screens/summary/SummaryScreen')),
  SummaryList: route('summary/list', () => require('../screens/summary/SummaryListScreen')),
  Enrol: route('enrol', () => require('../screens/enrolments/EnrolScreen')),
  EnrolmentFigures: route('enrolment-figures', () =>
    require('../screens/enrolments/EnrolmentFiguresScreen'),
  ),
  PlanVisits: route('visits/plan', () => require('../screens/visits/PlanVisitsScreen')),
};

const ADMIN_ROUTES = {
  Admin: route('admin', () => require('../screens/admin/AdminScreen')),
  AdminImport: route('admin/import', () => require('../screens/imports/AdminImportScreen')),
  AdminNeighbourhoods: route('admin/neighbourhoods', () =>
    require('../screens/admin/AdminNeighbourhoodsScreen'),
  ),
  AdminHandover: route('admin/premises/:id/handover', () =>
    require('../screens/admin/AdminHandoverScreen'),
  ),
  AdminPremises: route('admin/premises/:id', () => require('../screens/admin/AdminPremisesScreen')),
  AdminAccounts: route('admin/accounts', () => require('../screens/admin/AdminAccountsScreen')),
  AdminOfficer: route('admin/new-officer', () => require('../screens/admin/AdminOfficerScreen')),
  AdminEditOfficer: route('admin/officers/:id', () =>
    require('../screens/admin/AdminEditOfficerScreen'),
  ),
  AdminLetters: route('admin/letters', () => require('../screens/letters/AdminLettersScreen')),
  AdminChecklist: route('admin/checklist', () =>
    require('../screens/checklists/AdminChecklistScreen'),
  ),
  AdminGovernment: route('admin/government', () =>
    require('../screens/admin/AdminGovernmentScreen'),
  ),
  AdminLog: route('admin/log', () => require('../screens/admin/AdminLogScreen')),
};

const SHARED_ROUTES = {
  Assessment: route('assessments/:id', () => require('../screens/assessments/AssessmentScreen')),
  Reports: route('reports', () => require('../screens/reports/ReportsScreen')),
  Report: route('reports/:id', () => require('../screens/reports/ReportScreen')),
  PremisesDetail: route('premises/:id', () => require('../screens/premises/PremisesDetailScreen')),
  RegistrationNumber: route('premises/:id/registration-number', () =>
    require('../screens/premises/RegistrationNumberScreen'),
  ),
  Designation: route('premises/:id/designation', () =>
    require('../screens/designation/DesignationScreen'),
  ),
  Corrections: route('premises/:id/corrections', () =>
    require('../screens/corrections/CorrectionsScreen'),
  ),
  ConsultingRecord: route('consulting/:id', () =>
    require('../screens/consulting/ConsultingRecordScreen'),
  ),
  Programmes: route('programmes', () => require('../screens/consulting/ProgrammesScreen')),
  Enrolment: route('enrolments/:id', () => require('../screens/enrolments/EnrolmentScreen')),
  ClosingReport: route('enrolments/:id/closing-report', () =>
    require('../screens/enrolments/ClosingReportScreen'),
  ),
  Schedule: route('schedule', () => require('../screens/appointments/ScheduleScreen')),
  Appointment: route('appointments/:id', () =>
    require('../screens/appointments/AppointmentScreen'),
  ),
  Outbox: route('outbox', () => require('../screens/outbox/OutboxScreen')),
  Settings: route('settings', () => require('../screens/accounts/SettingsScreen')),
  ChangePassword: route('change-password', () =>
    require('../screens/accounts/ChangePasswordScreen'),
  ),
  NotFound: route('*', () => require('../screens/NotFoundScreen')),
};

/** The routes that this user may open, by name. */
export const routesFor = (user) => ({
  ...(user.role === 'operator' ? OPERATOR_ROUTES : OFFICER_ROUTES),
  ...(isOfficial(user) && OFFICIAL_ROUTES),
  ...(user.isAdmin && ADMIN_ROUTES),
  ...SHARED_ROUTES,
});

export const homeOf = (user) => (user.role === 'operator' ? 'OperatorHome' : 'OfficerDashboard');
