import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import pg from 'pg';
import { isPooled } from '../base/db/postgres';
import { driverUrl, standardUrl } from '../base/db/postgresUrl';

type Tool = 'pg_dump' | 'pg_restore';

/** The tools refuse an address with any option that only the driver knows. */
const TOOL_OPTIONS =
  /^(host|port|user|options|application_name|connect_timeout|channel_binding|ssl(mode|cert|key|rootcert|negotiation))$/;

/** Resolves to what it printed. */
export async function runTool(
  tool: Tool,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(tool, args, {
    env: { ...process.env, ...env },
  }).catch((error: NodeJS.ErrnoException & { stderr: string }) => {
    throw new Error(
      error.code === 'ENOENT'
        ? `This needs PostgreSQL's ${tool} on the PATH.`
        : error.stderr.trim() || error.message,
    );
  });
  return stdout;
}

/** The tools change their session's settings, which a pooler would pass on to the running server. */
async function directUrl(databaseUrl: string): Promise<string> {
  const given = process.env.DIRECT_DATABASE_URL?.trim();
  if (given) {
    return given;
  }
  const client = new pg.Client(await driverUrl(databaseUrl));
  await client.connect();
  if (await isPooled(client).finally(() => client.end())) {
    throw new Error(
      "DATABASE_URL is a connection pooler, which PostgreSQL's tools cannot safely go through. Set DIRECT_DATABASE_URL to the database's own address.",
    );
  }
  return databaseUrl;
}

/** The authorities that the server itself trusts. The tools know none unless given a file. */
async function trustedAuthorities(): Promise<string> {
  const extra = process.env.NODE_EXTRA_CA_CERTS;
  const added = extra ? [await readFile(extra, 'utf8')] : [];
  return [...rootCertificates, ...added].join('\n');
}

/** Runs a tool on the database, with the same TLS as the server's own connections. */
export async function runToolOn(
  databaseUrl: string,
  tool: Tool,
  args: string[],
): Promise<void> {
  const url = standardUrl(await directUrl(databaseUrl));
  // Other users of the host can read a command line, so the password goes by the environment.
  const password =
    url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  url.search = [...url.searchParams]
    .filter(([name]) => TOOL_OPTIONS.test(name))
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

  const folder = await mkdtemp(join(tmpdir(), 'video-desk-'));
  try {
    const authorities = join(folder, 'authorities.pem');
    await writeFile(authorities, await trustedAuthorities());
    await runTool(tool, [`--dbname=${url.href}`, '--no-password', ...args], {
      ...(password && { PGPASSWORD: password }),
      ...(url.searchParams.get('sslmode') === 'verify-full' && {
        PGSSLROOTCERT: authorities,
      }),
    });
  } finally {
    await rm(folder, { recursive: true });
  }
}
