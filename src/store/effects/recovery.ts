import { t } from 'i18next';
import { periods } from '../../../protocol/limits';
import { connectionLog } from '../../utils/connectionLog';
import { leaveCall } from '../calls';
import { storeNotes } from '../notesStorage';
import { flushOutbox } from '../outbox';
import { queries } from '../queries';
import { selectOnline, selectSeat } from '../selectors';
import { toastShown } from '../toast';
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
            dispatch(leaveCall(connection.now(), { dropped: true })),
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

/** Puts each change to the notes on the disk, in order, under the agent who made it. */
export function keepNotes(scope: Scope): void {
  const { profile } = scope.state.auth;
  let stored = scope.state.notes;
  let writing = Promise.resolve();

  scope.watch(
    state => state.notes,
    notes => {
      // A sign-out empties the store, which is no reason to empty the disk.
      if (!profile || scope.state.auth.profile !== profile) {
        return;
      }
      writing = writing.then(async () => {
        try {
          await storeNotes(profile.id, stored, notes);
          stored = notes;
        } catch {
          connectionLog.add('device', 'notes could not be stored');
          scope.dispatch(toastShown(t('notStored', { ns: 'records' })));
        }
      });
    },
  );
}
