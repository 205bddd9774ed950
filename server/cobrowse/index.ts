import type { Api } from '../base/http/api';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { AssetStore } from './assets/store';
import { controlCommands } from './commands';
import { Control } from './control';
import { serveGateway } from './gateway/serve';
import { LivePages } from './live';
import { liveCommands } from './liveCommands';
import { Relay } from './relay';
import { relayCommands } from './relayCommands';
import { mirrorRoutes } from './routes';

const SWEEP_MS = 60_000;

export async function serveCobrowse(
  api: Api,
  commands: CommandTable,
  context: Context,
): Promise<void> {
  const { desk, clock, hub, log } = context;
  const live = new LivePages(context);
  const control = new Control(context, live);
  const relay = new Relay(hub, live);
  const assets = new AssetStore(context, live, relay);
  controlCommands(commands, control);
  liveCommands(commands, context, control, live);
  relayCommands(commands, live, relay, assets);
  serveGateway(api, context);
  await api.register(async (pages: Api) =>
    mirrorRoutes(pages, context, { control, live, assets }),
  );

  const replaceDeparted = (sessionId?: string): Promise<void> =>
    control.replaceDeparted(sessionId).catch((error: unknown) => {
      log.error({ err: error }, 'a co-browse host or leader was not replaced');
    });
  desk.on('departure', ({ sessionId }) => {
    if (!desk.closing) {
      void replaceDeparted(sessionId);
    }
  });
  // The sweep covers a node that died between a departure and its hand-over.
  api.addHook('preClose', clock.repeat(SWEEP_MS, replaceDeparted));
  api.addHook('preClose', async () => assets.close());
}
