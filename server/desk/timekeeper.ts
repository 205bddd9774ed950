import type { Context } from '../context';
import { eraseOldOffers } from '../offers/sweep';
import { QueueBoard } from '../routing/board';
import { type Due, findDue, meetDeadline } from './deadlines';
import { beat, joinNodes, leaveNodes } from './nodes';

const TICK_MS = 200;
const BEAT_MS = 1000;
const SWEEP_MS = 60_000;

async function meetDueDeadlines({
  db,
  desk,
  clock,
  log,
}: Context): Promise<void> {
  const byOrg = new Map<string, Due[]>();
  for (const due of await findDue(db, clock.now())) {
    byOrg.set(due.orgId, [...(byOrg.get(due.orgId) ?? []), due]);
  }
  for (const [orgId, batch] of byOrg) {
    await desk
      .run(orgId, async change => {
        for (const due of batch) {
          await meetDeadline(change, due);
        }
      })
      .catch((error: unknown) =>
        log.error({ err: error, orgId }, 'deadlines failed'),
      );
  }
}

/** Everything that happens because time passes. Resolves to the function that stops it. */
export async function keepTime(context: Context): Promise<() => Promise<void>> {
  const { clock, db, desk, log } = context;
  const board = new QueueBoard(context);
  let joined = false;
  let beatAt = 0;

  async function stayJoined(): Promise<void> {
    if (joined && clock.now() - beatAt < BEAT_MS) {
      return;
    }
    if (!joined || !(await beat(context))) {
      await joinNodes(context);
    }
    joined = true;
    beatAt = clock.now();
  }

  desk.on('outOfStep', () => {
    joined = false;
  });

  await stayJoined();
  const stopTicking = clock.repeat(TICK_MS, async () => {
    try {
      await stayJoined();
      await meetDueDeadlines(context);
      await board.publish();
    } catch (error) {
      if (joined) {
        log.error({ err: error }, 'the database is not answering');
      }
      joined = false;
    }
  });
  const stopSweeping = clock.repeat(SWEEP_MS, () =>
    eraseOldOffers(db, clock.now()).catch((error: unknown) =>
      log.error({ err: error }, 'old offers were not erased'),
    ),
  );

  return async () => {
    desk.closing = true;
    await Promise.all([stopTicking(), stopSweeping()]);
    await desk.idle();
    await leaveNodes(context).catch((error: unknown) =>
      log.warn({ err: error }, 'sockets were not released'),
    );
  };
}
