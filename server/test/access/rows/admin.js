import { newBizRegNo, newLoginId } from '../../support/government.js';

const row = (route, scope, prepare) => ({ route, allow: ['admin'], scope, prepare });

const profile = () => ({
  name: 'Noodle Corner',
  bizRegNo: newBizRegNo(),
  category: 'Noodles',
  address: '1 Market Lane',
  phone: '02-000-0000',
});

export default [
  row('POST /api/admin/premises', 'list', () => ({
    url: '/api/admin/premises',
    body: { ...profile(), designation: 'designated', loginId: '' },
  })),
  row('PATCH /api/admin/premises/:id', 'premises', (g) => ({
    url: `/api/admin/premises/${g.premises.id}`,
    body: { ...profile(), name: g.premises.name },
  })),
  row('POST /api/admin/officers', 'list', () => ({
    url: '/api/admin/officers',
    body: {
      // IDs are unique across governments, so each sender needs its own.
      get loginId() {
        return newLoginId('new');
      },
      displayName: 'New Officer',
      isAdmin: false,
    },
  })),
  row('GET /api/admin/users', 'list', (g) => ({
    url: `/api/admin/users?q=operator&role=operator&premisesId=${g.premises.id}&limit=5`,
  })),
  row('GET /api/admin/users/:id', 'premises', (g) => ({
    url: `/api/admin/users/${g.operator.user.id}`,
  })),
  row('GET /api/admin/letters/recipients', 'list', () => ({
    url: '/api/admin/letters/recipients?replace=true&limit=5',
  })),
  row('POST /api/admin/letters', 'premises', (g) => ({
    url: '/api/admin/letters',
    body: { premisesIds: [g.premises.id] },
  })),
  row('GET /api/admin/security-log', 'list', async (g) => {
    await g.officer.get('/api/offline-day/premises');
    return { url: '/api/admin/security-log?kind=download&limit=5' };
  }),
  row('PATCH /api/admin/users/:id', 'premises', (g) => ({
    url: `/api/admin/users/${g.operator.user.id}`,
    body: { active: false },
  })),
  row('POST /api/admin/users/:id/password', 'premises', (g) => ({
    url: `/api/admin/users/${g.operator.user.id}/password`,
  })),
  row('GET /api/admin/government', 'list', () => ({ url: '/api/admin/government' })),
  row('PATCH /api/admin/government', 'list', () => ({
    url: '/api/admin/government',
    body: { name: 'Hillside County', timeZone: 'Europe/Paris' },
  })),
  row('POST /api/admin/templates', 'list', (g) => ({
    url: '/api/admin/templates',
    body: { items: g.template.items },
  })),
  row('GET /api/admin/log', 'list', async (g) => {
    await g.lead.patch(`/api/admin/premises/${g.premises.id}`, { phone: '02-000-0000' });
    return { url: '/api/admin/log?limit=5' };
  }),
];
