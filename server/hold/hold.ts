import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import { mayBringAside, onHoldAmong } from '../../protocol/hold';
import { updateRow } from '../base/db/rows';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { stopwatch } from '../desk/timers';
import type { SeatRow } from '../schema/tables/calls';
import { type Call, readCall } from '../seats/call';
import { skillOfPart } from '../seats/skill';
import { particularsOf } from '../seats/views';

async function moveSeat(
  change: Change,
  { sessionId, id, userId }: SeatRow,
  place: SeatRow['place'],
): Promise<void> {
  const goesAside = place === 'aside';
  await change.tx
    .updateTable('seats')
    .set({
      place,
      movedRev: change.org.revision,
      unconfirmed: goesAside ? 1 : 0,
    })
    .where('sessionId', '=', sessionId)
    .where('id', '=', id)
    .execute();
  change.sessions.add(sessionId);
  change.beforeEvents(hub =>
    hub[goesAside ? 'admit' : 'expel'](userId, [audience.aside(sessionId)]),
  );
}

/** Moves every agent aside, and leaves the customer and guests together. */
export async function hold(change: Change, by: SeatRow): Promise<void> {
  const { session, seated } = await readCall(change.tx, by.sessionId);
  if (session.heldAt !== null) {
    return;
  }
  if (onHoldAmong(seated).length === 0) {
    throw new Refusal('nobody_to_hold');
  }
  await updateRow(change.tx, 'sessions', session.id, {
    heldAt: change.now,
    heldBy: by.userId,
  });
  for (const seat of seated.filter(({ kind }) => kind === 'agent')) {
    await moveSeat(change, seat, 'aside');
  }
  const { requestId } = session;
  change.record({ kind: 'held', requestId, ...particularsOf(by) });
}

/** When the last person who was on hold was last there. */
async function waitedUntil(
  { tx, now }: Change,
  sessionId: string,
): Promise<number> {
  const seats = await tx
    .selectFrom('seats')
    .select('leftAt')
    .where('sessionId', '=', sessionId)
    .where('kind', '!=', 'agent')
    .where('place', '=', 'main')
    .execute();
  return Math.max(...seats.map(({ leftAt }) => leftAt ?? now));
}

/** Brings everyone together. Without `by`, the hold has lost its last agent, or its call. */
export async function resume(
  change: Change,
  { session, seated }: Call,
  by?: SeatRow,
): Promise<void> {
  const { id: sessionId, requestId, heldAt, heldBy } = session;
  if (heldAt === null) {
    return;
  }
  change.record({
    kind: 'resumed',
    sessionId,
    requestId,
    reason: by ? 'resumed' : 'ended',
    lastedMs: Math.max(0, (await waitedUntil(change, sessionId)) - heldAt),
    agentId: heldBy,
    skillId: await skillOfPart(change.tx, sessionId, heldBy),
  });
  await updateRow(change.tx, 'sessions', sessionId, { heldAt: null });
  change.sessions.add(sessionId);
  for (const seat of seated.filter(({ place }) => place === 'aside')) {
    await moveSeat(change, seat, 'main');
  }
}

export async function bringAside(
  change: Change,
  { sessionId }: SeatRow,
  participantId: string,
): Promise<void> {
  const { session, seated } = await readCall(change.tx, sessionId);
  const guest = seated.find(({ id }) => id === participantId);
  if (!guest) {
    throw new Refusal('not_found');
  }
  if (guest.place === 'aside') {
    return;
  }
  if (!mayBringAside(seated, session.requestId, guest)) {
    throw new Refusal('cannot_bring_aside');
  }
  await moveSeat(change, guest, 'aside');
}

/** A device's word that it has stopped sending. A word about an earlier hold counts for nothing. */
export async function confirmHold(
  change: Change,
  { sessionId, id, unconfirmed, movedRev }: SeatRow,
  rev: number,
): Promise<void> {
  if (unconfirmed && rev >= movedRev) {
    await change.tx
      .updateTable('seats')
      .set({ unconfirmed: 0 })
      .where('sessionId', '=', sessionId)
      .where('id', '=', id)
      .execute();
    change.sessions.add(sessionId);
  }
}

export const holdStopwatch = stopwatch(
  'sessions',
  'heldAt',
  sql`"heldAt" is not null`,
);
