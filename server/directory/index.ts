import type { Context } from '../context';
import type { Api } from '../http/api';
import type { CommandTable } from '../realtime/commands';
import { contactRoutes } from './contactRoutes';
import { rosterRoutes } from './rosterRoutes';
import { skillRoutes } from './skillRoutes';

export async function serveDirectory(
  api: Api,
  _commands: CommandTable,
  context: Context,
): Promise<void> {
  contactRoutes(api, context);
  skillRoutes(api, context);
  rosterRoutes(api, context);
}
