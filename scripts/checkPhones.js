// All that can be checked of the phone apps without Xcode or the Android SDK: that their bundles
// build, and that the native projects are made with only the permissions that we use.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { APP, ROOT, runExpo } from './support/run.js';

const scratch = mkdtempSync(join(tmpdir(), 'food-hygiene-phones-'));
const project = join(scratch, 'src');
const env = { EXPO_PUBLIC_SERVER_URL: 'https://hygiene.example' };

const matches = (file, pattern) =>
  [...readFileSync(join(project, file), 'utf8').matchAll(pattern)].map(([, name]) => name).sort();

function exportBundles() {
  // Hermes' compiler, which also proves the syntax, is not published for Linux on Arm.
  const noCompiler = process.platform === 'linux' && process.arch !== 'x64';
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const output = ['--output-dir', join(scratch, 'bundles')];
  runExpo(['export', ...platforms, ...output, ...(noCompiler ? ['--no-bytecode'] : [])], { env });
}

function makeProjects() {
  const filter = (path) => !['node_modules', 'ios', 'android'].includes(basename(path));
  cpSync(APP, project, { recursive: true, filter });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: project, env });

  const manifest = 'android/app/src/main/AndroidManifest.xml';
  const granted = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
  assert.deepEqual(matches(manifest, granted), ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT']);
  assert.deepEqual(matches(manifest, /android:allowBackup="(\w+)"/g), ['false']);
  const explained = matches('ios/FoodHygiene/Info.plist', /<key>NS(\w+)UsageDescription/g);
  assert.deepEqual(explained, ['Camera', 'FaceID', 'PhotoLibrary']);
}

try {
  makeProjects();
  exportBundles();
} finally {
  rmSync(scratch, { recursive: true });
}
