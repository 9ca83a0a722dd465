export const dashboard = { queryKey: ['dashboard'], path: '/api/dashboard' };
