import type { Seat, Snapshot } from '../../protocol/events';
import { placeOf } from '../../protocol/hold';
import { readMe } from '../agents/views';
import type { Principal } from '../base/principal';
import { audience } from '../base/sockets/hub';
import { readVisits } from '../callers/views';
import type { Change } from '../desk/change';
import { openOfferWhere } from '../offers/ring';
import { offerView } from '../offers/views';
import { readCall } from '../seats/call';
import { findSeat, listSeated } from '../seats/queries';
import { listRung } from '../seats/rung';
import { roomsOf } from '../seats/views';
import { seatView } from '../sessions/views';

async function readSeat(change: Change, userId: string): Promise<Seat | null> {
  const { tx } = change;
  const seat = await findSeat(tx, userId);
  if (!seat) {
    return null;
  }
  const call = await readCall(tx, seat.sessionId);
  return seatView(change, call, seat, await listRung(tx, call));
}

export async function readSnapshot(
  change: Change,
  { kind, id }: Principal,
): Promise<Snapshot> {
  const { tx } = change;
  const seat = await readSeat(change, id);
  if (kind === 'visitor') {
    const [visit = null] = await readVisits(change, [id]);
    return { me: null, offer: null, seat, visit };
  }
  const offer = await openOfferWhere(tx, 'agentId', id);
  return {
    me: await readMe(tx, id),
    offer: offer
      ? offerView(change, offer, await listSeated(tx, offer.sessionId))
      : null,
    seat,
    visit: null,
  };
}

/** The Socket.IO rooms that go with this state. */
export function roomsFor({ me, offer, visit, seat }: Snapshot): string[] {
  const ringing = offer?.room ?? visit?.ringing;
  return [
    ...(me ? [audience.agents(me.orgId)] : []),
    ...(ringing ? [audience.peer(ringing.name, ringing.selfId)] : []),
    ...(seat
      ? roomsOf({
          sessionId: seat.session.id,
          id: seat.id,
          place: placeOf(seat),
        })
      : []),
  ];
}
