import { IMPORT_PATH } from '../../support/imports.js';

const row = (method, path, query, upload) => ({
  route: `${method} ${IMPORT_PATH}${path}`,
  allow: ['admin'],
  scope: 'list',
  prepare: () => ({ url: `${IMPORT_PATH}${path}${query}`, ...upload }),
});

const upload = {
  body: Buffer.from('Name,Licence number,Registration number\nQuay Inn,L-1,\nMill Inn,L-2,123\n'),
  headers: { 'content-type': 'text/csv' },
};

export default [
  row('POST', '', '?dryRun=false&designated=true&create=true&encoding=utf-8', upload),
  row('POST', '/problems', '?language=ko&columns=name:0', upload),
  row('GET', '/progress', ''),
  row('GET', '/blank', '?language=ko'),
];
