import { program } from 'commander';
import { Refusal } from '../../protocol/errors';
import { errorBody } from '../base/i18n';
import { version } from '../base/version';
import { agentCommands } from './agent';
import { backupCommand } from './backup';
import { checkCommand } from './check';
import { keyCommands } from './key';
import { orgCommands } from './org';
import { restoreCommand } from './restore';
import { serveCommand } from './serve';

program
  .name('video-desk')
  .description('A self-hosted video contact centre.')
  .version(version);

for (const addTo of [
  serveCommand,
  orgCommands,
  agentCommands,
  keyCommands,
  backupCommand,
  restoreCommand,
  checkCommand,
]) {
  addTo(program);
}

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  const { message } = error instanceof Refusal ? errorBody(error) : error;
  // A refused connection to several addresses has a code and no message.
  program.error(`error: ${message || error.code}`);
});
