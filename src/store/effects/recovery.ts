import { periods } from '../../../protocol/limits';
import { leaveCall } from '../calls';
import { flushOutbox } from '../outbox';
import { queries } from '../queries';
import { selectOnline, selectSeat } from '../selectors';
import { after, type Scope } from './Scope';

const RESEND_MS = 5000;

/** Rides out a lost connection: gives up on the call in time, and catches up afterwards. */
export function recoverFromOutages(scope: Scope): void {
  const { dispatch, connection } = scope;

  scope.watch(
    state => !selectOnline(state) && selectSeat(state) !== null,
    reconnecting =>
      reconnecting
        ? after(periods.seatGrace, () =>
            dispatch(leaveCall(connection, { dropped: true })),
          )
        : undefined,
  );

  scope.watch(selectOnline, online => {
    if (!online) {
      return;
    }
    dispatch(queries.internalActions.onOnline());
    // The socket can work while a request fails, so the outbox does not wait for a reconnect.
    let open = true;
    let cancel = after(0, async function resend() {
      await dispatch(flushOutbox());
      if (open) {
        cancel = after(RESEND_MS, resend);
      }
    });
    return () => {
      open = false;
      cancel();
    };
  });
}
