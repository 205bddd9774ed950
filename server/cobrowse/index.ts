import type { Api } from '../base/http/api';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { controlCommands, mirrorCommands } from './commands';
import { Control } from './control';
import { serveGateway } from './gateway/serve';
import { Mirror } from './mirror';

const SWEEP_MS = 60_000;

export async function serveCobrowse(
  api: Api,
  commands: CommandTable,
  context: Context,
): Promise<void> {
  const { desk, clock, config, log } = context;
  const mirror = new Mirror(context);
  const control = new Control(context, mirror);
  controlCommands(commands, control);
  mirrorCommands(commands, control, mirror);
  serveGateway(api, context);

  const replaceLeaders = (sessionId?: string): Promise<void> =>
    control.replaceLeaders(sessionId).catch((error: unknown) => {
      log.error({ err: error }, 'a co-browse leader was not replaced');
    });
  desk.on('departure', ({ orgId, sessionId, kind }) => {
    if (desk.closing) {
      return;
    }
    void replaceLeaders(sessionId);
    // Anyone can read a public site without the gateway, and any agent can open a private one.
    if (kind !== 'agent' && config.cobrowse.intranet.length > 0) {
      control.changeHosts(orgId, sessionId).catch((error: unknown) => {
        log.error({ err: error }, 'co-browse hosts were not changed');
      });
    }
  });
  // The sweep covers a node that died between a departure and its hand-over.
  api.addHook('preClose', clock.repeat(SWEEP_MS, replaceLeaders));
}
