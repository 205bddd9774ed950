import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildStale, distDir, root } from './lib/bundles';
import {
  applyPatches,
  fail,
  installPods,
  requireAndroidSdk,
  requireXcode,
  run,
} from './tablets/tools';

/** `build` gives the folder that it wrote to. The first kind is the default. */
type Target = {
  kinds: string[];
  build(kind: string): string | Promise<string>;
};

async function web(): Promise<string> {
  await buildStale();
  return distDir;
}

function android(kind: string): string {
  requireAndroidSdk();
  const { VIDEO_DESK_KEYSTORE, VIDEO_DESK_KEYSTORE_PASSWORD } = process.env;
  if (!VIDEO_DESK_KEYSTORE || !VIDEO_DESK_KEYSTORE_PASSWORD) {
    fail(
      'Set VIDEO_DESK_KEYSTORE and VIDEO_DESK_KEYSTORE_PASSWORD to sign the app. See docs/tablets.md.',
    );
  }
  // Gradle would read a relative path from android/app.
  process.env.VIDEO_DESK_KEYSTORE = resolve(VIDEO_DESK_KEYSTORE);
  if (!existsSync(VIDEO_DESK_KEYSTORE)) {
    fail(`There is no keystore at ${process.env.VIDEO_DESK_KEYSTORE}.`);
  }
  applyPatches();
  run(
    process.platform === 'win32' ? 'gradlew.bat' : './gradlew',
    [kind === 'aab' ? ':app:bundleRelease' : ':app:assembleRelease'],
    'android',
  );
  const outputs = kind === 'aab' ? 'bundle' : 'apk';
  return join(root, 'android/app/build/outputs', outputs, 'release');
}

function ios(method: string): string {
  requireXcode();
  if (!existsSync(join(root, 'ios/Signing.xcconfig'))) {
    fail(
      'Put your DEVELOPMENT_TEAM and APP_ID in ios/Signing.xcconfig to sign the app. See docs/tablets.md.',
    );
  }
  applyPatches();
  installPods();
  const folder = join(root, 'ios/build/release');
  const archive = join(folder, 'VideoDesk.xcarchive');
  const options = join(folder, 'export.plist');
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    options,
    `<plist version="1.0"><dict><key>method</key><string>${method}</string></dict></plist>`,
  );
  const xcodebuild = (action: string, flags: Record<string, string>): void =>
    run('xcodebuild', [
      action,
      '-allowProvisioningUpdates',
      ...Object.entries({ '-archivePath': archive, ...flags }).flat(),
    ]);
  xcodebuild('archive', {
    '-workspace': 'ios/VideoDesk.xcworkspace',
    '-scheme': 'VideoDesk',
    '-configuration': 'Release',
    '-destination': 'generic/platform=iOS',
  });
  xcodebuild('-exportArchive', {
    '-exportOptionsPlist': options,
    '-exportPath': folder,
  });
  return folder;
}

const targets = new Map<string, Target>([
  ['web', { kinds: ['all'], build: web }],
  ['android', { kinds: ['apk', 'aab'], build: android }],
  [
    'ios',
    {
      kinds: ['release-testing', 'app-store-connect', 'enterprise'],
      build: ios,
    },
  ],
]);

async function main(name = 'web', asked?: string): Promise<void> {
  const target = targets.get(name);
  const kind = target?.kinds.find(each => !asked || each === asked);
  if (!target || !kind) {
    fail(
      'Usage: npm run build [web | android [apk|aab] | ios [release-testing|app-store-connect|enterprise]]',
    );
  }
  console.log(`Built in ${await target.build(kind)}`);
}

void main(...process.argv.slice(2).map(word => word.toLowerCase()));
