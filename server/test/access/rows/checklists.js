const read = (route, url) => ({
  route,
  allow: ['operator', 'officer'],
  scope: 'list',
  prepare: () => ({ url }),
});

export default [
  read('GET /api/templates/current', '/api/templates/current'),
  read('GET /api/templates/:version', '/api/templates/1'),
  {
    ...read('GET /api/admin/templates/help-offer', '/api/admin/templates/help-offer'),
    allow: ['admin'],
  },
];
