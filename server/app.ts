import { agentRoutes } from './agents/routes';
import { serveAuth } from './auth';
import { type Clock, systemClock } from './clock';
import { serveCobrowse } from './cobrowse';
import type { Config } from './config';
import { serveContent } from './content';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { Desk } from './desk/desk';
import { keepTime } from './desk/timekeeper';
import { serveDirectory } from './directory';
import { guardRoutes } from './http/access';
import { type Api, createApi } from './http/api';
import { drainOnClose } from './http/drain';
import { setSafeHeaders } from './http/headers';
import { logRequests } from './http/log';
import { describeRoutes, healthRoute } from './http/operations';
import { Rates } from './http/rates';
import { answerErrors } from './http/refusals';
import { offerRoutes } from './offers/routes';
import { joinCluster } from './realtime/cluster';
import { CommandTable } from './realtime/commands';
import { Hub } from './realtime/hub';
import { signallingCommands } from './realtime/signalling';
import { serveSockets } from './realtime/sockets';
import { createSocketServer } from './realtime/transport';
import { recordRoutes } from './records/routes';
import { queueRoutes } from './routing/routes';
import { sessionRoutes } from './sessions/routes';
import { visitorRoutes } from './visitors/routes';
import { servePages } from './web/pages';

export type App = { api: Api; context: Context; commands: CommandTable };

/** Builds the whole server without listening. `api.close()` takes it all down again. */
export async function buildApp(
  config: Config,
  clock: Clock = systemClock,
): Promise<App> {
  const api = createApi(config);
  const rates = new Rates(clock);
  const parts = {
    config,
    clock,
    rates,
    db: await openDatabase(config),
    hub: new Hub(
      createSocketServer(api.server, config, rates),
      Boolean(config.redisUrl),
    ),
    log: api.log,
  };
  const context: Context = { ...parts, desk: new Desk(parts) };
  const commands = new CommandTable(context);
  const cluster = await joinCluster(context);

  drainOnClose(api);
  setSafeHeaders(api, config);
  logRequests(api);
  answerErrors(api);
  guardRoutes(api, context);
  await describeRoutes(api, context);
  healthRoute(api, context, cluster.isConnected);
  await serveAuth(api, context);
  for (const routes of [
    agentRoutes,
    visitorRoutes,
    queueRoutes,
    offerRoutes,
    sessionRoutes,
    recordRoutes,
  ]) {
    routes(api, context);
  }
  signallingCommands(commands, context);
  for (const serve of [serveDirectory, serveContent, serveCobrowse]) {
    await serve(api, commands, context);
  }
  await servePages(api, context);
  serveSockets(context, commands);

  const stopTime = await keepTime(context);
  api.addHook('preClose', async () => {
    await stopTime();
    context.hub.io.engine.close();
  });
  api.addHook('onClose', async () => {
    await context.desk.idle();
    cluster.leave();
    await context.db.destroy();
  });
  return { api, context, commands };
}
