import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type * as z from 'zod/mini';
import { isErrorCode } from '../../protocol/errors';
import { type Db, openDatabase, SQLITE_FILE } from '../base/db/open';
import { errorText } from '../base/i18n';
import type { Config } from '../config';
import { migrations } from '../schema/migrations';
import { readConfig } from './settings';

export const DEFAULT_PORT = 3000;

export type DataOption = { data: string };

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

/** Opens the database beside any running server. A mistyped `--data` makes no new one unless asked to. */
export async function withDatabase(
  { data, create = false }: DataOption & { create?: boolean },
  work: (db: Db, config: Omit<Config, 'distDir'>) => Promise<void>,
): Promise<void> {
  const config = readConfig(process.env, { data, port: DEFAULT_PORT });
  if (!create && !config.databaseUrl && !existsSync(join(data, SQLITE_FILE))) {
    throw new Error(
      `There is no database in ${config.dataDir}. Check --data, or begin with "video-desk org add".`,
    );
  }
  const db = await openDatabase(config, migrations);
  try {
    await work(db, config);
  } finally {
    await db.destroy();
  }
}
