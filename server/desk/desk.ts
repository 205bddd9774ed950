import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../context';
import type { OfferRow, ParticipantRow } from '../db/tables/desk';
import { acknowledgeOffers } from '../offers/acknowledge';
import { routeWaitingCalls } from '../routing/pass';
import { announcements } from './announce';
import { Change } from './change';

type DeskEvents = {
  /** Someone's seat ended, in a command that has committed on this node. */
  departure: [ParticipantRow];
  queueChanged: [orgId: string];
};

/** Runs every command that changes calls or status, one at a time for each organisation. */
export class Desk extends EventEmitter<DeskEvents> {
  readonly nodeId = randomUUID();
  closing = false;

  private readonly parts: Omit<Context, 'desk'>;
  private readonly lastInLine = new Map<string, Promise<unknown>>();
  private readonly acknowledged = new Map<string, OfferRow[]>();

  constructor(parts: Omit<Context, 'desk'>) {
    super();
    this.parts = parts;
  }

  /** One transaction: the command, then routing if it is called for. Events follow the commit. */
  run<Result>(
    orgId: string,
    command: (change: Change) => Promise<Result>,
  ): Promise<Result> {
    const previous = this.lastInLine.get(orgId) ?? Promise.resolve();
    const result = previous.then(() => this.commit(orgId, command));
    // SQLite's queries never yield, so a long line would otherwise starve sockets and timers.
    const yielded = (): Promise<void> => nextTurn();
    this.lastInLine.set(orgId, result.then(yielded, yielded));
    return result;
  }

  /** Resolves once every command asked for so far has finished. */
  async idle(): Promise<void> {
    await Promise.all(this.lastInLine.values());
  }

  private async commit<Result>(
    orgId: string,
    command: (change: Change) => Promise<Result>,
  ): Promise<Result> {
    const { db, clock, config, hub } = this.parts;
    const done = await db.transaction().execute(async tx => {
      const org = await tx
        .updateTable('organisations')
        .set(eb => ({ revision: eb('revision', '+', 1) }))
        .where('id', '=', orgId)
        .returningAll()
        .executeTakeFirstOrThrow();
      const change = new Change(tx, org, clock.now(), config);
      const result = await command(change);
      if (change.needsRouting) {
        await routeWaitingCalls(change);
      }
      const effects = await announcements(change, offer =>
        this.acknowledge(offer),
      );
      return { change, result, effects };
    });
    done.effects.forEach(effect => effect(hub));
    done.change.departed.forEach(participant =>
      this.emit('departure', participant),
    );
    if (done.change.needsRouting) {
      this.emit('queueChanged', orgId);
    }
    return done.result;
  }

  /** Acknowledgements that arrive while one waits its turn share its commit. */
  private acknowledge(offer: OfferRow): void {
    const waiting = this.acknowledged.get(offer.orgId);
    if (waiting || this.closing) {
      waiting?.push(offer);
      return;
    }
    const batch = [offer];
    const closeBatch = (): void => {
      if (this.acknowledged.get(offer.orgId) === batch) {
        this.acknowledged.delete(offer.orgId);
      }
    };
    this.acknowledged.set(offer.orgId, batch);
    this.run(offer.orgId, change => {
      closeBatch();
      return acknowledgeOffers(change, batch);
    }).catch((error: unknown) => {
      closeBatch();
      this.parts.log.error({ err: error }, 'acknowledgements were not stored');
    });
  }
}
