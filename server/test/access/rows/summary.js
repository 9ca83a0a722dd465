import { makeReport } from '../../support/reports.js';

const row = (path, query = '') => ({
  route: `GET ${path}`,
  allow: ['officer'],
  scope: 'list',
  async prepare(g) {
    await makeReport(g, { general: 50 });
    return { url: path + query };
  },
});

export default [
  row('/api/summary'),
  row('/api/summary/list', '?figure=assessed'),
  row('/api/summary/categories'),
];
