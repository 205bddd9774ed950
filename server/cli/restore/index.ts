import { type Command, Option } from 'commander';
import { configFor, type DataOption, dataOption } from '../options';
import { type OldDatabase, restorePostgres } from './postgres';
import { restoreSqlite } from './sqlite';

type Options = DataOption & { oldDatabase: OldDatabase };

async function restore(file: string, options: Options): Promise<void> {
  const { databaseUrl } = configFor(options);
  const later = await (databaseUrl
    ? restorePostgres(file, databaseUrl, options.oldDatabase)
    : restoreSqlite(file, options.data));
  console.log(
    `Restored ${file}. Everyone must sign in again, and API keys must be made anew.`,
  );
  console.log(
    later.accounts.length > 0
      ? 'Later password changes, deactivations, demotions, revoked links, webhooks and retention periods were kept. Whoever was erased since is erased again when the server starts.'
      : 'Passwords, roles, deactivations, personal links, webhooks and retention periods are as in the backup. Repeat any later changes and erasures.',
  );
}

export function restoreCommand(program: Command): void {
  program
    .command('restore')
    .description('put a backup in place, while the server is stopped')
    .argument('<file>')
    .addOption(dataOption())
    .addOption(
      new Option(
        '--old-database <url>',
        'the PostgreSQL database that is replaced',
      ).env('OLD_DATABASE_URL'),
    )
    .option('--no-old-database', 'go on although that database is lost')
    .action(restore);
}
