import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import type { Db } from '../db/open';

type Cost = { N: number; r: number; p: number };

// One of OWASP's equivalent settings: 32 MiB, so that a morning's sign-ins fit a small host.
const COST: Cost = { N: 2 ** 15, r: 8, p: 3 };
// No 0, 1, i, l or o, which are misread when a password is passed on.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

function derive(password: string, salt: string, cost: Cost): Promise<Buffer> {
  const typed = password.normalize('NFKC').trim();
  return new Promise((resolve, reject) => {
    scrypt(typed, salt, 32, { ...cost, maxmem: 2 ** 28 }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(
  password: string,
  cost: Cost = COST,
): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, cost);
  return JSON.stringify({ ...cost, salt, key: key.toString('base64url') });
}

/** Takes as long without a hash, so that the time of a reply does not show who has an account. */
export async function matchesHash(
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  if (!hash) {
    await hashPassword(password);
    return false;
  }
  const { salt, key, ...cost } = JSON.parse(hash) as Cost & {
    salt: string;
    key: string;
  };
  return timingSafeEqual(
    await derive(password, salt, cost),
    Buffer.from(key, 'base64url'),
  );
}

/** 79 random bits, as `xxxx-xxxx-xxxx-xxxx`. Hashing is slow, so call this outside a transaction. */
export async function randomPassword(): Promise<{
  password: string;
  hash: string;
}> {
  const group = (): string =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
      '',
    );
  const password = Array.from({ length: 4 }, group).join('-');
  return { password, hash: await hashPassword(password) };
}

/** Also forgives the wrong attempts at the old password. */
export async function storePassword(
  db: Db,
  accountId: string,
  hash: string,
): Promise<void> {
  await db
    .insertInto('passwords')
    .values({ agentId: accountId, hash })
    .onConflict(row => row.column('agentId').doUpdateSet({ hash }))
    .execute();
  await db
    .deleteFrom('passwordAttempts')
    .where('account', '=', accountId)
    .execute();
}
