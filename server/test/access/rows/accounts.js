const open = (route, prepare) => ({ route, allow: ['anyone'], prepare });
const withToken = (url) => (g, actor) => ({ url, body: { refreshToken: actor.refreshToken } });

export default [
  open('GET /api/health', () => ({ url: '/api/health' })),
  open('GET /api/app-settings', () => ({ url: '/api/app-settings' })),
  open('GET /api/openapi.json', () => ({ url: '/api/openapi.json' })),
  open('POST /auth/login', (g, { loginId, password }) => ({
    url: '/auth/login',
    body: { loginId, password, useCookie: false },
  })),
  open('POST /auth/refresh', withToken('/auth/refresh')),
  open('POST /auth/logout', withToken('/auth/logout')),
  // Only the socket's first message signs in: see live.test.js.
  { ...open('GET /api/live', () => ({ url: '/api/live' })), status: 426 },
  {
    route: 'GET /api/account',
    allow: ['operator', 'officer'],
    scope: 'list',
    prepare: () => ({ url: '/api/account' }),
  },
  {
    route: 'POST /auth/password',
    allow: ['operator', 'officer'],
    scope: 'list',
    opensToTemporaryPassword: true,
    prepare: (g, actor) => ({
      url: '/auth/password',
      body: { currentPassword: actor.password, newPassword: 'pickled radish at noon' },
    }),
  },
];
