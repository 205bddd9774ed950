import type { Place } from '../../protocol/cobrowsePlace';
import { Refusal } from '../../protocol/errors';
import type { DeskSocket } from '../base/sockets/hub';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { getOwnSeat, listSeated } from '../seats/queries';
import { putInSpotlight, takeFromSpotlight } from '../spotlight/spotlight';
import type { Mirror } from './mirror';
import { nextTurn, successor, withNewSecret } from './rules';
import {
  admitSite,
  type Cobrowse,
  deleteCobrowse,
  findCobrowse,
  listLeaderless,
  relabelSites,
  saveCobrowse,
  sharedView,
} from './store';

/** What a command comes to. Null stops co-browsing, and without `place` everyone stays put. */
export type Outcome = { next: Cobrowse | null; place?: Place };

export type Situation<Current> = {
  change: Change;
  seat: SeatRow;
  current: Current;
};
type Rule<Current> = (
  situation: Situation<Current>,
) => Outcome | Promise<Outcome>;

/** Runs co-browse commands under the organisation's lock, so that racing ones have an order. */
export class Control {
  private readonly context: Context;
  private readonly mirror: Mirror;

  constructor(context: Context, mirror: Mirror) {
    this.context = context;
    this.mirror = mirror;
  }

  run(socket: DeskSocket, rule: Rule<Cobrowse | undefined>): Promise<void> {
    const { id, orgId } = socket.data.principal;
    return this.context.desk.run(orgId, async change => {
      const seat = await getOwnSeat(change.tx, id);
      const current = await findCobrowse(change.tx, seat.sessionId);
      const outcome = await rule({ change, seat, current });
      if (outcome.next !== current) {
        await this.commit(change, seat.sessionId, outcome);
        if (
          seat.kind === 'agent' &&
          outcome.next &&
          outcome.next.turn !== current?.turn
        ) {
          await putInSpotlight(change, seat.sessionId, 'page');
        }
      }
    });
  }

  runStarted(socket: DeskSocket, rule: Rule<Cobrowse>): Promise<void> {
    return this.run(socket, ({ current, ...rest }) => {
      if (!current) {
        throw new Refusal('cobrowse_not_started');
      }
      return rule({ current, ...rest });
    });
  }

  /** Brings the mirror up to the database, which it lags after a restart. */
  async refresh(orgId: string, sessionId: string): Promise<void> {
    const { db, config } = this.context;
    const known = this.mirror.shared(sessionId);
    const cobrowse = await findCobrowse(db, sessionId);
    if (cobrowse) {
      const org = await db
        .selectFrom('organisations')
        .selectAll()
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
      const shared = sharedView(config, org, cobrowse);
      this.mirror.publish(sessionId, {
        kind: 'commit',
        rev: shared.rev,
        shared,
      });
    } else if (known) {
      const rev = known.rev + 1;
      this.mirror.publish(sessionId, { kind: 'commit', rev, shared: null });
    }
  }

  /** Hands on the lead of those who have left, and erases what ended sessions leave behind. */
  async replaceLeaders(onlyIn?: string): Promise<void> {
    const { db, desk } = this.context;
    for (const { orgId, sessionId } of await listLeaderless(db, onlyIn)) {
      await desk.run(orgId, async change => {
        const current = await findCobrowse(change.tx, sessionId);
        const seated = await listSeated(change.tx, sessionId);
        if (current && !seated.some(({ id }) => id === current.leaderId)) {
          const leaderId = successor(seated)?.id;
          await this.commit(change, sessionId, {
            next: leaderId ? nextTurn(change, { ...current, leaderId }) : null,
          });
        }
      });
    }
  }

  /** Moves every opened site to a new host, so that someone who has left can read none of them. */
  async changeHosts(orgId: string, sessionId: string): Promise<void> {
    await this.context.desk.run(orgId, async change => {
      const current = await findCobrowse(change.tx, sessionId);
      if (current) {
        const next = withNewSecret(change, current);
        await relabelSites(change.tx, next);
        await this.commit(change, sessionId, { next });
      }
    });
  }

  private async commit(
    change: Change,
    sessionId: string,
    { next, place }: Outcome,
  ): Promise<void> {
    const { tx, org, config } = change;
    const rev = org.revision;
    const saved = next && { ...next, rev };
    if (saved) {
      await saveCobrowse(tx, saved);
      await admitSite(tx, saved);
    } else {
      await deleteCobrowse(tx, sessionId);
      await takeFromSpotlight(change, sessionId, 'page');
    }
    const shared = saved && sharedView(config, org, saved);
    change.afterCommit(() =>
      this.mirror.publish(sessionId, { kind: 'commit', rev, shared, place }),
    );
  }
}
