export const dashboard = { queryKey: ['dashboard'], path: '/api/dashboard' };

export const today = { queryKey: ['dashboard', 'today'], path: '/api/today' };
