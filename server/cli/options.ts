import { existsSync } from 'node:fs';
import { basename, relative } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type * as z from 'zod/mini';
import { isErrorCode } from '../../protocol/errors';
import { migrate } from '../base/db/migrate';
import {
  connectDatabase,
  type Db,
  type Place,
  sqliteFile,
} from '../base/db/open';
import { errorText } from '../base/i18n';
import type { Config } from '../config';
import { migrations } from '../schema/migrations';
import { readConfig } from './settings';

export const DEFAULT_PORT = 3000;

export type DataOption = { data: string };
export type Settings = Omit<Config, 'distDir' | 'translations'>;

/** How to run this program again. In a clone, and under npm, it is not on the terminal's PATH. */
export function ownCommand(): string {
  const path = process.argv[1] ?? '';
  return basename(path) === 'video-desk' && !process.env.npm_command
    ? 'video-desk'
    : `node ${relative('.', path).replace(/^.*\s.*$/, '"$&"')}`;
}

export function dataOption(): Option {
  return new Option('--data <dir>', 'where the database is kept')
    .env('DATA_DIR')
    .default('data');
}

export function wholeNumber(
  min: number,
  max: number,
): (text: string) => number {
  return text => {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    if (!(value >= min && value <= max)) {
      throw new InvalidArgumentError(
        `Give a whole number from ${min} to ${max}.`,
      );
    }
    return value;
  };
}

/** Reads an argument by the same rule as the forms and routes. */
export function parsedBy<Value>(
  schema: z.ZodMiniType<Value>,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (result.success) {
      return result.data;
    }
    const message = result.error.issues[0]?.message ?? '';
    throw new InvalidArgumentError(
      isErrorCode(message) ? errorText(message) : message,
    );
  };
}

export function configFor({ data }: DataOption): Settings {
  const port = Number(process.env.PORT) || DEFAULT_PORT;
  return readConfig(process.env, { data, port });
}

/** A mistyped `--data` must not make a new one. */
export function assertDatabaseExists(settings: Settings): void {
  const file = sqliteFile(settings);
  if (file && !existsSync(file)) {
    throw new Error(
      `There is no database in ${
        settings.dataDir
      }. Check --data, or begin with "${ownCommand()} org add".`,
    );
  }
}

/** Connects to a database as it is, with no migration. */
export async function withConnection<Result>(
  place: Place,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = connectDatabase(place);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Opens the database beside any running server. */
export function withDatabase(
  { data, create = false }: DataOption & { create?: boolean },
  work: (db: Db, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = configFor({ data });
  if (!create) {
    assertDatabaseExists(settings);
  }
  return withConnection(settings, async db => {
    await migrate(db, migrations);
    await work(db, settings);
  });
}
