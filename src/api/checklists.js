import path from './path.js';

export const PUBLISH_PATH = '/api/admin/templates';

export const templateByVersion = (version) => ({
  queryKey: ['templates', version],
  path: path`/api/templates/${version}`,
});

export const helpOffer = {
  queryKey: ['templates', 'helpOffer'],
  path: `${PUBLISH_PATH}/help-offer`,
};
