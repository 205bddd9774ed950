import { expect, onTestFinished, test } from 'vitest';
import { callWithLibrary } from '../server/content/testing/call';
import { CallSpotlight } from './spotlight';
import { connectionInCall } from './testing/connectionInCall';

test('a screen that is shared without a socket comes forward once it is back', async () => {
  const { agent, customer } = await callWithLibrary();
  const { connection, open, seat } = await connectionInCall(customer);
  const spotlight = new CallSpotlight(connection, seat, 'screen');
  onTestFinished(spotlight.start());

  connection.close();
  spotlight.setSharingScreen(true);
  await open();
  await expect
    .poll(async () => (await agent.ask('spotlight.sync')).data)
    .toMatchObject({ subject: 'screen', presenterId: seat.id });
});
