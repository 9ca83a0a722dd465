const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function check(config) {
  if (!/^https:\/\/[^/\s]+\/?$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL in src/.env to the server’s https:// address.');
  }
  return config;
}

/** A config plugin that stops `expo prebuild` from making an app with no server to talk to. */
module.exports = (config) => withInfoPlist(withAndroidManifest(config, check), check);
