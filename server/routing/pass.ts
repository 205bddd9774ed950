import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isAmong } from '../base/db/lists';
import { maybeRow, type Param, write } from '../base/db/prepared';
import type { Change } from '../desk/change';
import type { Routing } from '../desk/rules';
import { type NewOffer, openOffers } from '../offers/ring';
import { readCallerBrief } from '../visits/brief';
import { type Match, matchWaitingCalls } from './match';
import { matchNamedCalls } from './named';
import { leaveRanks, refreshRanks } from './ranking';

/** A backlog takes several commits, so that its first callers ring at once and other commands get a turn. */
export const OFFERS_PER_PASS = 200;

const markOffered = write((db, stayIds: Param<string[]>) =>
  db
    .updateTable('stays')
    .set({ state: 'offered' })
    .where(isAmong(db, 'id', stayIds)),
);

const findSkillTransfer = maybeRow((db, requestId: Param<string>) =>
  db
    .selectFrom('transfers')
    .innerJoin('sessions', 'sessions.id', 'transfers.sessionId')
    .selectAll('transfers')
    .where('transfers.state', '=', sql.lit('pending'))
    .where('requestId', '=', requestId),
);

async function offerFor(
  { tx, now, org }: Change,
  { stay, agentId }: Match,
): Promise<NewOffer> {
  const { requestId, skillId, customerName, skillName, channel, language } =
    stay;
  const transfer =
    stay.cause === 'transfer'
      ? await findSkillTransfer(tx, requestId)
      : undefined;
  const sessionId = transfer?.sessionId ?? randomUUID();
  const { customerId, linkId } = stay;
  return {
    agentId,
    kind: transfer ? 'transfer' : 'call',
    requestId,
    skillId,
    sessionId,
    transferId: transfer?.id,
    expiresAt: Math.min(
      now + org.offerSeconds * 1000,
      transfer?.expiresAt ?? Infinity,
    ),
    card: {
      customerName,
      skillName,
      channel,
      language,
      verified: linkId
        ? await readCallerBrief(tx, customerId, { sessionId, linkId })
        : undefined,
      fromName: transfer?.fromName ?? null,
      note: transfer?.note ?? null,
      warm: transfer?.warm === 1,
    },
  };
}

export async function ringMatches(
  change: Change,
  matches: Match[],
): Promise<void> {
  const offers: NewOffer[] = [];
  for (const match of matches) {
    offers.push(await offerFor(change, match));
    if (match.stay.socketId) {
      change.visits.add(match.stay.requestId);
    }
  }
  await openOffers(change, offers);
  await markOffered(
    change.tx,
    matches.map(({ stay }) => stay.id),
  );
  await leaveRanks(
    change.tx,
    matches.map(({ agentId }) => agentId),
  );
}

/** Offers waiting calls to those who can take them. */
export async function routeWaitingCalls(change: Change): Promise<Routing> {
  const { tx, org, moved, needsRouting } = change;
  if (!needsRouting) {
    return 'needless';
  }
  await refreshRanks(tx, moved);
  const named = org.namesAgents ? await matchNamedCalls(tx, org.id) : [];
  if (named.length > 0) {
    await ringMatches(change, named);
  }
  let offered = named.length;
  for await (const matches of matchWaitingCalls(tx, org.id)) {
    await ringMatches(change, matches);
    offered += matches.length;
    if (offered >= OFFERS_PER_PASS) {
      return 'unfinished';
    }
  }
  return 'finished';
}
