import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { WithdrawalReason } from '../../protocol/offers';
import { isOpen, isReady } from '../agents/readiness';
import { selectList } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { maybeRow, type Param, write } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { AgentRow } from '../schema/tables/desk';
import type { OfferRow } from '../schema/tables/queue';
import { readSessionBrief } from '../visits/brief';
import { type OfferCard, ringingPeers } from './views';

export type NewOffer = Pick<OfferRow, 'agentId' | 'kind' | 'sessionId'> &
  Partial<Pick<OfferRow, 'requestId' | 'transferId' | 'invitationId'>> & {
    skillId?: string;
    card: OfferCard;
    expiresAt: number;
  };

type Key = 'agentId' | 'requestId' | 'transferId' | 'invitationId';
type Finder = (db: Db, id: string) => Promise<OfferRow | undefined>;

const findOpenBy = (key: Key): Finder =>
  maybeRow((db, id: Param<string>) =>
    db.selectFrom('offers').selectAll().where(key, '=', id).where(isOpen),
  );

const finders: Record<Key, Finder> = {
  agentId: findOpenBy('agentId'),
  requestId: findOpenBy('requestId'),
  transferId: findOpenBy('transferId'),
  invitationId: findOpenBy('invitationId'),
};

export function openOfferWhere(
  db: Db,
  key: Key,
  id: string,
): Promise<OfferRow | undefined> {
  return finders[key](db, id);
}

/** The colleague that an agent chose to ring. */
export async function getReadyColleague(
  change: Change,
  ownId: string,
  colleagueId: string,
): Promise<AgentRow> {
  if (colleagueId === ownId) {
    throw new Refusal('target_is_self');
  }
  const colleague = await change.tx
    .selectFrom('agents')
    .selectAll()
    .select(sql<number>`case when ${isReady} then 1 else 0 end`.as('ready'))
    .where('id', '=', colleagueId)
    .where('orgId', '=', change.org.id)
    .executeTakeFirst();
  if (!colleague?.ready) {
    throw new Refusal(colleague ? 'agent_unavailable' : 'not_found');
  }
  return colleague;
}

const COLUMNS = [
  'id',
  'orgId',
  'agentId',
  'kind',
  'sessionId',
  'requestId',
  'transferId',
  'invitationId',
  'card',
  'state',
  'createdAt',
  'expiresAt',
  'acknowledgeBy',
] as const;

const insertOffers = write((db, offers: Param<OfferRow[]>) =>
  db
    .insertInto('offers')
    .columns(COLUMNS)
    .expression(selectList(db, 'offers', COLUMNS, offers)),
);

/** Those in a call connect to whoever is rung for it, so they hear of each ring's start and end. */
function tellOfRing(change: Change, { kind, sessionId }: OfferRow): void {
  if (kind !== 'call') {
    change.sessions.add(sessionId);
  }
}

export async function openOffers(
  change: Change,
  offers: NewOffer[],
): Promise<void> {
  const rows = offers.map(
    (offer): OfferRow => ({
      id: randomUUID(),
      orgId: change.org.id,
      agentId: offer.agentId,
      kind: offer.kind,
      sessionId: offer.sessionId,
      requestId: offer.requestId ?? null,
      transferId: offer.transferId ?? null,
      invitationId: offer.invitationId ?? null,
      card: JSON.stringify(offer.card),
      state: 'open',
      createdAt: change.now,
      expiresAt: offer.expiresAt,
      acknowledgeBy: change.now + periods.offerAcknowledgement,
    }),
  );
  await insertOffers(change.tx, rows);
  for (const { agentId, requestId, sessionId, skillId, kind } of offers) {
    change.record({
      kind: 'offered',
      reason: kind,
      agentId,
      requestId,
      sessionId,
      skillId,
    });
  }
  for (const offer of rows) {
    change.opened.push(offer);
    tellOfRing(change, offer);
    change.beforeEvents(hub => {
      for (const { userId, peerId } of ringingPeers(offer)) {
        hub.admit(userId, [audience.peer(offer.sessionId, peerId)]);
      }
    });
  }
}

/** Rings an agent whom a colleague chose. */
export async function ringColleague(
  change: Change,
  offer: NewOffer,
): Promise<void> {
  const verified = await readSessionBrief(change.tx, offer.sessionId);
  await openOffers(change, [{ ...offer, card: { ...offer.card, verified } }]);
  change.reroute(offer.agentId);
}

const resumeWaiting = write((db, requestId: Param<string>) =>
  db
    .updateTable('stays')
    .set({ state: 'waiting' })
    .where('requestId', '=', requestId)
    .where('state', '=', sql.lit('offered')),
);

/** Stops the ringing. A routed call that was not accepted goes back to waiting. */
export async function closeOffer(
  change: Change,
  offer: OfferRow,
  reason: WithdrawalReason,
): Promise<void> {
  const { tx } = change;
  // The card has served, and holds a name and a note.
  await updateRow(tx, 'offers', offer.id, {
    state: reason,
    expiresAt: null,
    acknowledgeBy: null,
    card: '{}',
  });
  if (!offer.requestId) {
    change.unsettled.add(offer.sessionId);
  } else if (reason !== 'accepted') {
    await resumeWaiting(tx, offer.requestId);
    change.visits.add(offer.requestId);
  }
  if (reason !== 'accepted') {
    for (const { userId, peerId } of ringingPeers(offer)) {
      change.beforeEvents(hub =>
        hub.expel(userId, [audience.peer(offer.sessionId, peerId)]),
      );
    }
  }
  change.closed.push({ offer, reason });
  tellOfRing(change, offer);
  change.reroute(offer.agentId);
}

export async function closeOfferWhere(
  change: Change,
  key: Key,
  id: string,
  reason: WithdrawalReason,
): Promise<void> {
  const offer = await openOfferWhere(change.tx, key, id);
  if (offer) {
    await closeOffer(change, offer, reason);
  }
}

/** How a chosen colleague's offer came to nothing in this command, if it did. A queue tries someone else. */
export function refusalOf(
  { closed }: Change,
  key: 'transferId' | 'invitationId',
  id: string,
): 'declined' | 'expired' | null {
  const ended = closed.find(
    ({ offer }) => offer[key] === id && !offer.requestId,
  );
  if (!ended) {
    return null;
  }
  return ended.reason === 'declined' ? 'declined' : 'expired';
}
