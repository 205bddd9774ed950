import { onTestFinished } from 'vitest';
import type { TestClient } from '../../server/testing/client';
import { Connection } from '../connection';

/** A real `Connection` that takes over from the test client's own socket. */
export async function connectionInCall({ url, token, state }: TestClient) {
  const connection = new Connection({
    url,
    token: async () => token!,
    onState() {},
    onConnectionState() {},
  });
  const open = () =>
    new Promise(resolve => {
      connection.on('snapshot', resolve);
      connection.open('force');
    });
  onTestFinished(() => connection.close());
  await open();
  return { connection, open, seat: state.seat! };
}
