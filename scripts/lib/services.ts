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
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from '../../server/testing/ports';
import { isRoot } from './machine';

export type Service = {
  url: string;
  /** An outage: it comes back on the same port, with whatever it had stored. */
  restart(whileDown: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
};

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** Resolves once the program has printed what `ready` matches. */
export async function launch(
  command: string,
  args: string[],
  options: SpawnOptions = {},
  ready = /ready to accept connections/i,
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
        if (ready.test(output)) {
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

export async function interrupt(child: ChildProcess): Promise<void> {
  if (child.kill('SIGINT')) {
    await once(child, 'close');
  }
}

async function serve(
  url: string,
  start: () => Promise<ChildProcess>,
  tidyUp = (): void => {},
): Promise<Service> {
  let child = await start();
  return {
    url,
    async restart(whileDown) {
      await interrupt(child);
      await whileDown();
      child = await start();
    },
    async stop() {
      await interrupt(child);
      tidyUp();
    },
  };
}

/** PostgreSQL refuses to run as root. */
function postgresUser(): { uid?: number; gid?: number } {
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres']));
  return isRoot ? { uid: id('-u'), gid: id('-g') } : {};
}

/** An empty cluster on loopback that lasts until it is stopped. */
export async function startPostgres({
  durable = true,
  tls,
}: {
  durable?: boolean;
  tls?: { key: string; cert: string };
} = {}): Promise<Service> {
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
  const files: Record<string, string> = tls
    ? { 'server.key': tls.key, 'server.crt': tls.cert }
    : {};
  for (const [name, pem] of Object.entries(files)) {
    writeFileSync(join(folder, name), pem, { mode: 0o600 });
    chownSync(join(folder, name), uid ?? -1, gid ?? -1);
  }
  const port = await freePort();
  const args = [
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
    ...(tls ? ['-c', 'ssl=on'] : []),
    ...(durable ? [] : ['-c', 'fsync=off', '-c', 'full_page_writes=off']),
  ];
  return serve(
    `postgres://desk@127.0.0.1:${port}/postgres`,
    () => launch('postgres', args, options),
    () => rmSync(folder, { recursive: true, force: true }),
  );
}

export async function startRedis(): Promise<Service> {
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  return serve(`redis://127.0.0.1:${port}`, () => launch('redis-server', args));
}
