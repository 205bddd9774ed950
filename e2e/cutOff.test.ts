import { it } from 'vitest';
import { AgentApp } from './support/agent';
import { screens, screenshot } from './support/browser';
import { callAsCustomer, joinByLink } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { stageOf } from './support/media';

browserForFile();
serverForEachTest();

it('tells the agent when the customer and a guest cannot reach each other', async () => {
  const ada = await server.addAgent('Ada');
  const app = await AgentApp.available(browser, server, ada);
  await callAsCustomer(browser, server.url, 'clinic');
  await app.accept();
  const [{ id, requestId }] = await server.db
    .selectFrom('sessions')
    .selectAll()
    .execute();
  const { link } = await ada.must('POST', `/sessions/${id}/invite`, {
    name: 'Ines',
  });

  const guest = await browser.newPage(screens.phone);
  await guest.routeWebSocket(/socket\.io/, socket => {
    const toServer = socket.connectToServer();
    socket.onMessage(message => {
      if (!message.includes(`"to":"${requestId}"`)) {
        toServer.send(message);
      }
    });
  });
  await joinByLink(guest, link);

  const stage = await stageOf(app.page);
  await stage
    .getByText(/ cannot see or hear each other/)
    .waitFor({ timeout: 60_000 });
  await screenshot(app.page, 'call-cut-off');
});
