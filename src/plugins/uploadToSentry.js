const { withSentry } = require('@sentry/react-native/expo');

/** Sentry's plugin adds an upload of source maps, which fails any build that has no account. */
module.exports = (config) => {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization && project ? withSentry(config, { organization, project }) : config;
};
