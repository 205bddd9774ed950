import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import { fingerprint } from '../base/secrets';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { getVisit } from '../visits/visits';
import { isFull, readCall } from './call';
import { keepSeat } from './keep';
import { seatVisitor } from './take';

/** The id of a call that is going on without this customer or guest. */
export async function findCallLeft(
  db: Db,
  visitId: string,
): Promise<string | undefined> {
  const theirs = db
    .selectFrom('sessions')
    .select('id')
    .where('requestId', '=', visitId)
    .union(
      db
        .selectFrom('invitations')
        .select('sessionId as id')
        .where('visitId', '=', visitId),
    );
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', theirs)
    .where('state', '=', 'live')
    .orderBy('startedAt', 'desc')
    .executeTakeFirst();
  return session?.id;
}

/**
 * Seats a customer or guest again in a call that they were in. A visitor's seat has the id of
 * their visit, which names them in chat, so the former seat stays in the call's story under another.
 */
export async function reseatVisitor(
  change: Change,
  sessionId: string,
  visitId: string,
): Promise<void> {
  const { tx } = change;
  if (isFull(await readCall(tx, sessionId))) {
    throw new Refusal('session_full');
  }
  const { kind, refId } = await tx
    .updateTable('seats')
    .set({ id: randomUUID() })
    .where('sessionId', '=', sessionId)
    .where('id', '=', visitId)
    .returning(['kind', 'refId'])
    .executeTakeFirstOrThrow();
  await updateRow(tx, 'visits', visitId, { ending: null });
  await seatVisitor(change, sessionId, await getVisit(tx, visitId), {
    kind,
    refId,
  });
}

/** Moves a visit to a new token. The former device is let go, and the new one has the usual time to connect. */
export async function reissuePass(
  change: Change,
  { id, token }: VisitorPass,
): Promise<void> {
  const { tx, now } = change;
  change.beforeEvents(hub => hub.dismiss(audience.user(id), 'replaced'));
  await updateRow(tx, 'visits', id, {
    tokenHash: fingerprint(token),
    socketId: null,
    nodeId: null,
    dropped: 0,
    placeLostAt: null,
    connectBy: now + periods.firstConnection,
  });
  await keepSeat(change, id, now);
}
