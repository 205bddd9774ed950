import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { root } from '../lib/bundles';

const home = mkdtempSync(join(tmpdir(), 'video-desk-'));
afterAll(() => rmSync(home, { recursive: true }));

/** What a command says as it gives up, on a machine with nothing but `env`. */
function refusal(command: string, env = {}) {
  const [script, ...args] = command.split(' ');
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `scripts/${script}.ts`, ...args],
    { cwd: root, encoding: 'utf8', env: { HOME: home, PATH: home, ...env } },
  );
  expect(status).toBe(1);
  return stderr;
}

test.each([
  ['dev android', /Android SDK.*ANDROID_HOME\n.*JDK/],
  ['build android aab', /Android SDK/],
  ['dev ios', /Xcode.*\n.*Bundler/],
  ['build iOS', /Xcode/],
  ['dev windows', /Usage/],
  ['build ios apk', /Usage/],
])('%s says what is missing', (command, message) => {
  expect(refusal(command)).toMatch(message);
});

test('an Android release is refused without a signing key', () => {
  mkdirSync(join(home, 'platform-tools'));
  mkdirSync(join(home, 'bin'));
  writeFileSync(join(home, 'bin/java'), '#!/bin/sh\n', { mode: 0o755 });
  expect(
    refusal('build android', { ANDROID_HOME: home, JAVA_HOME: home }),
  ).toMatch(/VIDEO_DESK_KEYSTORE/);
});
