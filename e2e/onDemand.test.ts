import { test } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

test('Admin is fetched when it is opened, and a failed load offers a retry', async () => {
  const supervisor = await server.addAgent('Sam', { role: 'supervisor' });
  const app = await AgentApp.signedIn(browser, server, supervisor);
  await app.page.route('**/AdminScreen-*.js', route => route.abort(), {
    times: 1,
  });
  await app.openTab('Admin');
  await app.button('Retry').waitFor();
  await inspect(app.page, 'admin-not-loaded');
  await Promise.all([
    app.page.waitForEvent('load'),
    app.button('Retry').click(),
  ]);
  await app.openTab('Admin');
  await app.text('Live calls').waitFor();
});
