const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** Before Android 10, expo-image-picker opens no camera without the storage permission. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE);
    const limited = {
      'android:name': STORAGE,
      'android:maxSdkVersion': ANDROID_9,
      // The picker's own manifest asks for it up to Android 12.
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: limited }];
    return mod;
  });
