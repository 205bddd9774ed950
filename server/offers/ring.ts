import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { WithdrawalReason } from '../../protocol/offers';
import { selectList } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { write } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { leaveRanks } from '../routing/ranking';
import type { AgentRow, OfferRow } from '../schema/tables/desk';
import { isOpen, isReady } from './conditions';
import { type OfferCard, ringingPeers } from './views';

export type NewOffer = Pick<OfferRow, 'agentId' | 'kind' | 'sessionId'> &
  Partial<Pick<OfferRow, 'requestId' | 'transferId' | 'invitationId'>> & {
    card: OfferCard;
    expiresAt: number;
  };

export function openOfferWhere(
  db: Db,
  column: 'agentId' | 'requestId' | 'transferId' | 'invitationId',
  value: string,
): Promise<OfferRow | undefined> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where(column, '=', value)
    .where(isOpen)
    .executeTakeFirst();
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

const insertOffers = write((db, offers: OfferRow[]) =>
  db
    .insertInto('offers')
    .columns(COLUMNS)
    .expression(selectList(db, 'offers', COLUMNS, offers)),
);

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
  await leaveRanks(
    change.tx,
    rows.map(({ agentId }) => agentId),
  );
  for (const offer of rows) {
    change.opened.push(offer);
    change.beforeEvents(hub => {
      for (const { userId, peerId } of ringingPeers(offer)) {
        hub.admit(userId, [audience.peer(offer.sessionId, peerId)]);
      }
    });
  }
}

/** Stops the ringing. A routed request goes back to waiting, until the caller says otherwise. */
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
  if (offer.requestId) {
    await updateRow(tx, 'requests', offer.requestId, { state: 'waiting' });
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
  change.reroute(offer.agentId);
}

export async function closeOfferWhere(
  change: Change,
  column: 'requestId' | 'transferId' | 'invitationId',
  value: string,
  reason: WithdrawalReason,
): Promise<void> {
  const offer = await openOfferWhere(change.tx, column, value);
  if (offer) {
    await closeOffer(change, offer, reason);
  }
}
