import { TABLES } from '../../../exports/tables.js';

const row = (path, query = '') => ({
  route: `GET /api/exports/${path}`,
  allow: ['operator', 'officer'],
  scope: 'list',
  prepare: () => ({ url: `/api/exports/${path}${query}` }),
});

export default [
  ...Object.keys(TABLES).flatMap((name) => [
    row(`${name}/size`),
    row(`${name}.csv`, '?language=ko&receipt=end'),
    row(`${name}.xlsx`),
  ]),
  ...['/size', '.csv', '.xlsx']
    .flatMap((ending) => [row(`visits${ending}`), row(`summary${ending}`, '?figure=premises')])
    .map((one) => ({ ...one, allow: ['officer'] })),
  row('progress', '?receipt=end'),
];
