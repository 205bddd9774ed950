import type { Browser } from 'playwright-core';
import { loopbackIntranet } from '../../../server/cobrowse/testing/site';
import { skippingClock } from '../../../server/testing/clocks';
import { TestServer } from '../../../server/testing/server';
import { screens } from '../browser';
import { callAsCustomer, untilInCall } from '../customer';
import { Panel } from './screens';

/** A server whose gateway may reach the test's own sites. */
export function startCobrowseServer(dataDir: string | null = null) {
  return TestServer.start({
    dataDir,
    clock: skippingClock(),
    cobrowse: loopbackIntranet(),
  });
}

/** A customer on a phone, answered by an agent who has a socket and no screen yet. */
export async function answerCustomer(
  browser: Browser,
  server: TestServer,
  screen = {},
) {
  const agent = await server.availableAgent('Ada');
  const phone = await callAsCustomer(browser, server.url, server.org.slug, {
    screen: { ...screens.phone, ...screen },
  });
  await server.settle();
  await server.accept(agent);
  await untilInCall(phone);
  return { agent, customer: new Panel(phone) };
}
