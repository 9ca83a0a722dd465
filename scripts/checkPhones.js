// All that can be checked of the phone apps without Xcode or the Android SDK: that their bundles
// build, and that the native projects are made with the permissions and settings that we mean.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { APP, ROOT, runExpo } from './support/run.js';

const scratch = mkdtempSync(join(tmpdir(), 'food-hygiene-phones-'));
const project = join(scratch, 'src');
const env = { EXPO_PUBLIC_SERVER_URL: 'https://hygiene.example' };

const read = (file) => readFileSync(join(project, file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

function exportBundles() {
  // Hermes' compiler, which also proves the syntax, is not published for Linux on Arm.
  const noCompiler = process.platform === 'linux' && process.arch !== 'x64';
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const output = ['--output-dir', join(scratch, 'bundles')];
  runExpo(['export', ...platforms, ...output, ...(noCompiler ? ['--no-bytecode'] : [])], { env });
}

const prebuild = (settings) =>
  runExpo(['prebuild', '--clean', '--no-install'], { cwd: project, env: { ...env, ...settings } });

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
  const permissions = ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'WRITE_EXTERNAL_STORAGE'];
  assert.deepEqual(matches(manifest, granted), permissions);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace=/);
  assert.deepEqual(matches(manifest, /android:allowBackup="(\w+)"/g), ['false']);
  assert.match(read('android/app/src/main/res/values/styles.xml'), /@drawable\/splashscreen_logo/);
  const { versionCode } = JSON.parse(read('app.json')).expo.android;
  assert.match(read('android/app/build.gradle'), new RegExp(`versionCode ${versionCode}\\n`));
}

function checkIos() {
  const plist = read('ios/FoodHygiene/Info.plist');
  const explained = matches(plist, /<key>NS(\w+)UsageDescription/g);
  assert.deepEqual(explained, ['Camera', 'FaceID', 'PhotoLibrary']);
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.match(read('ios/FoodHygiene/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.match(read('ios/FoodHygiene/SplashScreen.storyboard'), /image="SplashScreenLogo"/);
}

const uploadsToSentry = () =>
  ['android/app/build.gradle', 'ios/FoodHygiene.xcodeproj/project.pbxproj'].map((file) =>
    /sentry/i.test(read(file)),
  );

function checkProjects() {
  const filter = (path) => !['node_modules', 'ios', 'android', '.env'].includes(basename(path));
  cpSync(APP, project, { recursive: true, filter });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));

  prebuild({ SENTRY_ORG: '', SENTRY_PROJECT: '' });
  checkAndroid();
  checkIos();
  assert.deepEqual(uploadsToSentry(), [false, false]);

  prebuild({ SENTRY_ORG: 'example', SENTRY_PROJECT: 'example' });
  assert.deepEqual(uploadsToSentry(), [true, true]);
}

try {
  checkProjects();
  exportBundles();
} finally {
  rmSync(scratch, { recursive: true });
}
