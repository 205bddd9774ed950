import { getRecord } from '../../api/records';
import type { AppState } from '..';
import { recordResumed } from '../notes';
import { selectMe, selectOnline, selectWrapUp } from '../selectors';
import type { Scope } from './Scope';

/** The session being wrapped up, if this agent has already saved a record of it. */
function selectRejoined(state: AppState): string | null {
  const wrapUp = selectWrapUp(state);
  return selectOnline(state) && wrapUp?.version ? wrapUp.sessionId : null;
}

/**
 * An agent has one record of a session, however often they join it. A second wrap-up therefore
 * starts from the first one's notes and version, so that it neither conflicts nor erases them.
 */
export function resumeRecords(scope: Scope): void {
  scope.watch(selectRejoined, sessionId => {
    const me = selectMe(scope.state);
    if (!sessionId || !me) {
      return;
    }
    let wanted = true;
    getRecord({ sessionId, agentId: me.id }).then(
      record => wanted && scope.dispatch(recordResumed(record)),
      // The save then meets a conflict, which offers to keep both.
      () => {},
    );
    return () => (wanted = false);
  });
}
