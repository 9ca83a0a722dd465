import path from './path.js';

export const PREMISES_PATH = '/api/admin/premises';
export const OFFICERS_PATH = '/api/admin/officers';
export const profilePath = (id) => path`/api/admin/premises/${id}`;
export const handoverPath = (id) => `${profilePath(id)}/handover`;
export const userPath = (id) => path`/api/admin/users/${id}`;
export const passwordPath = (id) => `${userPath(id)}/password`;

export const accountList = { queryKey: ['admin', 'accounts'], path: '/api/admin/users' };
export const serverStatus = { queryKey: ['admin', 'server'], path: '/api/admin/server' };
export const auditLog = { queryKey: ['admin', 'log'], path: '/api/admin/log' };
export const securityLog = { queryKey: ['admin', 'securityLog'], path: '/api/admin/security-log' };
export const accountById = (id) => ({ queryKey: ['admin', 'account', id], path: userPath(id) });
export const workloadOf = (id, asConsultant) => ({
  queryKey: ['admin', 'workload', id, asConsultant],
  path: `${userPath(id)}/workload`,
  params: { asConsultant },
});
export const government = { queryKey: ['admin', 'government'], path: '/api/admin/government' };
