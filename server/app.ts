import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { Server } from 'socket.io';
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
import type { Api } from './http/api';
import { answerErrors } from './http/refusals';
import { offerRoutes } from './offers/routes';
import { CommandTable } from './realtime/commands';
import { Hub } from './realtime/hub';
import { signallingCommands } from './realtime/signalling';
import { serveSockets } from './realtime/sockets';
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
  const api = Fastify({
    logger: { level: config.logLevel },
    trustProxy: config.trustedProxies,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);

  const io = new Server(api.server, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: 5000,
    pingTimeout: 5000,
  });
  const parts = {
    config,
    clock,
    db: await openDatabase(config),
    hub: new Hub(io),
    log: api.log,
  };
  const context: Context = { ...parts, desk: new Desk(parts) };
  const commands = new CommandTable(api.log);

  answerErrors(api);
  guardRoutes(api, context);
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
    context.hub.resyncAll();
  });
  api.addHook('onClose', async () => {
    await context.desk.idle();
    await context.db.destroy();
  });
  return { api, context, commands };
}
