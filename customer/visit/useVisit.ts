import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import { roomOf } from '../../client/deskState';
import { signallingOver } from '../../client/signalling';
import { useMediaState } from '../../media/stage/useMediaState';
import { engine } from '../engine';
import { KEEP_EVERY_MS, type KeptPass, type PassStore } from './PassStore';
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

function useKeptPass(
  store: PassStore,
  pass: KeptPass,
  state: VisitState,
): void {
  const { muted, cameraOn } = useMediaState(engine);
  const ending = endingOf(state);
  const resumable = canResume(state);
  useLayoutEffect(() => {
    if (ending) {
      if (ending !== 'elsewhere') {
        store.forget(pass, resumable ? ['localStorage'] : undefined);
      }
      return undefined;
    }
    const keep = (): void => store.keep({ ...pass, muted, cameraOn });
    keep();
    const timer = setInterval(keep, KEEP_EVERY_MS);
    return () => clearInterval(timer);
  }, [store, pass, ending, resumable, muted, cameraOn]);
}

/** Connects a pass to the server, the media engine and storage. */
export function useVisit(pass: KeptPass, store: PassStore): VisitClient {
  const [, setState] = useState<VisitState>();
  const [client] = useState(() => {
    if (pass.muted) {
      engine.mute(true);
    }
    if (pass.cameraOn === false) {
      engine.camera(false);
    }
    return new VisitClient(pass, state => {
      steerEngine(state);
      setState(state);
    });
  });
  useKeptPass(store, pass, client.state);

  useEffect(() => {
    const { connection } = client;
    const listening = new AbortController();
    const { signal } = listening;
    const wake = (): void => connection.wake();
    addEventListener('online', wake, { signal });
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
