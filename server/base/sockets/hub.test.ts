import { expect, test } from 'vitest';
import { startServer } from '../../testing/setup';

test('the hub holds a socket only while it is connected', async () => {
  const server = await startServer();
  const { hub } = server.app.context;
  const ada = await server.availableAgent('Ada');
  expect(hub.socketsOf(ada.id).map(({ id }) => id)).toEqual([ada.socket.id]);

  await server.disconnect(ada);
  expect(hub.socketsOf(ada.id)).toEqual([]);
});
