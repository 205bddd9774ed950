import { open } from 'node:fs/promises';
import { assertKnown } from '../../base/db/migrate';
import { migrations } from '../../schema/migrations';

const SIGNATURES = { SQLite: 'SQLite format 3', PostgreSQL: 'PGDMP' };

export async function assertBackupOf(
  kind: keyof typeof SIGNATURES,
  file: string,
): Promise<void> {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(16))
    .finally(() => handle.close());
  if (!buffer.toString('latin1').startsWith(SIGNATURES[kind])) {
    throw new Error(
      `${file} is not a backup of ${kind}, which is what these settings use.`,
    );
  }
}

export function assertOurs(file: string, applied: string[]): void {
  if (applied.length === 0) {
    throw new Error(`${file} is not a backup of Video Desk.`);
  }
  assertKnown(applied, migrations);
}
