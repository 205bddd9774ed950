import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import type { Api } from '../base/http/api';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { chatCommands } from './chat';
import { FilesInFlight } from './inFlight';
import { libraryRoutes } from './libraryRoutes';
import { logoRoutes } from './logoRoutes';
import { pointingCommands } from './pointing';
import { shareCommands } from './shareCommands';
import { sharedRoutes } from './sharedRoutes';
import { takeawayRoutes } from './takeawayRoutes';

/** The content library, what is shared in calls, and chat. */
export async function serveContent(
  api: Api,
  commands: CommandTable,
  context: Context,
): Promise<void> {
  await api.register(async scope => {
    await scope.register(multipart, {
      limits: {
        fileSize: MAX_FILE_BYTES,
        files: 1,
        fields: 4,
        fieldSize: 4096,
      },
    });
    const inFlight = new FilesInFlight();
    libraryRoutes(scope, context, inFlight);
    logoRoutes(scope, context, inFlight);
    sharedRoutes(scope, context, inFlight);
  });
  shareCommands(commands, context);
  chatCommands(commands, context);
  pointingCommands(commands, context);
  takeawayRoutes(api, context);
}
