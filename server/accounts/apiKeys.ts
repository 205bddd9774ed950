import { randomUUID } from 'node:crypto';
import type { Db } from '../base/db/open';
import { maybeRow, type Param } from '../base/db/prepared';
import { fingerprint, randomToken } from '../base/secrets';

/** Lets people and secret scanners tell a key from other text. */
const PREFIX = 'vdk_';

/** The token is stored only as its fingerprint, so this is the one time that it can be shown. */
export async function addApiKey(
  db: Db,
  key: { orgId: string; name: string },
  now: number,
): Promise<{ id: string; token: string }> {
  const id = randomUUID();
  const token = PREFIX + randomToken();
  await db
    .insertInto('apiKeys')
    .values({ ...key, id, tokenHash: fingerprint(token), createdAt: now })
    .execute();
  return { id, token };
}

export const findApiKey = maybeRow((db, tokenHash: Param<string>) =>
  db
    .selectFrom('apiKeys')
    .select(['id', 'orgId'])
    .where('tokenHash', '=', tokenHash)
    .where('revokedAt', 'is', null),
);

export async function revokeApiKey(
  db: Db,
  id: string,
  now: number,
): Promise<void> {
  await db
    .updateTable('apiKeys')
    .set(({ fn, val }) => ({ revokedAt: fn.coalesce('revokedAt', val(now)) }))
    .where('id', '=', id)
    .execute();
}
