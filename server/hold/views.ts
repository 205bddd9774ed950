import type { Session } from '../../protocol/sessions';
import type { Call } from '../seats/call';

export function holdView({ session, seated }: Call): Session['hold'] {
  return session.heldAt === null
    ? null
    : {
        since: session.heldAt,
        rev: Math.max(...seated.map(({ movedRev }) => movedRev)),
        waitingFor: seated.filter(seat => seat.unconfirmed).map(({ id }) => id),
      };
}
