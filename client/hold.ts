import type { Seat } from '../protocol/events';
import { placeOf } from '../protocol/hold';
import type { MediaState } from '../protocol/media';
import { mayReceive } from '../protocol/places';
import type { ServerConnection } from './callStore';

/** Whether this device is known to send nothing to those who may not receive it. */
function hasStopped(seat: Seat, { withheldFrom }: MediaState): boolean {
  return seat.session.participants.every(
    person =>
      mayReceive(person, 'live', placeOf(seat)) ||
      withheldFrom.includes(person.id),
  );
}

/** Only now may a screen say "on hold": this device has stopped, and so has each one aside. */
export function isHoldInForce(seat: Seat, media: MediaState): boolean {
  return seat.session.hold?.waitingFor.length === 0 && hasStopped(seat, media);
}

/** Tells the server once this device has stopped. Call the result when the seat or the media changes. */
export function holdConfirmer(
  server: ServerConnection,
): (seat: Seat | null, media: MediaState) => void {
  let confirmed: object | null = null;
  return (seat, media) => {
    const hold = seat?.session.hold;
    if (
      seat &&
      hold?.waitingFor.includes(seat.id) &&
      hold !== confirmed &&
      hasStopped(seat, media)
    ) {
      confirmed = hold;
      server.ask('hold.confirm', { rev: hold.rev }).catch(() => {
        confirmed = null;
      });
    }
  };
}
