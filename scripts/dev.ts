// npm run dev [ios|android|web] [-- options for react-native run-ios or run-android]
import { spawn } from 'node:child_process';
import { watch } from 'node:fs';
import { join } from 'node:path';
import { buildStale, pageSources, root } from './lib/bundles';
import {
  applyPatches,
  fail,
  installPods,
  outputOf,
  reactNativeCli,
  requireAndroidSdk,
  requireXcode,
  run,
} from './tablets/tools';

type Simulator = { name: string; udid: string; state: string };

const SERVER_PORT = 'tcp:3000';

/** Starts a program that lives as long as this one. If it ends first, so does this. */
function keepRunning(script: string, ...args: string[]): void {
  const child = spawn(process.execPath, [script, ...args], {
    cwd: root,
    stdio: 'inherit',
  });
  child.on('exit', code => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

async function startServer(): Promise<void> {
  await buildStale();
  keepRunning('bin/video-desk.js', 'serve', '--sample');
  let building = Promise.resolve();
  for (const source of pageSources) {
    watch(source, { recursive: true }, () => {
      building = building.then(() => buildStale()).catch(console.error);
    });
  }
}

async function launchApp(command: string, options: string[]): Promise<void> {
  applyPatches();
  await startServer();
  keepRunning(reactNativeCli, 'start');
  run(process.execPath, [reactNativeCli, command, '--no-packager', ...options]);
}

/** React Native would choose an iPhone. A simulator shares this machine's localhost. */
function iPadSimulator(): string {
  const { devices } = JSON.parse(
    outputOf('xcrun', ['simctl', 'list', 'devices', 'available', '--json']),
  ) as { devices: Record<string, Simulator[]> };
  const iPads = Object.values(devices)
    .flat()
    .filter(({ name }) => name.includes('iPad'));
  return (
    (iPads.find(({ state }) => state === 'Booted') ?? iPads.at(-1))?.udid ??
    fail(
      'There is no iPad simulator. Add one in Xcode, under Window > Devices and Simulators.',
    )
  );
}

async function ios(options: string[]): Promise<void> {
  requireXcode();
  const chosen = options.some(option =>
    /^--(device|simulator|udid)/.test(option),
  );
  const target = chosen ? [] : ['--udid', iPadSimulator()];
  installPods();
  await launchApp('run-ios', [...target, ...options]);
}

async function android(options: string[]): Promise<void> {
  const adb = join(requireAndroidSdk(), 'platform-tools/adb');
  const appId = `${process.env.VIDEO_DESK_APP_ID ?? 'com.videodesk'}.dev`;
  await launchApp('run-android', [
    '--appId',
    appId,
    '--active-arch-only',
    ...options,
  ]);
  // A WebView gives the camera only to https pages and to localhost.
  for (const serial of outputOf(adb, ['devices']).match(/^\S+(?=\tdevice)/gm) ??
    []) {
    run(adb, ['-s', serial, 'reverse', SERVER_PORT, SERVER_PORT]);
  }
}

const platforms = new Map([
  ['ios', ios],
  ['android', android],
  ['web', startServer],
]);
const usual = process.platform === 'darwin' ? 'ios' : 'android';
const [platform = usual, ...passedOn] = process.argv.slice(2);
const start =
  platforms.get(platform.toLowerCase()) ??
  fail('Usage: npm run dev [ios|android|web] [-- options for the launcher]');

process.on('SIGTERM', () => process.exit());
void start(passedOn);
