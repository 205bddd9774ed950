import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { dependencies } from '../package.json';
import { root } from '../scripts/lib/bundles';
import { DeskProcess } from '../server/testing/process';
import { AgentApp } from './support/agent';
import { launchBrowser } from './support/browser';
import { callAsCustomer } from './support/customer';
import { expectMediaToFlow } from './support/media';

const INSTALL_MS = 600_000;
const folder = mkdtempSync(join(tmpdir(), 'video-desk-package-'));

async function run(command: string, args: string[], cwd: string) {
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    VIDEO_DESK_DIST: undefined,
    npm_config_audit: 'false',
    npm_config_prefer_offline: 'true',
    npm_config_better_sqlite3_local_prebuilds: folder,
  };
  return (await promisify(execFile)(command, args, { cwd, env })).stdout;
}

// The installs take the SQLite binary that this checkout compiled, as they would a downloaded one.
beforeAll(async () => {
  const { versions, platform, arch } = process;
  const prebuild = `better-sqlite3-v${dependencies['better-sqlite3']}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await run(
    'tar',
    ['czf', join(folder, prebuild), 'build/Release/better_sqlite3.node'],
    join(root, 'node_modules/better-sqlite3'),
  );
});
afterAll(() => rmSync(folder, { recursive: true, force: true }));

async function installTarball(prefix: string) {
  const packed = await run('npm', ['pack', '--pack-destination', folder], root);
  await run(
    'npm',
    [
      'install',
      '--global',
      '--prefix',
      prefix,
      join(folder, packed.trim().split('\n').at(-1)!),
    ],
    prefix,
  );
  return join(prefix, 'bin/video-desk');
}

async function installFromGit(prefix: string) {
  await run(
    'npm',
    ['install', '--prefix', prefix, `git+file://${root}`],
    prefix,
  );
  return join(prefix, 'node_modules/.bin/video-desk');
}

test.each([
  ['npm pack', installTarball],
  ['a git URL', installFromGit],
])(
  'installed from %s, the sample carries a real call and holds no React Native',
  async (_source, install) => {
    const prefix = join(folder, install.name);
    mkdirSync(prefix);
    const bin = await install(prefix);
    const installed = readdirSync(prefix, {
      recursive: true,
      encoding: 'utf8',
    });
    expect(
      installed.filter(path => path.endsWith('node_modules/fastify')),
    ).toHaveLength(1);
    expect(
      installed.filter(path =>
        /node_modules\/@?(react|metro)[^/]*$/.test(path),
      ),
    ).toEqual([]);

    const desk = new DeskProcess({ bin, flags: ['--sample'] });
    onTestFinished(() => desk.stop());
    await desk.serve();
    const browser = await launchBrowser();
    onTestFinished(() => browser.close());

    const [, email, password] = /(\S+@\S+) .*password: (\S+)/.exec(
      desk.output,
    )!;
    const app = await AgentApp.open(browser, desk as any);
    await app.signIn(email, password);
    await app.setStatus('Available');
    const customer = await callAsCustomer(browser, desk.url, 'sample');
    await app.accept();
    await Promise.all([
      expectMediaToFlow(app.page),
      expectMediaToFlow(customer),
    ]);
  },
  INSTALL_MS,
);
