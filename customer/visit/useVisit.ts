import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import { roomOf } from '../../client/deskState';
import { holdConfirmer } from '../../client/hold';
import { signallingOver } from '../../client/signalling';
import type { VisitorPass } from '../../protocol/queue';
import { engine } from '../engine';
import { KEEP_EVERY_MS, type PassStore } from './PassStore';
import { canResume, endingOf, type VisitState } from './state';
import { VisitClient } from './VisitClient';

/** Runs on each event rather than each render, so the room is set before its first signal. */
function steerEngine(state: VisitState): void {
  const ended = endingOf(state) !== null;
  engine.setRoom(ended ? null : roomOf(state.desk));
  // Before the first snapshot it is unknown whether there is a call to open the camera for.
  if (ended || state.desk.visit) {
    engine.setPreview(!ended);
  }
}

/** Whoever was muted or unseen, before a reload or in another tab, stays so. */
function restoreChoices(store: PassStore, { id }: VisitorPass): void {
  const kept = [store.ofAnyTab(), store.ofThisTab()].find(
    pass => pass?.id === id,
  );
  if (kept?.muted) {
    engine.mute(true);
  }
  if (kept?.cameraOn === false) {
    engine.camera(false);
  }
}

function useKeptPass(
  store: PassStore,
  pass: VisitorPass,
  state: VisitState,
): void {
  const ending = endingOf(state);
  const resumable = canResume(state);
  useLayoutEffect(() => {
    if (ending) {
      if (ending !== 'elsewhere') {
        store.forget(pass, resumable ? ['localStorage'] : undefined);
      }
      return undefined;
    }
    function keep(): void {
      const { muted, cameraOn } = engine.state;
      store.keep({ ...pass, muted, cameraOn });
    }
    restoreChoices(store, pass);
    keep();
    const timer = setInterval(keep, KEEP_EVERY_MS);
    const unsubscribe = engine.subscribe(keep);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [store, pass, ending, resumable]);
}

/** Connects a pass to the server, the media engine and storage. */
export function useVisit(pass: VisitorPass, store: PassStore): VisitClient {
  const [, setState] = useState<VisitState>();
  const [client] = useState(
    () =>
      new VisitClient(pass, state => {
        steerEngine(state);
        setState(state);
      }),
  );
  useKeptPass(store, pass, client.state);

  const { seat } = client.state.desk;
  useEffect(() => {
    const confirm = holdConfirmer(client.connection);
    confirm(seat, engine.state);
    return engine.subscribe(() => confirm(seat, engine.state));
  }, [client, seat]);

  // Not after the paint, which would hold up the socket, and so the first picture.
  useLayoutEffect(() => {
    const { connection } = client;
    const listening = new AbortController();
    const { signal } = listening;
    const wake = (): void => connection.wake();
    addEventListener('online', () => connection.networkJoined(), { signal });
    addEventListener('offline', wake, { signal });
    document.addEventListener('visibilitychange', wake, { signal });
    engine.signalThrough(signallingOver(connection));
    client.open();
    return () => {
      listening.abort();
      connection.close();
    };
  }, [client]);

  return client;
}
