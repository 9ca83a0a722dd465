export default [
  {
    route: 'POST /api/deliveries/missing',
    allow: ['operator', 'officer'],
    scope: 'list',
    prepare() {
      const items = ['assessment', 'consulting', 'photo'].map((kind) => ({ kind, id: kind }));
      return { url: '/api/deliveries/missing', body: { items } };
    },
  },
];
