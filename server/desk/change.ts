import type { Events, Stamp } from '../../protocol/events';
import type { WithdrawalReason } from '../../protocol/offers';
import type { Db } from '../base/db/open';
import type { Hub } from '../base/sockets/hub';
import type { Config } from '../config';
import type { OfferRow, OrgRow, ParticipantRow } from '../schema/tables/desk';

export type Effect = (hub: Hub) => void;

/**
 * One command's transaction, under its organisation's lock. Rules write through `tx` and note
 * here whom they affected; the desk tells those people after the commit.
 */
export class Change {
  readonly tx: Db;
  readonly org: OrgRow;
  readonly now: number;
  readonly config: Config;

  readonly agents = new Set<string>();
  readonly visits = new Set<string>();
  readonly sessions = new Set<string>();
  readonly opened: OfferRow[] = [];
  readonly closed: { offer: OfferRow; reason: WithdrawalReason }[] = [];
  readonly departed: ParticipantRow[] = [];
  readonly preparations: Effect[] = [];
  readonly events: Effect[] = [];
  needsRouting = false;

  private readonly reranked = new Set<string>();

  constructor(tx: Db, org: OrgRow, now: number, config: Config) {
    this.tx = tx;
    this.org = org;
    this.now = now;
    this.config = config;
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
}
