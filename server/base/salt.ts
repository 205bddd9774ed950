import { createHmac } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Redis } from 'ioredis';
import type { BaseConfig } from './config';
import { randomToken } from './secrets';

function keptIn(file: string): string {
  if (!existsSync(file)) {
    writeFileSync(file, randomToken(), { mode: 0o600, flush: true });
  }
  return readFileSync(file, 'utf8');
}

/**
 * Hashes what is easily guessed, such as a network address. All of IPv4 can be tried in minutes, so
 * the salt stays out of the database and its backups. Losing it only restarts the counts by address,
 * and hides the open invitations' links from their agents.
 */
export class SecretSalt {
  private value: string;

  /** Only SQLite has a data folder. On PostgreSQL the salt lasts as long as the node, or as Redis. */
  constructor({ dataDir, databaseUrl }: BaseConfig) {
    this.value =
      dataDir && !databaseUrl ? keptIn(join(dataDir, 'salt')) : randomToken();
  }

  hash(text: string): string {
    return createHmac('sha256', this.value).update(text).digest('base64url');
  }

  /** A secret that follows from `id`, and so need not be stored. No `hash` of anything gives it. */
  secretOf(id: string): string {
    return createHmac('sha256', `secret ${this.value}`)
      .update(id)
      .digest('base64url')
      .slice(0, 32);
  }

  /** Every node takes the salt of the first one to offer it. */
  async shareThrough(redis: Redis, key: string): Promise<void> {
    await redis.setnx(key, this.value);
    this.value = (await redis.get(key)) ?? this.value;
  }
}
