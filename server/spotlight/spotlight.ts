import type { Spotlight, Subject } from '../../protocol/spotlight';
import type { Db } from '../base/db/open';
import { maybeRow, type Param } from '../base/db/prepared';
import type { Change } from '../desk/change';
import { mainRoomOf, tellCall } from '../seats/tell';

const findSpotlight = maybeRow((db, sessionId: Param<string>) =>
  db.selectFrom('spotlights').selectAll().where('sessionId', '=', sessionId),
);

export async function getSpotlight(
  db: Db,
  sessionId: string,
): Promise<Spotlight> {
  const row = await findSpotlight(db, sessionId);
  return row
    ? { ...row, seenBy: JSON.parse(row.seenBy) }
    : {
        sessionId,
        rev: 0,
        subject: 'faces',
        since: 0,
        presenterId: null,
        seenBy: [],
      };
}

async function save(
  change: Change,
  next: Omit<Spotlight, 'rev'>,
): Promise<void> {
  const spotlight = { ...next, rev: change.org.revision };
  const row = { ...spotlight, seenBy: JSON.stringify(next.seenBy) };
  await change.tx
    .insertInto('spotlights')
    .values(row)
    .onConflict(conflict => conflict.column('sessionId').doUpdateSet(row))
    .execute();
  await tellCall(change, mainRoomOf(next.sessionId), 'spotlight', spotlight);
}

/** Puts something in front of everyone, also of those who had looked away from it. */
export function putInSpotlight(
  change: Change,
  sessionId: string,
  subject: Subject,
  presenterId: string | null = null,
): Promise<void> {
  const since = change.org.revision;
  return save(change, { sessionId, subject, since, presenterId, seenBy: [] });
}

/** Goes back to the faces, unless something newer has taken this one's place. */
export async function takeFromSpotlight(
  change: Change,
  sessionId: string,
  subject: Subject,
  presenterId: string | null = null,
): Promise<void> {
  const current = await getSpotlight(change.tx, sessionId);
  if (current.subject === subject && current.presenterId === presenterId) {
    await putInSpotlight(change, sessionId, 'faces');
  }
}

export async function noteSeen(
  change: Change,
  { id, sessionId }: { id: string; sessionId: string },
  { since, seen }: { since: number; seen: boolean },
): Promise<void> {
  const current = await getSpotlight(change.tx, sessionId);
  if (current.since === since && current.seenBy.includes(id) !== seen) {
    const others = current.seenBy.filter(other => other !== id);
    await save(change, { ...current, seenBy: seen ? [...others, id] : others });
  }
}
