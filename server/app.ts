import { agentAccounts } from './accounts/agentAccounts';
import { identify } from './accounts/identify';
import { authRoutes } from './accounts/routes';
import { sweepSignIns } from './accounts/sweep';
import { auditRoutes } from './audit/routes';
import { serveAuth } from './base/auth';
import { type Clock, systemClock } from './base/clock';
import { openDatabase } from './base/db/open';
import { keepScrubbed } from './base/db/scrub';
import { guardRoutes } from './base/http/access';
import { type Api, createApi } from './base/http/api';
import { drainOnClose } from './base/http/drain';
import { setSafeHeaders } from './base/http/headers';
import { healthRoute } from './base/http/health';
import { logRequests } from './base/http/log';
import { describeRoutes } from './base/http/operations';
import { Rates } from './base/http/rates';
import { answerErrors } from './base/http/refusals';
import { SecretSalt } from './base/salt';
import { joinCluster } from './base/sockets/cluster';
import { CommandTable } from './base/sockets/commands';
import { Hub } from './base/sockets/hub';
import { createSocketServer } from './base/sockets/transport';
import { callBackRoutes } from './callers/callBackRoutes';
import { callerRoutes } from './callers/routes';
import { serveCobrowse } from './cobrowse';
import type { Config } from './config';
import { signallingCommands } from './connections/signalling';
import { serveSockets } from './connections/sockets';
import { serveContent } from './content';
import type { Context } from './context';
import { Desk } from './desk/desk';
import { keepTime } from './desk/timekeeper';
import { contactRoutes } from './directory/contactRoutes';
import { languageRoutes } from './directory/languageRoutes';
import { rosterRoutes } from './directory/rosterRoutes';
import { skillRoutes } from './directory/skillRoutes';
import { followUpRoutes } from './followups/routes';
import { serveHold } from './hold';
import { hoursRoutes } from './hours/routes';
import { invitationRoutes } from './invitations/routes';
import { linkRoutes } from './links/routes';
import { serveMetrics } from './metrics';
import { offerRoutes } from './offers/routes';
import { sweepOffers } from './offers/sweep';
import { organisationRoutes } from './orgs/routes';
import { agentRoutes } from './presence/routes';
import { retentionRoutes } from './privacy/retentionRoutes';
import { personRoutes } from './privacy/routes';
import { finishErasures, sweepPersonalData } from './privacy/sweep';
import { runQueueBoard } from './queue/board';
import { queueRoutes } from './queue/routes';
import { recordRoutes } from './records/routes';
import { reportRoutes } from './reports/routes';
import { deskRules } from './rules';
import { migrations } from './schema/migrations';
import { sessionRoutes } from './sessions/routes';
import { spotlightCommands } from './spotlight/commands';
import { supervisionRoutes } from './supervision/routes';
import { transferRoutes } from './transfers/routes';
import { serveButton } from './web/button';
import { servePages } from './web/pages';
import { deliverWebhooks } from './webhooks/deliver';
import { describedWebhooks } from './webhooks/openApi';

export type App = { api: Api; context: Context; commands: CommandTable };

/** Builds the whole server without listening. `api.close()` takes it all down again. */
export async function buildApp(
  config: Config,
  clock: Clock = systemClock(),
): Promise<App> {
  const api = createApi(config);
  const rates = new Rates(clock);
  const parts = {
    config,
    clock,
    rates,
    db: await openDatabase(config, migrations),
    salt: new SecretSalt(config),
    hub: new Hub(
      createSocketServer(api.server, config, rates),
      Boolean(config.redisUrl),
    ),
    log: api.log,
  };
  const desk = new Desk(parts, self => deskRules(parts, self));
  const context: Context = { ...parts, desk };
  const commands = new CommandTable(context);
  const cluster = await joinCluster(context);

  drainOnClose(api);
  setSafeHeaders(api, config);
  logRequests(api);
  answerErrors(api);
  guardRoutes(api, context, token => identify(context, token));
  await describeRoutes(api, context, describedWebhooks);
  serveMetrics(api, commands, context);
  healthRoute(api, context, cluster.isConnected);
  await serveAuth(api, context, agentAccounts(context.db));
  for (const routes of [
    authRoutes,
    agentRoutes,
    callerRoutes,
    callBackRoutes,
    followUpRoutes,
    linkRoutes,
    queueRoutes,
    offerRoutes,
    sessionRoutes,
    transferRoutes,
    invitationRoutes,
    recordRoutes,
    supervisionRoutes,
    organisationRoutes,
    hoursRoutes,
    auditRoutes,
    personRoutes,
    retentionRoutes,
    reportRoutes,
    contactRoutes,
    skillRoutes,
    languageRoutes,
    rosterRoutes,
  ]) {
    routes(api, context);
  }
  signallingCommands(commands, context);
  spotlightCommands(commands, context);
  serveHold(api, commands, context);
  await serveContent(api, commands, context);
  await serveCobrowse(api, commands, context);
  await servePages(api, context);
  await serveButton(api, context);
  serveSockets(context, commands);

  api.addHook('preClose', sweepSignIns(context));
  const stopTime = await keepTime(context, desk);
  await finishErasures(context);
  api.addHook('preClose', sweepOffers(context));
  api.addHook('preClose', sweepPersonalData(context));
  api.addHook('preClose', runQueueBoard(context));
  api.addHook('preClose', deliverWebhooks(context));
  api.addHook('preClose', async () => {
    await stopTime();
    context.hub.io.engine.close();
  });
  const closeDatabase = await keepScrubbed(context);
  api.addHook('onClose', async () => {
    await desk.idle();
    cluster.leave();
    await closeDatabase();
  });
  return { api, context, commands };
}
