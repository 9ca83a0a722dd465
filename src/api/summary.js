// Their keys are the Dashboard's, since the same changes make them stale.
export const areaSummary = (params) => ({
  queryKey: ['dashboard', 'summary', params],
  path: '/api/summary',
  params,
});

export const figureList = { queryKey: ['dashboard', 'figure'], path: '/api/summary/list' };

export const categoryList = {
  queryKey: ['premises', 'categories'],
  path: '/api/summary/categories',
};
