import type { Events, Stamp } from '../../protocol/events';
import type { WithdrawalReason } from '../../protocol/offers';
import type { Departure } from '../../protocol/sessions';
import type { Db } from '../base/db/open';
import type { SecretSalt } from '../base/salt';
import type { Hub } from '../base/sockets/hub';
import type { Config } from '../config';
import type { SeatRow } from '../schema/tables/calls';
import type { OrgRow } from '../schema/tables/desk';
import type { CallEvent, NewCallEvent } from '../schema/tables/history';
import type { OfferRow } from '../schema/tables/queue';

export type Effect = (hub: Hub) => void;

/** A seat that was given up. */
export type Exit = { seat: SeatRow; reason: Departure };

/**
 * One command's transaction, under its organisation's lock. Rules write through `tx` and note
 * here what happened and to whom; the desk tells those people after the commit.
 */
export class Change {
  readonly tx: Db;
  readonly org: OrgRow;
  readonly now: number;
  readonly config: Config;
  readonly salt: SecretSalt;

  /** Whose state is to be sent again. */
  readonly agents = new Set<string>();
  readonly visits = new Set<string>();
  readonly sessions = new Set<string>();
  /** Sessions that have lost someone, or someone they waited for, and so may be over. */
  readonly unsettled = new Set<string>();
  readonly opened: OfferRow[] = [];
  readonly closed: { offer: OfferRow; reason: WithdrawalReason }[] = [];
  readonly exits: Exit[] = [];
  readonly history: CallEvent[] = [];
  readonly preparations: Effect[] = [];
  readonly events: Effect[] = [];
  needsRouting = false;
  /** The command found its work already done, so the audit list gets no entry. */
  isRepeat = false;

  private readonly reranked = new Set<string>();

  constructor(
    tx: Db,
    org: OrgRow,
    now: number,
    { config, salt }: Pick<Change, 'config' | 'salt'>,
  ) {
    this.tx = tx;
    this.org = org;
    this.now = now;
    this.config = config;
    this.salt = salt;
  }

  get stamp(): Stamp {
    return { rev: this.org.revision, at: this.now };
  }

  /** The agents whose place in the ranking may have changed. */
  get moved(): string[] {
    return [...this.agents, ...this.reranked];
  }

  /** Who could take what has changed. Name the agents concerned, unless they are in `agents`. */
  reroute(...agentIds: string[]): void {
    agentIds.forEach(id => this.reranked.add(id));
    this.needsRouting = true;
  }

  /** Adds a fact to the calls' history, in this transaction. */
  record(event: NewCallEvent): void {
    this.history.push({ orgId: this.org.id, at: this.now, ...event });
  }

  /** For room membership, which must be right before anything is sent. */
  beforeEvents(effect: Effect): void {
    this.preparations.push(effect);
  }

  afterCommit(effect: Effect): void {
    this.events.push(effect);
  }

  emit<Name extends keyof Events>(
    to: string | string[],
    name: Name,
    data: Events[Name],
  ): void {
    this.afterCommit(hub => hub.emit(to, name, data));
  }

  /** Takes over what an earlier command of the same commit left to route, store and tell. */
  absorb(earlier: Change): void {
    for (const set of ['agents', 'visits', 'sessions', 'reranked'] as const) {
      earlier[set].forEach(id => this[set].add(id));
    }
    this.opened.push(...earlier.opened);
    this.closed.push(...earlier.closed);
    this.exits.push(...earlier.exits);
    this.history.push(...earlier.history);
    this.needsRouting ||= earlier.needsRouting;
  }
}
