import { statfs } from 'node:fs/promises';
import type { BaseConfig } from '../config';
import { sqliteFile } from './open';

/** SQLite's code, PostgreSQL's, and the system's. */
const FULL = ['SQLITE_FULL', '53100', 'ENOSPC'];

export function isDiskFull(error: unknown): boolean {
  return FULL.includes(Object(error).code);
}

/** False if the database's disk is known to lack this room. PostgreSQL does not say how much it has. */
export async function diskMayHold(
  config: BaseConfig,
  bytes: number,
): Promise<boolean> {
  const file = sqliteFile(config);
  if (!file) {
    return true;
  }
  const { bavail, bsize } = await statfs(file);
  return bavail * bsize >= bytes;
}
