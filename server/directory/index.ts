import type { Api } from '../base/http/api';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { contactRoutes } from './contactRoutes';
import { languageRoutes } from './languageRoutes';
import { rosterRoutes } from './rosterRoutes';
import { skillRoutes } from './skillRoutes';

export async function serveDirectory(
  api: Api,
  _commands: CommandTable,
  context: Context,
): Promise<void> {
  contactRoutes(api, context);
  skillRoutes(api, context);
  languageRoutes(api, context);
  rosterRoutes(api, context);
}
