import { isOpen } from '../agents/readiness';
import type { Services } from '../base/services';

const KEPT_MS = 60 * 60_000;
const SWEEP_MS = 60_000;

/** A closed offer is kept only to tell a late answer what became of it. Returns what stops the sweep. */
export function sweepOffers({ db, clock, log }: Services): () => Promise<void> {
  return clock.repeat(SWEEP_MS, async () => {
    try {
      await db
        .deleteFrom('offers')
        .where('createdAt', '<=', clock.now() - KEPT_MS)
        .where(({ not }) => not(isOpen))
        .execute();
    } catch (error) {
      log.error({ err: error }, 'old offers were not erased');
    }
  });
}
