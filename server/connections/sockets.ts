import { Refusal } from '../../protocol/errors';
import { Handshake } from '../../protocol/events';
import { identify } from '../accounts/identify';
import { takeWorkstation } from '../accounts/signOut';
import { parseInput, refusalFor } from '../base/http/refusals';
import { errorBody } from '../base/i18n';
import type { CommandTable } from '../base/sockets/commands';
import type { DeskSocket } from '../base/sockets/hub';
import { addressOf } from '../base/sockets/transport';
import { visitorConnected, visitorSocketLost } from '../callers/visitorSocket';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import {
  agentConnected,
  agentSocketLost,
  assertMayClaim,
} from '../presence/agentSocket';
import { readSnapshot, roomsFor } from './snapshot';

function deviceOf(socket: DeskSocket): Required<Omit<Handshake, 'token'>> {
  const { deviceId = socket.id, claim = 'start' } = parseInput(
    Handshake,
    socket.handshake.auth,
  );
  return { deviceId, claim };
}

async function authenticate(
  context: Context,
  socket: DeskSocket,
): Promise<void> {
  const { token } = parseInput(Handshake, socket.handshake.auth);
  const principal = await identify(context, token);
  if (principal.kind === 'key') {
    throw new Refusal('forbidden');
  }
  context.rates.count(
    'connections',
    addressOf(socket.request, context.config),
    principal,
  );
  if (principal.kind === 'agent') {
    await assertMayClaim(context.db, principal.id, deviceOf(socket));
  }
  socket.data.principal = principal;
}

async function welcome(
  change: Change,
  socket: DeskSocket,
  nodeId: string,
): Promise<void> {
  const { principal } = socket.data;
  const presence = { socketId: socket.id, nodeId };
  if (principal.kind === 'agent') {
    await takeWorkstation(change, principal);
  }
  const replacedSocketId =
    principal.kind === 'agent'
      ? await agentConnected(change, principal.id, {
          ...presence,
          deviceId: deviceOf(socket).deviceId,
        })
      : await visitorConnected(change, principal.id, presence);
  // Read before routing, so that a new offer arrives as an event and is acknowledged.
  const snapshot = await readSnapshot(change, principal);
  change.beforeEvents(hub => {
    if (replacedSocketId) {
      hub.dismiss(replacedSocketId, 'replaced');
    }
    if (socket.connected) {
      socket.join(roomsFor(snapshot));
      hub.emit(socket.id, 'snapshot', { ...change.stamp, ...snapshot });
    }
  });
}

/** Follows each socket from its handshake to its end. */
export function serveSockets(context: Context, commands: CommandTable): void {
  const { hub, desk, clock, log } = context;

  hub.io.use((socket, next) => {
    authenticate(context, socket).then(
      () => next(),
      (error: unknown) => {
        const body = errorBody(refusalFor(error, log));
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  hub.io.on('connection', socket => {
    const { kind, id, orgId } = socket.data.principal;
    const closeOnError = (error: unknown): void => {
      refusalFor(error, log);
      socket.conn.close();
    };
    hub.enrol(socket);
    commands.serve(socket);
    desk
      .run(orgId, change => welcome(change, socket, desk.nodeId))
      .catch(closeOnError);

    let heardAt = clock.now();
    socket.conn.on('packet', () => {
      heardAt = clock.now();
    });
    socket.on('disconnect', reason => {
      const loss = {
        socketId: socket.id,
        heardAt: reason === 'ping timeout' ? heardAt : clock.now(),
        byServer: socket.data.resyncing === true,
      };
      // A shutdown is left to look like a crash, which withdraws no offer.
      if (!desk.closing) {
        const lost = kind === 'agent' ? agentSocketLost : visitorSocketLost;
        void desk.runUnasked(orgId, change => lost(change, id, loss));
      }
    });
  });
}
