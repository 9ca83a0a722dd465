// Each screen's code first runs when it is opened, so that Home does not wait for the others.
const route = (path, load) => ({ path, getComponent: () => load().default });

const OPERATOR_ROUTES = {
  OperatorHome: route('home', () => require('../screens/OperatorHomeScreen')),
  History: route('history', () => require('../screens/HistoryScreen')),
};

const OFFICER_ROUTES = {
  OfficerDashboard: route('dashboard', () => require('../screens/OfficerDashboardScreen')),
  PremisesList: route('premises', () => require('../screens/PremisesListScreen')),
  ConsultingList: route('consulting', () => require('../screens/ConsultingListScreen')),
  ConsultingEdit: route('consulting/:id/edit', () => require('../screens/ConsultingEditScreen')),
};

const ADMIN_ROUTES = {
  Admin: route('admin', () => require('../screens/AdminScreen')),
  AdminPremises: route('admin/premises/:id', () => require('../screens/AdminPremisesScreen')),
  AdminAccounts: route('admin/accounts', () => require('../screens/AdminAccountsScreen')),
  AdminOfficer: route('admin/new-officer', () => require('../screens/AdminOfficerScreen')),
  AdminChecklist: route('admin/checklist', () => require('../screens/AdminChecklistScreen')),
  AdminGovernment: route('admin/government', () => require('../screens/AdminGovernmentScreen')),
  AdminLog: route('admin/log', () => require('../screens/AdminLogScreen')),
};

const SHARED_ROUTES = {
  Assessment: route('assessments/:id', () => require('../screens/AssessmentScreen')),
  Reports: route('reports', () => require('../screens/ReportsScreen')),
  Report: route('reports/:id', () => require('../screens/ReportScreen')),
  PremisesDetail: route('premises/:id', () => require('../screens/PremisesDetailScreen')),
  Designation: route('premises/:id/designation', () => require('../screens/DesignationScreen')),
  Corrections: route('premises/:id/corrections', () => require('../screens/CorrectionsScreen')),
  ConsultingRecord: route('consulting/:id', () => require('../screens/ConsultingRecordScreen')),
  Programmes: route('programmes', () => require('../screens/ProgrammesScreen')),
  Schedule: route('schedule', () => require('../screens/ScheduleScreen')),
  Appointment: route('appointments/:id', () => require('../screens/AppointmentScreen')),
  Outbox: route('outbox', () => require('../screens/OutboxScreen')),
  Settings: route('settings', () => require('../screens/SettingsScreen')),
  ChangePassword: route('change-password', () => require('../screens/ChangePasswordScreen')),
  NotFound: route('*', () => require('../screens/NotFoundScreen')),
};

/** The routes that this user may open, by name. */
export const routesFor = (user) => ({
  ...(user.role === 'operator' ? OPERATOR_ROUTES : OFFICER_ROUTES),
  ...(user.isAdmin && ADMIN_ROUTES),
  ...SHARED_ROUTES,
});

export const homeOf = (user) => (user.role === 'operator' ? 'OperatorHome' : 'OfficerDashboard');
