import { holdConfirmer } from '../../../client/hold';
import { isTransient } from '../../../client/refusals';
import { resend } from '../../../client/resend';
import { postHold } from '../../api/sessions';
import { errorText } from '../../i18n';
import { mediaRoom } from '../../media';
import { holdSettled } from '../hold';
import { selectSeat } from '../selectors';
import { toastShown } from '../toast';
import type { Scope } from './Scope';

/** Asks for a hold until the server answers, and tells it when this device has stopped sending. */
export function keepHold(scope: Scope): void {
  const { dispatch, connection } = scope;

  async function askForHold(sessionId: string): Promise<'done' | 'again'> {
    try {
      await postHold(sessionId);
    } catch (error) {
      if (isTransient(error)) {
        return 'again';
      }
      dispatch(holdSettled());
      dispatch(toastShown(errorText(error)));
    }
    return 'done';
  }

  scope.watch(
    state => state.holdAsked && selectSeat(state)?.session.id,
    sessionId => (sessionId ? resend(() => askForHold(sessionId)) : undefined),
  );
  scope.when(
    state => state.holdAsked && Boolean(selectSeat(state)?.session.hold),
    () => dispatch(holdSettled()),
  );

  const confirm = holdConfirmer(connection);
  const check = (): void => confirm(selectSeat(scope.state), mediaRoom.state);
  scope.watch(selectSeat, check);
  scope.onClose(mediaRoom.on('change', check));
}
