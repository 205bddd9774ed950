import type { Context } from '../context';
import type { Api } from '../http/api';
import type { CommandTable } from '../realtime/commands';

export async function serveContent(
  _api: Api,
  _commands: CommandTable,
  _context: Context,
): Promise<void> {}
