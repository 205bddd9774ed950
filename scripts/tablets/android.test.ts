import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { appRedirects } from '../../protocol/auth';
import { root } from '../lib/bundles';
import { read } from './testing/files';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const filesIn = (folder: string) =>
  readdirSync(join(root, folder), { recursive: true }).map(String);
const xmlFiles = filesIn(MAIN).filter(path => path.endsWith('.xml'));

function parseXml(path: string) {
  return new DOMParser({
    onError: (_level, message) => expect.unreachable(`${path}: ${message}`),
  }).parseFromString(read(`${MAIN}/${path}`), 'text/xml');
}

/** The attributes of each such element in the manifest. */
function declared(tag: string) {
  const elements = parseXml('AndroidManifest.xml').getElementsByTagName(tag);
  return Array.from(elements).map(({ attributes }) =>
    Object.fromEntries(
      Array.from(attributes).map(({ name, value }) => [
        name.replace('android:', ''),
        value,
      ]),
    ),
  );
}

test('every XML file parses, and every resource that is named exists', () => {
  const defined = [
    ...xmlFiles.map(
      path =>
        `${parse(parse(path).dir).name.split('-')[0]}/${parse(path).name}`,
    ),
    ...filesIn('assets/fonts').map(file => `font/${parse(file).name}`),
    ...xmlFiles.flatMap(path =>
      Array.from(parseXml(path).getElementsByTagName('*')).map(
        element => `${element.tagName}/${element.getAttribute('name')}`,
      ),
    ),
  ];
  const named = [
    ...xmlFiles.flatMap(
      path => read(`${MAIN}/${path}`).match(/(?<=@)\w+\/\w+/g) ?? [],
    ),
    `drawable/${
      read('src/platform/notifications.ts').match(/smallIcon: '(\w+)'/)![1]
    }`,
  ];
  // AppCompat supplies those that start with abc_.
  expect(
    named.filter(name => !defined.includes(name) && !name.includes('/abc_')),
  ).toEqual([]);
});

test('the shared fonts and ringtones have names that Android accepts', () => {
  for (const file of [
    ...filesIn('assets/fonts'),
    ...filesIn('assets/ringtones'),
  ]) {
    expect(file).toMatch(/^[a-z][a-z0-9_]*\.(ttf|wav)$/);
  }
});

test('the manifest allows capture, and a call in the background', () => {
  const permissions = declared('uses-permission')
    .filter(permission => !permission['tools:node'])
    .map(({ name }) => name.replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CAMERA',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
  ]);
  expect(declared('service')).toMatchObject([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'camera|microphone',
      'tools:replace': 'android:foregroundServiceType',
    },
  ]);
});

test('neither rotation nor Back destroys the activity', () => {
  const [activity] = declared('activity');
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize']),
  );
  expect(activity).not.toHaveProperty('screenOrientation');
  expect(read(`${MAIN}/java/com/videodesk/MainActivity.kt`)).toMatch(
    /invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack\(true\)\s+\}/,
  );
});

test("there is no backup, and cleartext is left to React Native's debug-only switch", () => {
  expect(declared('application')).toMatchObject([
    { allowBackup: 'false', usesCleartextTraffic: '${usesCleartextTraffic}' },
  ]);
  expect(gradle).not.toContain('usesCleartextTraffic');
});

test('each identity receives its own sign-in redirect', () => {
  const [debug, release] = gradle.split('buildTypes')[1].split('release {');
  expect(
    [release, debug].map(
      type => `${type.match(/RedirectScheme"\] = "(.+)"/)![1]}://signed-in`,
    ),
  ).toEqual(appRedirects);
  expect(debug).toContain('applicationIdSuffix = ".dev"');
  expect(release).not.toContain('signingConfigs.debug');
});

test('as it pauses, the activity starts the task that JavaScript registers to keep its timers', () => {
  const [, task] = read('src/platform/lifecycle.ts').match(
    /registerHeadlessTask\('(\w+)'/,
  )!;
  expect(read(`${MAIN}/java/com/videodesk/MainActivity.kt`)).toMatch(
    new RegExp(`fun onPause.*HeadlessJsTaskConfig\\("${task}".*startTask`, 's'),
  );
});
