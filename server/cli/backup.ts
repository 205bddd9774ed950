import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import type { Command } from 'commander';
import { sql } from 'kysely';
import {
  assertDatabaseExists,
  configFor,
  type DataOption,
  dataOption,
  withConnection,
} from './options';
import { runToolOn } from './postgresTools';

function backUp(file: string, options: DataOption): Promise<void> {
  const settings = configFor(options);
  const { databaseUrl } = settings;
  assertDatabaseExists(settings);
  // Not migrated first, so that the release which wrote the data can still open its copy.
  return withConnection(settings, async db => {
    if (existsSync(file)) {
      throw new Error(
        `${file} already exists. A backup never replaces a file.`,
      );
    }
    // A file of the final name is always whole.
    const partial = `${file}.${process.pid}.partial`;
    const handle = await open(partial, 'wx', 0o600);
    try {
      await (databaseUrl
        ? runToolOn(databaseUrl, 'pg_dump', [
            '--format=custom',
            `--file=${partial}`,
          ])
        : sql`vacuum into ${partial}`.execute(db));
      await handle.sync();
      await rename(partial, file);
    } finally {
      await handle.close();
      await rm(partial, { force: true });
    }
    console.log(`Wrote ${file}.`);
  });
}

export function backupCommand(program: Command): void {
  program
    .command('backup')
    .description('write a consistent copy of all data')
    .argument('<file>')
    .addOption(dataOption())
    .action(backUp);
}
