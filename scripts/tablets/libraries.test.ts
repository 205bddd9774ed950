import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { root } from '../lib/bundles';
import { manifest, read } from './testing/files';
import { reactNativeCli } from './tools';

const FIREBASE = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];
const ANDROID_ONLY = ['react-native-edge-to-edge'];

const nativeLibraries = Object.keys(manifest.devDependencies).filter(
  name =>
    existsSync(join(root, 'node_modules', name, 'android/build.gradle')) ||
    existsSync(join(root, 'node_modules', name, 'android/build.gradle.kts')),
);
const without = (names: string[], ...left: string[]) =>
  names.filter(name => !left.includes(name));

// A copy, so that a developer's own Firebase files change nothing.
const app = mkdtempSync(join(tmpdir(), 'video-desk-'));
beforeAll(() => {
  for (const path of [
    'package.json',
    'react-native.config.js',
    'ios/Podfile',
    'ios/VideoDesk.xcodeproj',
    'android/app/build.gradle',
    'android/app/src',
  ]) {
    cpSync(join(root, path), join(app, path), { recursive: true });
  }
  symlinkSync(
    join(root, 'node_modules'),
    join(app, 'node_modules'),
    'junction',
  );
});
afterAll(() => rmSync(app, { recursive: true }));

const node = (...args: string[]) =>
  execFileSync(process.execPath, args, { cwd: app, encoding: 'utf8' });

function autolinked() {
  const { dependencies } = JSON.parse(node(reactNativeCli, 'config'));
  const on = (platform: string) =>
    Object.keys(dependencies)
      .filter(name => dependencies[name].platforms[platform])
      .sort();
  return { ios: on('ios'), android: on('android') };
}

test.each([
  ['ios', 'build/generated/ios/ReactCodegen'],
  ['android', 'android/app/build/generated/source/codegen/jni'],
])('codegen reads the interface of each library for %s', (platform, folder) => {
  const output = join(app, `codegen-${platform}`);
  mkdirSync(output);
  node(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', app, '--outputPath', output, '--targetPlatform', platform],
  );
  const generated = readdirSync(join(output, folder), {
    recursive: true,
  }).join();
  const specs = without(nativeLibraries, ...FIREBASE)
    .map(name => JSON.parse(read(`node_modules/${name}/package.json`)))
    .flatMap(({ codegenConfig }) => codegenConfig ?? [])
    .filter(config => !config.includesGeneratedCode)
    .map(config => config.name);
  expect(specs).toContain('RNCWebViewSpec');
  expect(specs.filter(name => !generated.includes(name))).toEqual([]);
});

test('autolinking finds each native library, and Firebase only beside its config file', () => {
  const android = without(nativeLibraries, ...FIREBASE);
  const ios = without(android, ...ANDROID_ONLY);
  expect(autolinked()).toEqual({ ios, android });

  writeFileSync(join(app, 'android/app/google-services.json'), '');
  expect(autolinked()).toEqual({ ios, android: nativeLibraries });

  writeFileSync(join(app, 'ios/GoogleService-Info.plist'), '');
  expect(autolinked().ios).toEqual(without(nativeLibraries, ...ANDROID_ONLY));
});

test.each([
  'react-native-webview',
  'react-native-encrypted-storage',
  'react-native-pdf',
  '@gorhom/bottom-sheet',
])('the patch for %s is applied', name => {
  const patch = `patches/${name.replace('/', '+')}+${
    manifest.devDependencies[name]
  }.patch`;
  // Only a patch that is applied in full can be reversed.
  const { status, stderr } = spawnSync(
    'git',
    ['apply', '--reverse', '--check', patch],
    { cwd: root, encoding: 'utf8' },
  );
  expect(status, stderr).toBe(0);
});
