import type { Visit } from '../../protocol/visits';
import { isOpen } from '../agents/readiness';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { allRows, type Param } from '../base/db/prepared';
import type { Change } from '../desk/change';
import { ringingRoom } from '../offers/views';
import { isLatestStay } from '../queue/order';
import { findCallLeft } from '../seats/rejoin';

/** Each visit, with its latest stay and the offer that rings for it. */
const listVisits = allRows((db, ids: Param<string[]>) =>
  db
    .selectFrom('visits')
    .leftJoin('requests', 'requests.id', 'visits.id')
    .leftJoin('stays', join => join.on(isLatestStay))
    .leftJoin('skills', 'skills.id', 'stays.skillId')
    .leftJoin('offers', join =>
      join.onRef('offers.requestId', '=', 'visits.id').on(isOpen),
    )
    .select([
      'visits.id',
      'displayName',
      'ending',
      'socketId',
      'dropped',
      'everConnected',
      'queueAt',
      'stays.state',
      'skills.name as skillName',
      'offers.id as offerId',
      'offers.kind as offerKind',
      'offers.sessionId',
    ])
    .where(isAmong(db, 'visits.id', ids)),
);

type Standing = Awaited<ReturnType<typeof listVisits>>[number];

export function isWaiting({ state, queueAt }: Standing): boolean {
  return queueAt !== null || state === 'waiting' || state === 'offered';
}

/** Only a call that was once connected, and that a lost connection ended. */
export function canRequeue(visit: Standing): boolean {
  const { ending, everConnected, skillName, state } = visit;
  const endedByFault = ending === 'agent_lost' || ending === 'connection_lost';
  // Someone who was dialled may have no stay but a transfer that came to nothing.
  const hasQueue = skillName !== null && state !== 'withdrawn';
  return endedByFault && everConnected === 1 && hasQueue;
}

/** The call that went on after this visitor's connection was lost. */
export async function findCallDroppedFrom(
  db: Db,
  { id, ending }: Pick<Standing, 'id' | 'ending'>,
): Promise<string | undefined> {
  return ending === 'connection_lost' ? findCallLeft(db, id) : undefined;
}

export async function getStanding(db: Db, id: string): Promise<Standing> {
  const [visit] = await listVisits(db, [id]);
  return visit as Standing;
}

/** The visits of those among `ids` who have a socket to hear of them. */
export async function readVisits(
  change: Change,
  ids: string[],
): Promise<Visit[]> {
  const visits = ids.length > 0 ? await listVisits(change.tx, ids) : [];
  return Promise.all(
    visits
      .filter(({ socketId }) => socketId)
      .map(async visit => {
        const { id, displayName, skillName, ending } = visit;
        const { offerId, offerKind, sessionId } = visit;
        return {
          id,
          displayName,
          organisationName: change.org.name,
          skillName,
          waiting: isWaiting(visit),
          startsAt: visit.queueAt ?? undefined,
          // The customer learns no name until the call is answered.
          ringing:
            offerKind === 'call' && offerId && sessionId
              ? ringingRoom(change, sessionId, { id, isAgent: false }, [
                  { id: offerId, kind: 'agent' },
                ])
              : null,
          ending,
          canReconnect:
            canRequeue(visit) ||
            (await findCallDroppedFrom(change.tx, visit)) !== undefined,
        };
      }),
  );
}
