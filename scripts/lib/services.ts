import {
  type ChildProcess,
  execFileSync,
  spawn,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from '../../server/testing/ports';
import { isRoot } from './machine';

export type Service = { url: string; stop(): Promise<void> };

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

async function launch(
  command: string,
  args: string[],
  readyText: string,
  options: SpawnOptions = {},
): Promise<ChildProcess> {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', function watch(text) {
        output += text;
        if (output.toLowerCase().includes(readyText)) {
          stream.off('data', watch);
          resolve();
        }
      });
    }
    child.once('error', reject);
    child.once('close', () =>
      reject(new Error(`${command} did not start:\n${output}`)),
    );
  });
  return child;
}

async function interrupt(child: ChildProcess): Promise<void> {
  if (child.kill('SIGINT')) {
    await once(child, 'close');
  }
}

/** PostgreSQL refuses to run as root. */
function postgresUser(): { uid?: number; gid?: number } {
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres']));
  return isRoot ? { uid: id('-u'), gid: id('-g') } : {};
}

/** An empty cluster on loopback that lasts until it is stopped. */
export async function startPostgres(): Promise<Service> {
  // Debian keeps the server's programs off the PATH.
  const versions = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
    : [];
  const PATH = [
    process.env.PATH,
    ...versions.map(version => join(DEBIAN_POSTGRES, version, 'bin')),
  ].join(delimiter);
  const folder = mkdtempSync(join(tmpdir(), 'video-desk-postgres-'));
  const { uid, gid } = postgresUser();
  chownSync(folder, uid ?? -1, gid ?? -1);
  const options = { uid, gid, cwd: folder, env: { PATH, LC_ALL: 'C' } };
  execFileSync(
    'initdb',
    [
      '--auth=trust',
      '--username=desk',
      '--encoding=UTF8',
      '--no-sync',
      '-D',
      folder,
    ],
    options,
  );
  const port = await freePort();
  const child = await launch(
    'postgres',
    [
      '-D',
      folder,
      '-k',
      folder,
      '-h',
      '127.0.0.1',
      '-p',
      String(port),
      '-N',
      '200',
    ],
    'ready to accept connections',
    options,
  );
  return {
    url: `postgres://desk@127.0.0.1:${port}/postgres`,
    async stop() {
      await interrupt(child);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Give the port of one that was stopped to bring it back. */
export async function startRedis(earlierPort?: number): Promise<Service> {
  const port = earlierPort ?? (await freePort());
  const child = await launch(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    'ready to accept connections',
  );
  return { url: `redis://127.0.0.1:${port}`, stop: () => interrupt(child) };
}
