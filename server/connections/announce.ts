import { readProfiles } from '../agents/views';
import { audience } from '../base/sockets/hub';
import { readVisits } from '../callers/views';
import type { Change, Effect } from '../desk/change';
import type { Ringer } from '../offers/ringer';
import { offerView } from '../offers/views';
import { readCalls } from '../seats/call';
import { listRung } from '../seats/rung';
import { seatView } from '../sessions/views';

/**
 * Reads what a commit's people now see, and returns what to send them afterwards. Seats go out
 * before a withdrawn offer, so that an accepted call is never without a room.
 */
export async function announce(
  change: Change,
  ringer: Ringer,
): Promise<Effect[]> {
  const { tx, stamp } = change;
  const effects: Effect[] = [];

  const calls = await readCalls(tx, [...change.sessions]);
  for (const call of calls) {
    const rung = await listRung(tx, call);
    for (const row of call.seated) {
      const seat = seatView(change, call, row, rung);
      effects.push(hub =>
        hub.emit(audience.user(row.userId), 'session.update', {
          ...stamp,
          seat,
        }),
      );
    }
  }
  for (const { offer, reason } of change.closed) {
    const news = { ...stamp, id: offer.id, reason };
    // The offer or its acknowledgement may have been lost, so a working app gets another chance.
    effects.push(hub =>
      reason === 'unacknowledged'
        ? ringer.ring(offer, 'offer.withdrawn', news)
        : hub.emit(audience.user(offer.agentId), 'offer.withdrawn', news),
    );
  }
  for (const me of await readProfiles(tx, [...change.agents])) {
    effects.push(hub =>
      hub.emit(audience.user(me.id), 'agent.update', { ...stamp, me }),
    );
  }
  const closed = new Set(change.closed.map(({ offer }) => offer.id));
  for (const offer of change.opened.filter(({ id }) => !closed.has(id))) {
    const { seated = [] } =
      calls.find(({ session }) => session.id === offer.sessionId) ?? {};
    const view = Object.assign(offerView(change, offer, seated), stamp);
    effects.push(() => ringer.ring(offer, 'offer', view));
  }
  for (const visit of await readVisits(change, [...change.visits])) {
    effects.push(hub =>
      hub.emit(audience.user(visit.id), 'visit.update', { ...stamp, visit }),
    );
  }
  return effects;
}
