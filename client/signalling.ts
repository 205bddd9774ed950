import type { Signalling } from '../protocol/media';
import type { Connection } from './connection';

/** Carries the media engine's handshakes over this client's socket. */
export function signallingOver(connection: Connection): Signalling {
  return {
    send: signal => connection.send('signal', signal),
    renewIce: () => connection.ask('ice.renew', {}),
    probe: () => connection.wake(),
    listen(onSignal, onOnline) {
      const stops = [
        connection.on('signal', onSignal),
        connection.watchOnline(onOnline),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
