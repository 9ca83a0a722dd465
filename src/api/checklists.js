import path from './path.js';

export const PUBLISH_PATH = '/api/admin/templates';

export const templateByVersion = (version) => ({
  queryKey: ['templates', version],
  path: path`/api/templates/${version}`,
});
