import { Refusal } from '../../../protocol/errors';
import { Batches } from '../batches';
import type { Db } from '../db/open';
import type { Services } from '../services';
import type { Accounts } from './accounts';
import { matchesHash } from './passwords';

const WINDOW_MS = 15 * 60 * 1000;

/** Wrong passwords allowed in one window. */
export const attemptLimits = { pair: 10, account: 50, address: 200 } as const;

type Pair = { account: string; address: string };

const checks = new Batches<() => Promise<void>>(1, async (_address, [check]) =>
  check?.(),
);

/** Hashing uses the few threads that also read pages from disk, so an address gets one at a time. */
function inTurn(
  address: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  return new Promise((resolve, reject) =>
    checks.add(address, () => check().then(resolve, reject)),
  );
}

async function attemptsBy(db: Db, key: Partial<Pair>): Promise<number> {
  const rows = await db
    .selectFrom('passwordAttempts')
    .select('count')
    .where(eb => eb.and(key))
    .execute();
  return rows.reduce((sum, { count }) => sum + count, 0);
}

/** The wider limits spare the address that the account last used, so nobody else can lock it out. */
async function countAttempt(
  { db, clock }: Services,
  pair: Pair,
  isFamiliar: boolean,
): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('passwordAttempts')
    .where('expiresAt', '<=', now)
    .execute();
  const { account, address } = pair;
  if (
    !isFamiliar &&
    ((await attemptsBy(db, { account })) >= attemptLimits.account ||
      (await attemptsBy(db, { address })) >= attemptLimits.address)
  ) {
    throw new Refusal('too_many_attempts');
  }
  // Counted before the slow check, so that guesses sent together cannot pass the limit.
  const counted = await db
    .insertInto('passwordAttempts')
    .values({ ...pair, count: 1, expiresAt: now + WINDOW_MS })
    .onConflict(row =>
      row
        .columns(['account', 'address'])
        .doUpdateSet(eb => ({ count: eb('passwordAttempts.count', '+', 1) }))
        .where('passwordAttempts.count', '<', attemptLimits.pair),
    )
    .returning('count')
    .executeTakeFirst();
  if (!counted) {
    throw new Refusal('too_many_attempts');
  }
}

/** The account whose email and password these are, or null. Refuses after too many wrong ones. */
export async function attemptPassword(
  services: Services,
  accounts: Accounts,
  attempt: { email: string; password: string; address: string },
): Promise<string | null> {
  const { db, salt } = services;
  const accountId = await accounts.withEmail(attempt.email);
  const known = await db
    .selectFrom('passwords')
    .select(['agentId', 'hash', 'familiarAddress'])
    .where('agentId', '=', accountId ?? '')
    .executeTakeFirst();
  const pair = {
    account: known?.agentId ?? salt.hash(attempt.email),
    address: salt.hash(attempt.address),
  };
  await countAttempt(services, pair, known?.familiarAddress === pair.address);
  const matches = await inTurn(pair.address, () =>
    matchesHash(attempt.password, known?.hash),
  );
  if (!matches || !known) {
    return null;
  }
  await db
    .deleteFrom('passwordAttempts')
    .where(eb => eb.and(pair))
    .execute();
  // Finds nothing if the password was reset during the slow check.
  const current = await db
    .updateTable('passwords')
    .set({ familiarAddress: pair.address })
    .where('agentId', '=', known.agentId)
    .where('hash', '=', known.hash)
    .returning('agentId')
    .executeTakeFirst();
  return current?.agentId ?? null;
}
