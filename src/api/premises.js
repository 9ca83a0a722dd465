import path from './path.js';

export const PREMISES_DETAILS_KEY = ['premises', 'detail'];

export const premisesList = { queryKey: ['premises', 'list'], path: '/api/premises' };

export const premisesById = (id) => ({
  queryKey: [...PREMISES_DETAILS_KEY, id],
  path: path`/api/premises/${id}`,
});

export const findingsAt = (id) => ({
  queryKey: ['premises', 'findings', id],
  path: path`/api/premises/${id}/findings`,
});

export const registrationNumberPath = (id) => path`/api/premises/${id}/registration-number`;
export const leaveNumberPath = (id) => `${registrationNumberPath(id)}/leave`;

export const officerList = { queryKey: ['admin', 'officers'], path: '/api/officers' };
export const neighbourhoodList = {
  queryKey: ['premises', 'neighbourhoods'],
  path: '/api/neighbourhoods',
};
export const NEIGHBOURHOOD_OFFICER_PATH = '/api/admin/neighbourhood-officer';

export const OFFLINE_PREMISES_PATH = '/api/offline-day/premises';
export const OFFLINE_FINDINGS_PATH = '/api/offline-day/findings';
export const OFFLINE_COPY_KEY = ['offlineCopy'];
export const offlineFindingsKey = (id, stamp) => ['offlineFindings', id, stamp];
