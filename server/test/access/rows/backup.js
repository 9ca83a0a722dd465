export default [
  {
    route: 'GET /api/admin/server',
    allow: ['admin'],
    scope: 'list',
    prepare: () => ({ url: '/api/admin/server' }),
  },
];
