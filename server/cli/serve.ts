import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { type Command, Option } from 'commander';
import type { delivery } from '../../locales/en/delivery';
import type { problem } from '../../locales/en/problem';
import { byLanguage } from '../../locales/languages';
import type { App } from '../app';
import { lockDataDir } from '../base/db/sqlite';
import { isLoopback } from '../base/http/address';
import { version } from '../base/version';
import type { Config } from '../config';
import {
  type DataOption,
  dataOption,
  DEFAULT_PORT,
  wholeNumber,
  withDatabase,
} from './options';
import { holdsSample, sampleWelcome, seedSample, serveSite } from './sample';
import { readConfig } from './settings';

type ServeOptions = DataOption & { port: number; host: string; sample?: true };

const SHUTDOWN_MS = 9000;
const LOOPBACK = '127.0.0.1';

/** Given a name, Fastify would open a second server that the co-browse gateway is not part of. */
function parseHost(text: string): string {
  return text === 'localhost' ? LOOPBACK : text;
}

/** What an operator would otherwise first learn from a failed call. */
function featuresOf({ relay, cobrowse, mail }: Config): Record<string, string> {
  return {
    relay: relay
      ? 'set up'
      : 'not set up (TURN_URLS): calls connect only where a direct path exists',
    gateway: cobrowse.gatewayUrl
      ? 'set up'
      : 'not set up (COBROWSE_GATEWAY_URL): only listed sites can be co-browsed',
    mail: mail
      ? 'set up'
      : 'not set up (SMTP_URL): agents pass invitation links on themselves',
  };
}

function stopOnSignal({ api }: App): void {
  let stopping = false;
  // A terminal's Ctrl-C arrives again from npm, so a second signal changes nothing.
  const stop = async (signal: string): Promise<void> => {
    if (stopping) {
      return;
    }
    stopping = true;
    api.log.info({ signal }, 'stopping');
    setTimeout(() => {
      api.log.warn('stopped before every connection had closed');
      process.exit();
    }, SHUTDOWN_MS);
    await api.close();
    api.log.info('stopped');
    process.exit();
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

async function listen(
  { api }: App,
  { host, port }: ServeOptions,
): Promise<void> {
  await api
    .listen({ host, port })
    .catch(async (error: NodeJS.ErrnoException) => {
      await api.close();
      throw error.code === 'EADDRINUSE'
        ? new Error(`Port ${port} is in use. Choose another with --port.`)
        : error;
    });
}

async function serve(options: ServeOptions): Promise<void> {
  const { data, host, sample } = options;
  const config: Config = {
    ...readConfig(
      sample ? { LOG_LEVEL: 'warn', ...process.env } : process.env,
      options,
    ),
    distDir: dirname(dirname(fileURLToPath(import.meta.url))),
    problemTexts: byLanguage(
      import.meta.glob<typeof problem>('../../locales/*.json', {
        eager: true,
        import: 'problem',
      }),
    ),
    translations: byLanguage(
      import.meta.glob<typeof delivery>('../../locales/*.json', {
        eager: true,
        import: 'delivery',
      }),
    ),
  };
  const isLocal =
    isLoopback(host) && isLoopback(new URL(config.publicUrl).hostname);
  if (sample && !isLocal) {
    throw new Error(
      '--sample is served on this machine only. Leave out --host and PUBLIC_URL.',
    );
  }
  if (!isLoopback(host) && !process.env.PUBLIC_URL) {
    throw new Error(
      `Set PUBLIC_URL to the https:// address that people will reach ${host} at.`,
    );
  }
  if (!config.databaseUrl) {
    lockDataDir(data);
  }
  await withDatabase({ data, create: true }, async db => {
    if (!isLocal && (await holdsSample(db))) {
      throw new Error(
        'This database holds the sample accounts, which are served on this machine only. Use a new one.',
      );
    }
  });

  const { buildApp } = await import('../app');
  const app = await buildApp(config);
  await listen(app, options);
  stopOnSignal(app);
  const features = featuresOf(config);
  if (sample) {
    // Seeded last, so that a start which fails cannot use up the one showing of the passwords.
    const { db } = app.context;
    const passwords = await seedSample(db);
    const site = await serveSite(db, config.publicUrl, options.port);
    console.log(sampleWelcome(config.publicUrl, site, data, passwords));
    Object.entries(features).forEach(([name, state]) =>
      console.log(`${name}: ${state}`),
    );
  }
  app.api.log.info(
    { version, publicUrl: config.publicUrl, ...features },
    'ready',
  );
}

export function serveCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server')
    .addOption(
      new Option('--port <n>', 'the port to listen on')
        .env('PORT')
        .default(DEFAULT_PORT)
        .argParser(wholeNumber(1, 65535)),
    )
    .option('--host <address>', 'the address to listen on', parseHost, LOOPBACK)
    .addOption(dataOption())
    .option('--sample', 'add a sample organisation, for this machine only')
    .action(serve);
}
