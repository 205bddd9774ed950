import * as z from 'zod/mini';
import { cobrowseInputs as inputs } from '../../protocol/cobrowse';
import { Chunk, Input, RecorderMessage } from '../../protocol/cobrowse/mirror';
import { type AssetNews, Happening } from '../../protocol/cobrowse/relay';
import type { CommandTable } from '../base/sockets/commands';
import type { AssetStore } from './assets/store';
import type { LivePages } from './live';
import type { Relay } from './relay';
import { browsingSender, hostingSender, senderAs } from './senders';

const News = RecorderMessage.check(
  z.refine(({ type }) => type === 'assets' || type === 'asset'),
) as z.ZodMiniType<AssetNews>;

/** Commands that carry the page's content, and what is done to it. */
export function relayCommands(
  commands: CommandTable,
  live: LivePages,
  relay: Relay,
  assets: AssetStore,
): void {
  commands.on('cobrowse.chunk', Chunk, (chunk, socket) => {
    const { sessionId, senderId } = hostingSender(live, socket);
    relay.pass(sessionId, { senderId, chunk });
  });

  commands.on('cobrowse.assets', News, (news, socket) =>
    assets.publish(hostingSender(live, socket).sessionId, news),
  );

  commands.on(
    'cobrowse.happened',
    z.object({ happening: Happening }),
    ({ happening }, socket) => {
      const { sessionId, senderId } = hostingSender(live, socket);
      relay.pass(sessionId, { senderId, happening });
    },
  );

  commands.on('cobrowse.behind', inputs.nothing, (_input, socket) => {
    const { sessionId, senderId: id } = browsingSender(live, socket);
    relay.catchUp(sessionId, { socket, id });
  });

  commands.on(
    'cobrowse.input',
    z.tuple([z.int(), Input]),
    ([turn, input], socket) => {
      const { sessionId, senderId } = senderAs(
        ['leaderId'],
        live,
        socket,
        turn,
      );
      relay.pass(sessionId, { senderId, demand: { type: 'input', input } });
    },
  );
}
