import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { OutgoingSignal } from '../../protocol/rooms';
import type { CommandTable } from '../base/sockets/commands';
import { audience, peerOf } from '../base/sockets/hub';
import type { Context } from '../context';
import { iceConfigFor } from '../relay/credentials';

const Nothing = z.strictObject({});

export function signallingCommands(
  commands: CommandTable,
  { hub, config, clock }: Context,
): void {
  commands.on('heartbeat', Nothing, () => {});

  commands.on('signal', OutgoingSignal, ({ room, to, data }, socket) => {
    const sender = peerOf(socket);
    if (sender?.room !== room) {
      throw new Refusal('not_in_session');
    }
    hub.emit(audience.peer(room, to), 'signal', {
      room,
      from: sender.id,
      data,
    });
  });

  commands.on('ice.renew', Nothing, (_input, socket) => {
    const peer = peerOf(socket);
    if (!peer) {
      throw new Refusal('not_in_session');
    }
    const isAgent = socket.data.principal.kind === 'agent';
    return iceConfigFor(config, { id: peer.id, isAgent }, clock.now());
  });
}
