import type { Visit, VisitEnding } from '../../protocol/visits';
import { isAmong } from '../base/db/lists';
import { allRows, oneRow } from '../base/db/prepared';
import type { Change } from '../desk/change';
import { isOpen } from '../offers/conditions';
import { ringingRoom } from '../offers/views';
import { isQueued } from '../routing/requests';

export const getVisitor = oneRow((db, id: string) =>
  db.selectFrom('visitors').selectAll().where('id', '=', id),
);

export function endedByFault(ending: VisitEnding | null): boolean {
  return ending === 'agent_lost' || ending === 'connection_lost';
}

const listConnectedVisitors = allRows((db, ids: string[]) =>
  db
    .selectFrom('visitors')
    .leftJoin('requests', 'requests.id', 'visitors.id')
    .leftJoin('skills', 'skills.id', 'requests.skillId')
    .select([
      'visitors.id',
      'displayName',
      'ending',
      'state',
      'skills.name as skillName',
    ])
    .where(isAmong(db, 'visitors.id', ids))
    .where('socketId', 'is not', null),
);

const listOpenOffers = allRows((db, requestIds: string[]) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where(isAmong(db, 'requestId', requestIds))
    .where(isOpen),
);

/** The visits of those among `ids` who have a socket to hear of them. */
export async function readVisits(
  change: Change,
  ids: string[],
): Promise<Visit[]> {
  const { tx, org } = change;
  if (ids.length === 0) {
    return [];
  }
  const rows = await listConnectedVisitors(tx, ids);
  const offered = rows
    .filter(({ state }) => state === 'offered')
    .map(({ id }) => id);
  const offers = offered.length ? await listOpenOffers(tx, offered) : [];
  const offerOf = new Map(offers.map(offer => [offer.requestId, offer]));
  return rows.map(({ state, ...visit }) => {
    const offer = offerOf.get(visit.id);
    return {
      ...visit,
      organisationName: org.name,
      waiting: state !== null && isQueued({ state }),
      ringing: offer ? ringingRoom(change, offer, 'customer') : null,
      canReconnect: endedByFault(visit.ending) && visit.skillName !== null,
    };
  });
}
