import type { Db } from '../base/db/open';
import type { Parts } from './commit';
import type { Rules } from './rules';
import { shiftTimers } from './timers';

/** Clocks that differ by less than this agree. */
const TOLERANCE_MS = 1000;

/** Resolves to how many there are. */
export async function lockNodes(tx: Db): Promise<number> {
  const { numUpdatedRows } = await tx
    .updateTable('nodes')
    .set(eb => ({ beatAt: eb.ref('beatAt') }))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

export async function readLastBeat(db: Db): Promise<number | null> {
  const { lastBeat } = await db
    .selectFrom('nodes')
    .select(eb => eb.fn.max<number | null>('beatAt').as('lastBeat'))
    .executeTakeFirstOrThrow();
  return lastBeat;
}

async function shiftBeats(tx: Db, byMs: number): Promise<void> {
  await tx
    .updateTable('nodes')
    .set(eb => ({ beatAt: eb('beatAt', '+', byMs) }))
    .execute();
}

/** Keeps time in which no server listened, and changes to the system's clock, from counting against anyone. */
export class Downtime {
  private readonly parts: Parts;
  private readonly rules: Rules;
  private readonly nodeId: string;
  private stalled: number;
  private forgiving: Promise<void> | null = null;
  private hasWarned = false;

  constructor(parts: Parts, rules: Rules, nodeId: string) {
    this.parts = parts;
    this.rules = rules;
    this.nodeId = nodeId;
    this.stalled = parts.clock.stalled();
  }

  /** Moves every deadline later by the time since any node last beat, and beats. */
  async forgive(atMostMs = Infinity): Promise<void> {
    const { db, clock } = this.parts;
    await db.transaction().execute(async tx => {
      // Of two nodes that come back together, only one may see the downtime.
      await lockNodes(tx);
      const lastBeat = (await readLastBeat(tx)) ?? clock.now();
      this.keepUpWith(lastBeat);
      const beatAt = clock.now();
      const downtime = Math.min(beatAt - lastBeat, atMostMs);
      if (downtime > 0) {
        await shiftTimers(tx, this.rules.deadlines, downtime);
        await shiftBeats(tx, downtime);
      }
      await tx
        .insertInto('nodes')
        .values({ id: this.nodeId, beatAt })
        .onConflict(conflict => conflict.column('id').doUpdateSet({ beatAt }))
        .execute();
    });
  }

  /** After this process has stood still, nothing may act on a deadline until this resolves. */
  forgiveStall(): Promise<void> | null {
    const stalled = this.parts.clock.stalled();
    if (stalled > this.stalled) {
      this.forgiving ??= this.forgive(stalled - this.stalled)
        .then(() => {
          this.stalled = stalled;
        })
        .finally(() => {
          this.forgiving = null;
        });
    }
    return this.forgiving;
  }

  /** Stored times must not lie in the future, so the clock is never behind any node's last beat. */
  keepUpWith(lastBeat: number): void {
    const { clock } = this.parts;
    if (lastBeat - clock.now() > TOLERANCE_MS) {
      clock.step(lastBeat - clock.now());
    }
  }

  /**
   * Follows a system clock that has been set, and moves every running timer with it. One node of
   * several cannot do that for the others, so it keeps their time. Resolves to whether it moved.
   */
  async followSystemClock(): Promise<boolean> {
    const { db, clock, log } = this.parts;
    const drift = clock.drift();
    if (Math.abs(drift) <= TOLERANCE_MS) {
      return false;
    }
    const { deadlines, stopwatches } = this.rules;
    let hasStepped = false;
    try {
      await db.transaction().execute(async tx => {
        if ((await lockNodes(tx)) === 1) {
          await shiftTimers(tx, [...deadlines, ...stopwatches], drift);
          await shiftBeats(tx, drift);
          // While every lock is held, so that no command sees one time and not the other.
          clock.step(drift);
          hasStepped = true;
        }
      });
    } catch (error) {
      clock.step(hasStepped ? -drift : 0);
      throw error;
    }
    if (hasStepped || !this.hasWarned) {
      log.warn({ ms: drift, followed: hasStepped }, 'the system clock was set');
    }
    this.hasWarned = !hasStepped;
    return hasStepped;
  }
}
