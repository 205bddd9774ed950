import type { Command } from 'commander';
import * as upstream from '../base/auth/upstream';
import { appliedMigrations, assertKnown } from '../base/db/migrate';
import { redisClient } from '../base/sockets/redis';
import { causeOf } from '../delivery/cause';
import { mailTransport } from '../delivery/email';
import { allocate } from '../relay/allocate';
import { credentialsFor } from '../relay/credentials';
import { migrations } from '../schema/migrations';
import { checkAddress, firstAnswer } from './checkAddress';
import { checkEventWebhook, listEventWebhooks } from './eventWebhook';
import {
  assertDatabaseExists,
  configFor,
  type DataOption,
  dataOption,
  type Settings,
  withConnection,
} from './options';
import { runToolOn } from './postgresTools';

/** Resolves to what was shown to work. */
type Check = [name: string, run: () => Promise<string>];

async function checkDatabase(settings: Settings): Promise<string> {
  assertDatabaseExists(settings);
  assertKnown(await withConnection(settings, appliedMigrations), migrations);
  return `${settings.databaseUrl ? 'PostgreSQL' : 'SQLite'} can be read`;
}

async function checkBackup(databaseUrl: string): Promise<string> {
  await runToolOn(databaseUrl, 'pg_dump', ['--schema-only']);
  return 'pg_dump can read the database';
}

async function checkRedis(redisUrl: string): Promise<string> {
  const client = redisClient(redisUrl);
  // A failed connect says only that the connection is closed.
  const failed = new Promise((_resolve, reject) => client.on('error', reject));
  await Promise.race([
    failed,
    client.connect().then(() => client.publish('video-desk:check', '')),
  ]).finally(() => client.disconnect());
  return 'it takes events';
}

async function checkIssuer(issuer: upstream.Issuer): Promise<void> {
  await upstream.discover(issuer).catch((error: unknown) => {
    throw new Error(upstream.causeOf(error));
  });
}

function checksOf(settings: Settings): Check[] {
  const { publicUrl, databaseUrl, redisUrl, issuer, mail, relay } = settings;
  const { gatewayUrl } = settings.cobrowse;
  const checks: Check[] = [
    ['Database', () => checkDatabase(settings)],
    [publicUrl, () => checkAddress(publicUrl)],
  ];
  function add(name: string, run: () => Promise<unknown>, shown: string): void {
    checks.push([name, () => run().then(() => shown)]);
  }
  if (databaseUrl) {
    checks.push(['Backup', () => checkBackup(databaseUrl)]);
  }
  if (redisUrl) {
    checks.push(['Redis', () => checkRedis(redisUrl)]);
  }
  if (issuer) {
    add('Sign-in service', () => checkIssuer(issuer), 'it describes itself');
  }
  if (mail) {
    const verify = (): Promise<true> => mailTransport(mail.smtpUrl).verify();
    add('Mail', verify, 'it lets us in; nothing was sent');
  }
  for (const url of relay?.urls ?? []) {
    const credentials = credentialsFor(relay!.secret, 'check', Date.now());
    add(url, () => allocate(url, credentials), 'it takes our credentials');
  }
  if (gatewayUrl?.startsWith('https:')) {
    const site = gatewayUrl.replace('://', '://check.');
    add('Gateway', () => firstAnswer(site), 'its name and certificate hold');
  }
  return checks;
}

async function webhookChecks(settings: Settings): Promise<Check[]> {
  // What keeps the database from being read is its own check's to report.
  const webhooks = await listEventWebhooks(settings).catch(() => []);
  return webhooks.map(webhook => [
    `Event webhook of ${webhook.slug}`,
    () => checkEventWebhook(settings, webhook),
  ]);
}

async function check(options: DataOption): Promise<void> {
  const settings = configFor(options);
  const checks = [...checksOf(settings), ...(await webhookChecks(settings))];
  const lines = checks.map(([name, run]) =>
    run().then(
      shown => `ok      ${name}: ${shown}`,
      (error: Error) => {
        process.exitCode = 1;
        return `FAILED  ${name}: ${causeOf(error)}`;
      },
    ),
  );
  for (const line of lines) {
    console.log(await line);
  }
}

export function checkCommand(program: Command): void {
  program
    .command('check')
    .description('try each service that the settings name')
    .addOption(dataOption())
    .action(check);
}
