const onPremises = (screen) => (task) => [screen, { id: task.premisesId }];
const toReport = ({ id }) => ['Report', { id }];
const inPremisesList = (filters) => (forOfficer) => ['PremisesList', { ...filters, forOfficer }];

/**
 * How each kind of task of /api/today is shown. `one(task)` is where it is settled, and
 * `all(forOfficer)` where all are listed, each as `[screen, params]`. Its texts are
 * `dashboard:tasks.<kind>`.
 */
export default {
  overdue: {
    icon: 'alert-circle',
    tone: 'fail',
    one: onPremises('Corrections'),
    all: inPremisesList({ view: 'overdue' }),
  },
  toVerify: {
    icon: 'check-square',
    one: onPremises('Corrections'),
    all: inPremisesList({ view: 'toVerify' }),
  },
  toDecide: {
    icon: 'help-circle',
    one: onPremises('Designation'),
    all: inPremisesList({ view: 'toDecide' }),
  },
  toRevisit: { icon: 'calendar', one: toReport, all: () => ['PlanVisits'] },
  designationRequests: {
    icon: 'award',
    one: onPremises('Designation'),
    all: (forOfficer) => ['DesignationRequests', { forOfficer }],
  },
  otherTimes: { icon: 'repeat', one: ({ id }) => ['Appointment', { id }] },
  numberClaims: {
    icon: 'hash',
    one: onPremises('PremisesDetail'),
    all: inPremisesList({ numberClaimed: 'true' }),
  },
  applications: {
    icon: 'inbox',
    one: ({ id }) => ['Enrolment', { id }],
    all: () => ['ConsultingList', { tab: 'applied' }],
  },
  voidRequests: { icon: 'slash', one: toReport },
};
