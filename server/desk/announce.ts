import { readMe } from '../agents/views';
import { audience } from '../base/sockets/hub';
import { offerView } from '../offers/views';
import { readSession, seatView } from '../sessions/views';
import { readVisits } from '../visitors/views';
import type { Change, Effect } from './change';
import type { Ringer } from './ringer';

/**
 * Reads what a change's people now see, and returns what to send after the commit. Seats go out
 * before a withdrawn offer, so that an accepted call is never without a room.
 */
export async function announcements(
  change: Change,
  ringer: Ringer,
): Promise<Effect[]> {
  const { tx, stamp } = change;
  const seats: Effect[] = [];
  const people: Effect[] = [];

  for (const sessionId of change.sessions) {
    const view = await readSession(change, sessionId);
    for (const participant of view.seated) {
      const seat = seatView(change, view, participant);
      seats.push(hub =>
        hub.emit(audience.user(participant.userId), 'session.update', {
          ...stamp,
          seat,
        }),
      );
    }
  }
  for (const { offer, reason } of change.closed) {
    const news = { ...stamp, id: offer.id, reason };
    // The offer or its acknowledgement may have been lost, so a working app gets another chance.
    people.push(hub =>
      reason === 'unacknowledged'
        ? ringer.ring(offer, 'offer.withdrawn', news)
        : hub.emit(audience.user(offer.agentId), 'offer.withdrawn', news),
    );
  }
  for (const agentId of change.agents) {
    const me = await readMe(tx, agentId);
    people.push(hub =>
      hub.emit(audience.user(agentId), 'agent.update', { ...stamp, me }),
    );
  }
  for (const offer of change.opened) {
    const view = Object.assign(offerView(change, offer), stamp);
    people.push(() => ringer.ring(offer, 'offer', view));
  }
  for (const visit of await readVisits(change, [...change.visits])) {
    people.push(hub =>
      hub.emit(audience.user(visit.id), 'visit.update', { ...stamp, visit }),
    );
  }
  return [...change.preparations, ...seats, ...change.events, ...people];
}
