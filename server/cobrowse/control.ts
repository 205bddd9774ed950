import type { Place } from '../../protocol/cobrowse/place';
import { Refusal } from '../../protocol/errors';
import type { DeskSocket } from '../base/sockets/hub';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import type { OrgRow } from '../schema/tables/desk';
import { getOwnSeat, listSeated } from '../seats/queries';
import { assertReachesMainRoom } from '../seats/tell';
import { putInSpotlight, takeFromSpotlight } from '../spotlight/spotlight';
import { notePage } from './browsed';
import { withPeoplePresent } from './hosting';
import type { LivePages } from './live';
import {
  admitSite,
  type Cobrowse,
  deleteCobrowse,
  findCobrowse,
  listDeserted,
  relabelSites,
  saveCobrowse,
} from './store';
import { committedView } from './views';

/** What a command comes to. */
export type Outcome = {
  /** Null stops co-browsing. */
  next: Cobrowse | null;
  /** Without it everyone stays put, or goes back to where that address was left. */
  place?: Place;
  /** Brings the page in front of those who are looking at something else. */
  forEveryone?: boolean;
};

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
  private readonly live: LivePages;

  constructor(context: Context, live: LivePages) {
    this.context = context;
    this.live = live;
  }

  run(socket: DeskSocket, rule: Rule<Cobrowse | undefined>): Promise<void> {
    const { id, orgId } = socket.data.principal;
    return this.context.desk.run(orgId, async change => {
      const seat = await getOwnSeat(change.tx, id);
      assertReachesMainRoom(seat);
      const current = await findCobrowse(change.tx, seat.sessionId);
      const outcome = await rule({ change, seat, current });
      await this.commit(change, seat.sessionId, current, outcome);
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

  /** Brings memory up to the database, which it lags after a restart. */
  async refresh(org: OrgRow, sessionId: string): Promise<void> {
    const { db, config } = this.context;
    const known = this.live.committed(sessionId);
    const cobrowse = await findCobrowse(db, sessionId);
    if (cobrowse) {
      const committed = committedView(config, org, cobrowse);
      const { rev } = cobrowse;
      this.live.publish(sessionId, { kind: 'commit', rev, committed });
    } else if (known) {
      const rev = known.shared.rev + 1;
      this.live.publish(sessionId, { kind: 'commit', rev, committed: null });
    }
  }

  /** Finds the page a host and a leader among those who are there, or stops it. */
  fillRoles(orgId: string, sessionId: string): Promise<void> {
    return this.context.desk.run(orgId, async change => {
      const current = await findCobrowse(change.tx, sessionId);
      if (current) {
        const seated = await listSeated(change.tx, sessionId);
        const next = withPeoplePresent(change, current, seated);
        await this.commit(change, sessionId, current, { next });
      }
    });
  }

  /** Replaces those who have left, and erases what ended sessions leave behind. */
  async replaceDeparted(onlyIn?: string): Promise<void> {
    const deserted = await listDeserted(this.context.db, onlyIn);
    for (const { orgId, sessionId } of deserted) {
      await this.fillRoles(orgId, sessionId);
    }
  }

  private async commit(
    change: Change,
    sessionId: string,
    current: Cobrowse | undefined,
    { next, place, forEveryone }: Outcome,
  ): Promise<void> {
    if (next === current) {
      return;
    }
    const { tx, org, config } = change;
    const rev = org.revision;
    const saved = next && { ...next, rev };
    const committed = saved && committedView(config, org, saved);
    if (saved) {
      await saveCobrowse(tx, saved);
      if (saved.secret !== current?.secret) {
        await relabelSites(tx, saved);
      }
      await admitSite(tx, saved);
      await notePage(tx, saved);
    } else {
      await deleteCobrowse(tx, sessionId);
      await takeFromSpotlight(change, sessionId, 'page');
    }
    change.afterCommit(() =>
      this.live.publish(sessionId, { kind: 'commit', rev, committed, place }),
    );
    if (forEveryone) {
      await putInSpotlight(change, sessionId, 'page');
    }
  }
}
