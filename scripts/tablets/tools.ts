import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { root } from '../lib/bundles';

export const reactNativeCli = join(root, 'node_modules/react-native/cli.js');

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a tool in view. If it fails, it has said why, and this process ends too. */
export function run(command: string, args: string[], folder = '.'): void {
  const { status, error } = spawnSync(command, args, {
    cwd: join(root, folder),
    stdio: 'inherit',
    shell: command.endsWith('.bat'),
  });
  if (status !== 0) {
    fail(`${[command, ...args].join(' ')} failed. ${error?.message ?? ''}`);
  }
}

export function outputOf(command: string, args: string[]): string {
  return execFileSync(command, args, { cwd: root, encoding: 'utf8' });
}

function works(command: string, ...args: string[]): boolean {
  return spawnSync(command, args).status === 0;
}

function requireAll(platform: string, needs: Record<string, boolean>): void {
  const missing = Object.keys(needs).filter(need => !needs[need]);
  if (missing.length > 0) {
    fail(
      [
        `The ${platform} app needs:`,
        ...missing.map(need => `  - ${need}`),
        'See docs/tablets.md. `npm run dev web` needs no SDK.',
      ].join('\n'),
    );
  }
}

/** Gives the SDK's folder, and points Gradle at it. */
export function requireAndroidSdk(): string {
  const sdk = [
    process.env.ANDROID_HOME,
    join(homedir(), 'Library/Android/sdk'),
    join(homedir(), 'Android/Sdk'),
    join(homedir(), 'AppData/Local/Android/Sdk'),
  ].find(folder => folder && existsSync(join(folder, 'platform-tools')));
  const { JAVA_HOME } = process.env;
  requireAll('Android', {
    'the Android SDK: install Android Studio, or set ANDROID_HOME': !!sdk,
    'JDK 17: put java on the PATH, or set JAVA_HOME': works(
      JAVA_HOME ? join(JAVA_HOME, 'bin/java') : 'java',
      '-version',
    ),
  });
  process.env.ANDROID_HOME = sdk;
  return sdk ?? '';
}

export function requireXcode(): void {
  requireAll('iOS', {
    'a Mac with Xcode, opened once': works('xcodebuild', '-version'),
    "Ruby's Bundler, which installs CocoaPods": works('bundle', '--version'),
  });
}

export function installPods(): void {
  run('bundle', ['install', '--quiet']);
  run('bundle', ['exec', 'pod', 'install'], 'ios');
}

/** An install with --ignore-scripts skips them, and no app should be built without them. */
export function applyPatches(): void {
  run(process.execPath, [
    'node_modules/patch-package/index.js',
    '--error-on-fail',
  ]);
}
