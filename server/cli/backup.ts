import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Command } from 'commander';
import { sql } from 'kysely';
import { type DataOption, dataOption, withDatabase } from './options';

async function dumpPostgres(databaseUrl: string, file: string): Promise<void> {
  // Other users of the host can read a command line, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const password = url.password && {
    PGPASSWORD: decodeURIComponent(url.password),
  };
  url.password = '';
  await promisify(execFile)(
    'pg_dump',
    ['--format=custom', `--file=${file}`, url.href],
    {
      env: { ...process.env, ...password },
    },
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new Error('A backup of PostgreSQL needs pg_dump on the PATH.')
      : error;
  });
}

function backUp(file: string, options: DataOption): Promise<void> {
  return withDatabase(options, async (db, { databaseUrl }) => {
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
        ? dumpPostgres(databaseUrl, partial)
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
