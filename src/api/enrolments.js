import path from './path.js';

export const enrolmentList = { queryKey: ['enrolments', 'list'], path: '/api/enrolments' };

export const enrolmentsAt = (premisesId) => ({
  queryKey: ['enrolments', 'at', premisesId],
  path: enrolmentList.path,
  params: { premisesId },
});

export const enrolmentById = (id) => ({
  queryKey: ['enrolments', 'one', id],
  path: path`/api/enrolments/${id}`,
});

// Keyed as the records that it is made of, which ticks and reports refresh too.
export const closingReportOf = (id) => ({
  queryKey: ['consulting-sessions', 'closingReport', id],
  path: path`/api/enrolments/${id}/closing-report`,
});

export const enrolmentTasks = { queryKey: ['enrolments', 'tasks'], path: '/api/enrolment-tasks' };

export const yearFigures = (year) => ({
  queryKey: ['enrolments', 'figures', year],
  path: '/api/enrolment-figures',
  params: { year },
});

export const applicationsPath = (premisesId) => path`/api/premises/${premisesId}/applications`;

export const enrolmentStatusPath = (id) => path`/api/enrolments/${id}/status`;
