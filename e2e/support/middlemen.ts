// Debian's PgBouncer and nginx on loopback, for the running test alone.
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { isRoot } from '../../scripts/lib/machine';
import { interrupt, launch } from '../../scripts/lib/services';
import { freePort } from '../../server/testing/ports';
import { scratchFolder } from '../../server/testing/setup';

async function run(command: string, args: string[], ready: RegExp) {
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const child = await launch(command, args, { env }, ready);
  onTestFinished(() => interrupt(child));
}

/** Returns the database's address through the pooler, which hands its few sessions round in turn. */
export async function startPgBouncer(databaseUrl: string, mode: string) {
  const url = new URL(databaseUrl);
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const port = await freePort();
  const settings = join(folder, 'pgbouncer.ini');
  writeFileSync(
    settings,
    `[databases]
* = host=${url.hostname} port=${url.port} user=${url.username}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = ${mode}
default_pool_size = 4
server_round_robin = 1
`,
  );
  const user = isRoot ? ['--user=postgres'] : [];
  await run('pgbouncer', [...user, settings], /process up/);
  url.port = String(port);
  return url.href;
}

/** `location` is what goes in `location /`. */
export async function startNginx(port: number, location: string) {
  const folder = scratchFolder();
  const settings = join(folder, 'nginx.conf');
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    name => `${name}_temp_path ${folder};`,
  );
  writeFileSync(
    settings,
    `daemon off; master_process off; pid ${folder}/pid; error_log stderr notice;
    events {}
    http {
      access_log off; ${paths.join(' ')}
      server { listen 127.0.0.1:${port}; location / { ${location} } }
    }`,
  );
  await run('nginx', ['-e', 'stderr', '-c', settings], /getrlimit/);
  return `http://localhost:${port}`;
}
