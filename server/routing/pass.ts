import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isAmong } from '../base/db/lists';
import { allRows, write } from '../base/db/prepared';
import type { Change } from '../desk/change';
import { type NewOffer, openOffers } from '../offers/ring';
import type { TransferRow } from '../schema/tables/desk';
import { type Match, matchWaitingCalls, type Routable } from './match';
import { refreshRanks } from './ranking';

/** A backlog takes several commits, so that its first callers ring at once and other commands get a turn. */
export const OFFERS_PER_PASS = 1000;

const markOffered = write((db, ids: string[]) =>
  db
    .updateTable('requests')
    .set({ state: 'offered' })
    .where(isAmong(db, 'id', ids)),
);

const listSkillTransfers = allRows((db, requestIds: string[]) =>
  db
    .selectFrom('transfers')
    .innerJoin('sessions', 'sessions.id', 'transfers.sessionId')
    .selectAll('transfers')
    .select('requestId')
    .where('transfers.state', '=', sql.lit('pending'))
    .where('toSkillId', 'is not', null)
    .where(isAmong(db, 'requestId', requestIds)),
);

/** The transfers that put any of these requests in the queue, by request. */
async function readTransfers(
  { tx }: Change,
  requests: Routable[],
): Promise<Map<string | null, TransferRow>> {
  const sentBack = requests
    .filter(({ passedBy }) => passedBy.length > 0)
    .map(({ id }) => id);
  const transfers =
    sentBack.length > 0 ? await listSkillTransfers(tx, sentBack) : [];
  return new Map(transfers.map(transfer => [transfer.requestId, transfer]));
}

function offerFor(
  { now, org }: Change,
  { request, agentId }: Match,
  transfer?: TransferRow,
): NewOffer {
  const { customerName, skillName, channel } = request;
  return {
    agentId,
    kind: transfer ? 'transfer' : 'call',
    requestId: request.id,
    sessionId: transfer?.sessionId ?? randomUUID(),
    transferId: transfer?.id ?? null,
    expiresAt: Math.min(
      now + org.offerSeconds * 1000,
      transfer?.expiresAt ?? Infinity,
    ),
    card: {
      customerName,
      skillName,
      channel,
      fromName: transfer?.fromName ?? null,
      note: transfer?.note ?? null,
      warm: transfer?.warm === 1,
    },
  };
}

export type Routing = 'needless' | 'finished' | 'unfinished';

/** Offers waiting requests to those who can take them. Another pass must follow an unfinished one. */
export async function routeWaitingCalls(change: Change): Promise<Routing> {
  const { tx, moved, needsRouting } = change;
  if (!needsRouting) {
    return 'needless';
  }
  await refreshRanks(tx, moved);
  const matches = await matchWaitingCalls(change, OFFERS_PER_PASS);
  if (matches.length === 0) {
    return 'finished';
  }
  const requests = matches.map(({ request }) => request);
  const transfers = await readTransfers(change, requests);
  await markOffered(
    tx,
    requests.map(({ id }) => id),
  );
  requests
    .filter(({ socketId }) => socketId)
    .forEach(({ id }) => change.visits.add(id));
  await openOffers(
    change,
    matches.map(match =>
      offerFor(change, match, transfers.get(match.request.id)),
    ),
  );
  return matches.length < OFFERS_PER_PASS ? 'finished' : 'unfinished';
}
