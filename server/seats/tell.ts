import { Refusal } from '../../protocol/errors';
import type { Events } from '../../protocol/events';
import { mayReceive, type Place } from '../../protocol/places';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { listSeated } from './queries';

/** Where something was said or shown: usually its sender's seat. */
type Origin = { sessionId: string; place: Place };

export const mainRoomOf = (sessionId: string): Origin => ({
  sessionId,
  place: 'main',
});

/** The one way in which what a person says or shows is sent to the others in their call. */
export async function tellCall<Name extends keyof Events>(
  change: Change,
  { sessionId, place }: Origin,
  name: Name,
  data: Events[Name],
): Promise<void> {
  for (const seat of await listSeated(change.tx, sessionId)) {
    if (mayReceive(seat, 'message', place)) {
      change.emit(audience.peer(sessionId, seat.id), name, data);
    }
  }
}

/** Whether those on hold, if anyone is, may receive what this person does. */
export function reachesMainRoom({ place }: { place: Place }): boolean {
  return mayReceive({ place: 'main' }, 'message', place);
}

/** For what the whole call has in common: its documents and its co-browsed page. */
export function assertReachesMainRoom(sender: { place: Place }): void {
  if (!reachesMainRoom(sender)) {
    throw new Refusal('on_hold');
  }
}
