import { resend } from '../../../client/resend';
import { periods } from '../../../protocol/limits';
import { queries } from '../../api/queries';
import { leaveCall } from '../calls';
import { flushOutbox } from '../outbox';
import { selectOnline, selectSeat } from '../selectors';
import { after, type Scope } from './Scope';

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
    return resend(async () => {
      await dispatch(flushOutbox());
      return 'again';
    });
  });
}
