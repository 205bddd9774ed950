import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { appRedirects } from '../../protocol/auth';
import { RINGTONES } from '../../src/platform/types';
import { root } from '../lib/bundles';
import { manifest, read } from './testing/files';

const PROJECT = 'ios/VideoDesk.xcodeproj/project.pbxproj';
const info = plist.parse(read('ios/VideoDesk/Info.plist'));
const project = xcode.project(join(root, PROJECT)).parseSync();
const { objects } = project.hash.project;
const unquote = (value: string) => value.replace(/^"|"$/g, '');

function pathsIn(phase: { files: { value: string }[] }) {
  return phase.files.map(({ value }) => {
    const { fileRef } = objects.PBXBuildFile[value];
    return unquote(objects.PBXFileReference[fileRef].path);
  });
}

function settings(name: 'Debug' | 'Release') {
  const { buildConfigurationList } = project.getFirstTarget().firstTarget;
  const { value } = objects.XCConfigurationList[
    buildConfigurationList
  ].buildConfigurations.find(({ comment }) => comment === name);
  return objects.XCBuildConfiguration[value].buildSettings;
}

const target = project.getFirstTarget().uuid;
const sources = pathsIn(project.pbxSourcesBuildPhaseObj(target));
const resources = pathsIn(project.pbxResourcesBuildPhaseObj(target));

test('every object and file that the project refers to exists', () => {
  const defined = Object.values(objects).flatMap(Object.keys);
  const mentioned = read(PROJECT).match(/\b[0-9A-F]{24}\b/g)!;
  expect(mentioned.filter(id => !defined.includes(id))).toEqual([]);
  const files = [
    ...sources,
    ...resources,
    settings('Debug').SWIFT_OBJC_BRIDGING_HEADER,
    settings('Release').SWIFT_OBJC_BRIDGING_HEADER,
  ];
  expect(files.filter(file => !existsSync(join(root, 'ios', file)))).toEqual(
    [],
  );
});

test('every Swift file is compiled, and the scene delegate is the one named', () => {
  const swift = readdirSync(join(root, 'ios/VideoDesk')).filter(name =>
    name.endsWith('.swift'),
  );
  expect(sources.map(path => basename(path)).sort()).toEqual(swift);
  expect(
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(read('ios/VideoDesk/SceneDelegate.swift')).toContain(
    `withModuleName: "${JSON.parse(read('app.json')).name}"`,
  );
});

test('fonts, ringtones and the privacy manifest are in the app', () => {
  const fonts = readdirSync(join(root, 'assets/fonts'));
  expect([...info.UIAppFonts].sort()).toEqual(['Ionicons.ttf', ...fonts]);
  expect(resources.map(path => basename(path))).toEqual(
    expect.arrayContaining([
      ...fonts,
      ...RINGTONES.map(tone => `${tone}.wav`),
      'PrivacyInfo.xcprivacy',
    ]),
  );
  expect(
    plist.parse(read('ios/VideoDesk/PrivacyInfo.xcprivacy')),
  ).toMatchObject({ NSPrivacyTracking: false });
});

test('each identity receives its own sign-in redirect', () => {
  const [release, debug] = [settings('Release'), settings('Debug')];
  expect(
    [release, debug].map(each => `${each.SIGN_IN_SCHEME}://signed-in`),
  ).toEqual(appRedirects);
  expect(unquote(release.PRODUCT_BUNDLE_IDENTIFIER)).toBe('$(APP_ID)');
  expect(unquote(debug.PRODUCT_BUNDLE_IDENTIFIER)).toBe('$(APP_ID).dev');
  expect(info.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: ['$(SIGN_IN_SCHEME)'] },
  ]);
  expect(read('ios/VideoDesk/AppDelegate.swift')).toMatch(
    /class AppDelegate:.*RNAppAuthAuthorizationFlowManager/,
  );
});

test.each(['Debug', 'Release'] as const)(
  "%s is for iPad, and has the package's version",
  name => {
    expect(settings(name)).toMatchObject({
      MARKETING_VERSION: manifest.version,
      TARGETED_DEVICE_FAMILY: 2,
    });
  },
);

test('Info.plist allows capture, a call in the background, and every orientation', () => {
  expect(info).toMatchObject({
    NSCameraUsageDescription: expect.stringMatching(/camera/),
    NSMicrophoneUsageDescription: expect.stringMatching(/microphone/),
    UIBackgroundModes: ['audio', 'fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    UIViewControllerBasedStatusBarAppearance: false,
  });
  expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
  expect(read('ios/Podfile')).toMatch(/setup_permissions.*Camera Microphone/);
  expect(read('ios/VideoDesk/AppDelegate.swift')).toContain(
    'TSBackgroundFetch.sharedInstance().didFinishLaunching()',
  );
});

test('a release allows no cleartext', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test("the pods' resource bundles are raised to the app's oldest iOS", () => {
  const podfile = read('ios/Podfile');
  const [, oldest] = podfile.match(/^oldest_ios = '(.+)'/m)!;
  expect(
    read('ios/VideoDesk.xcconfig') +
      read('ios/VideoDesk.xcodeproj/project.pbxproj'),
  ).toContain(`IPHONEOS_DEPLOYMENT_TARGET = ${oldest}`);
  expect(podfile).toMatch(
    /post_install.*resource_bundle_targets.*TARGET'\] = oldest_ios/s,
  );
});
