import { Connection } from '../../../client/connection';
import { accessToken, serverUrl } from '../../api/client';
import { queries, wentStale } from '../../api/queries';
import { otherTabs } from '../../platform/signIn/otherTabs';
import { connectionLog } from '../../utils/connectionLog';
import type { AppStore } from '..';
import { seatChanged } from '../actions';
import { expireSignIn } from '../auth';
import { linkChanged, stateReceived } from '../desk';
import { selectSeat } from '../selectors';
import { toastShown } from '../toast';
import { keepHold } from './hold';
import { keepNotes } from './keepNotes';
import { driveMedia } from './media';
import { logLineOf, newsOf } from './news';
import { followDevice } from './presence';
import { recoverFromOutages } from './recovery';
import { resumeRecords } from './rejoining';
import { ringForOffers } from './ringing';
import { Scope } from './Scope';

/** A connection, not yet open, that feeds the store. */
export function connectionFor({ dispatch, getState }: AppStore): Connection {
  let lastLine = '';
  return new Connection({
    url: serverUrl(),
    deviceId: getState().device.id,
    token: accessToken,
    onState(event) {
      const news = newsOf(event, getState());
      dispatch(stateReceived(event));
      connectionLog.add('call', logLineOf(event));
      if (news) {
        dispatch(toastShown(news));
      }
    },
    onConnectionState(link, detail) {
      const code = link.status === 'refused' ? link.code : undefined;
      // Retries would otherwise push the cause of an outage out of the log.
      const line = [link.status, code ?? detail].filter(Boolean).join(': ');
      if (line !== lastLine) {
        connectionLog.add('socket', (lastLine = line));
      }
      if (
        link.status !== 'reconnecting' ||
        getState().desk.link.status !== 'reconnecting'
      ) {
        dispatch(linkChanged(link));
      }
      if (code === 'unauthenticated') {
        dispatch(expireSignIn());
      } else if (code === 'deactivated') {
        dispatch(expireSignIn(code));
      } else if (code === 'not_an_agent' || code === 'forbidden') {
        dispatch(expireSignIn('notAnAgent'));
      }
    },
  });
}

/** Starts all that runs for a signed-in agent. Returns the function that stops it. */
export function openDesk(store: AppStore, connection: Connection): () => void {
  const scope = new Scope(store, connection);

  // First, since it is on the path from Accept to the first frame.
  driveMedia(scope);
  keepHold(scope);
  keepNotes(scope);
  resumeRecords(scope);
  ringForOffers(scope);
  recoverFromOutages(scope);
  followDevice(scope);
  scope.onClose(
    otherTabs.onSignOut(problem => store.dispatch(expireSignIn(problem))),
  );
  scope.watch(
    state => selectSeat(state)?.session.id,
    () => {
      store.dispatch(seatChanged());
    },
  );
  scope.onClose(
    connection.on('queue.counts', () => {
      // A call hides the queue, and its end changes a status, which sends this again.
      if (!selectSeat(scope.state)) {
        store.dispatch(wentStale('Queue'));
      }
    }),
  );
  scope.onClose(
    connection.on('session.left', () => store.dispatch(wentStale('Calls'))),
  );
  scope.onClose(() => {
    connection.close();
    store.dispatch(queries.util.resetApiState());
  });

  connection.open();
  return () => scope.close();
}
