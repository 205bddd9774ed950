import type { Db } from '../base/db/open';
import { isOpen } from './conditions';

const KEPT_MS = 60 * 60_000;

/** A closed offer is kept only to tell a late answer what became of it. */
export async function eraseOldOffers(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('offers')
    .where('createdAt', '<=', now - KEPT_MS)
    .where(({ not }) => not(isOpen))
    .execute();
}
