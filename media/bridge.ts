import type { Signalling, StageLayout } from '../protocol/media';
import type { Point } from '../protocol/pointing';
import type { IceConfig, IncomingSignal } from '../protocol/rooms';
import {
  type FromStage,
  STAGE_VERSION,
  type StageWishes,
  type ToStage,
} from '../protocol/stage';
import { MediaEngine } from './MediaEngine';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(json: string): void };
  }
}

export function post(message: FromStage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(json);
  } else if (window.parent !== window) {
    window.parent.postMessage(json, location.origin);
  }
}

/** Any other window that could reach this one would be able to turn the camera on. */
function listen(receive: (message: ToStage) => void): void {
  const onMessage = ({ source, origin, data }: MessageEvent): void => {
    const fromHost = window.ReactNativeWebView
      ? source === null
      : source === window.parent && origin === location.origin;
    if (fromHost) {
      receive(JSON.parse(data));
    }
  };
  // Android fires these on the document and iOS on the window; capturing hears both.
  window.addEventListener('message', onMessage, true);
}

/** The app's socket, as seen from this side of the bridge. */
class BridgedSignalling implements Signalling {
  onSignal: (signal: IncomingSignal) => void = () => {};
  onOnline: (online: boolean) => void = () => {};
  onIce: (ice: IceConfig | null) => void = () => {};

  send: Signalling['send'] = signal => post({ type: 'signal', signal });

  probe(): void {
    post({ type: 'probe' });
  }

  renewIce(): Promise<IceConfig> {
    post({ type: 'renewIce' });
    return new Promise((resolve, reject) => {
      this.onIce = ice => (ice ? resolve(ice) : reject(new Error('No reply')));
    });
  }

  listen: Signalling['listen'] = (onSignal, onOnline) => {
    Object.assign(this, { onSignal, onOnline });
    return () => {};
  };
}

/** An engine that the agent app drives. */
export function bridgedEngine(
  onLayout: (layout: StageLayout) => void,
  onPoint: (point: Point) => void,
): MediaEngine {
  const engine = new MediaEngine(line => post({ type: 'log', line }));
  const signalling = new BridgedSignalling();
  const report = (): void => post({ type: 'state', state: engine.state });
  let online = false;
  let layout: StageLayout | undefined;

  function grant(wishes: StageWishes): void {
    if (wishes.online !== online) {
      online = wishes.online;
      signalling.onOnline(online);
    }
    // Devices close before mute and camera are reset, and open only after they are set.
    if (!wishes.room) {
      engine.setRoom(null);
    }
    engine.mute(wishes.muted);
    engine.camera(wishes.cameraOn);
    engine.setRoom(wishes.room);
    engine.setPreview(wishes.preview);
    // Drawing at once on every wish would hold up the tracks at Accept.
    if (wishes.layout !== layout) {
      layout = wishes.layout;
      onLayout(layout);
    }
  }

  engine.signalThrough(signalling);
  engine.subscribe(report);
  listen(message => {
    switch (message.type) {
      case 'wishes':
        return grant(message.wishes);
      case 'signal':
        return signalling.onSignal(message.signal);
      case 'ice':
        return signalling.onIce(message.ice);
      case 'switchCamera':
        return engine.switchCamera();
      case 'chooseDevice':
        return engine.chooseDevice(message.kind, message.id);
      case 'testMicrophone':
        return engine
          .testMicrophone()
          .then(fault => post({ type: 'microphoneTested', fault }));
      case 'point':
        return onPoint(message.point);
      case 'shareScreen':
        return engine.shareScreen(message.source);
      case 'screenFrame':
        return engine.pushScreenFrame(message.dataUrl);
    }
  });
  post({ type: 'ready', version: STAGE_VERSION });
  report();
  return engine;
}
