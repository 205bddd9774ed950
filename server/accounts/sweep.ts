import type { Context } from '../context';
import { clearRevokedWorkstation } from './signOut';

const SWEEP_MS = 500;
const PURGE_MS = 10 * 60 * 1000;

async function clearRevokedWorkstations({ db, desk }: Context): Promise<void> {
  const revoked = await db
    .selectFrom('workstations')
    .innerJoin('agents', 'agents.id', 'agentId')
    .select(['agentId', 'orgId'])
    .where('revoked', '=', 1)
    .execute();
  for (const { agentId, orgId } of revoked) {
    await desk.run(orgId, change => clearRevokedWorkstation(change, agentId));
  }
}

/** A socket does not outlive its sign-in for long, though a call in progress may finish. */
async function purgeExpired({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('credentials')
    .where('expiresAt', '<', clock.now())
    .execute();
  await db
    .updateTable('workstations')
    .set({ revoked: 1 })
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('credentials')
            .select('kind')
            .whereRef('credentials.signInId', '=', 'workstations.signInId')
            .where('kind', '=', 'Grant'),
        ),
      ),
    )
    .where('agentId', 'in', ({ selectFrom }) =>
      selectFrom('agents')
        .select('id')
        .where('status', 'not in', ['busy', 'wrapup']),
    )
    .execute();
}

/** Acts on sign-ins that ended outside a command: by expiry, a replayed token, or the command line. */
export function sweepSignIns(context: Context): () => Promise<void> {
  const { clock, log } = context;
  let purgedAt = clock.now();
  return clock.repeat(SWEEP_MS, async () => {
    try {
      if (clock.now() - purgedAt >= PURGE_MS) {
        purgedAt = clock.now();
        await purgeExpired(context);
      }
      await clearRevokedWorkstations(context);
    } catch (error) {
      // The timekeeper reports a database that does not answer.
      log.debug({ err: error }, 'sign-ins were not swept');
    }
  });
}
