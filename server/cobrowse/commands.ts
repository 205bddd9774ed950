import {
  cobrowseInputs as inputs,
  Viewport,
  viewportOwner,
} from '../../protocol/cobrowse';
import { nowhere } from '../../protocol/cobrowsePlace';
import { Refusal } from '../../protocol/errors';
import type { CommandTable } from '../base/sockets/commands';
import { type DeskSocket, peerOf } from '../base/sockets/hub';
import { listSeated } from '../seats/queries';
import type { Control } from './control';
import type { Mirror } from './mirror';
import { answer, arrive, assertLeads, open } from './navigation';
import { nextTurn, step } from './rules';

function seatOf(socket: DeskSocket): { sessionId: string; id: string } {
  const peer = peerOf(socket);
  if (!peer?.seated) {
    throw new Refusal('not_in_session');
  }
  return { sessionId: peer.room, id: peer.id };
}

/** Commands that change what the database keeps. */
export function controlCommands(
  commands: CommandTable,
  control: Control,
): void {
  commands.on('cobrowse.open', inputs.open, (input, socket) =>
    control.run(socket, situation => open(situation, input)),
  );

  commands.on('cobrowse.answer', inputs.answer, (input, socket) =>
    control.runStarted(socket, situation => answer(situation, input)),
  );

  commands.on('cobrowse.step', inputs.step, ({ by }, socket) =>
    control.runStarted(socket, situation => {
      assertLeads(situation);
      const next = step(situation.change, situation.current, by);
      return by === 0 ? { next } : { next, place: nowhere };
    }),
  );

  commands.on('cobrowse.lead', inputs.lead, ({ leaderId }, socket) =>
    control.runStarted(socket, async situation => {
      const { change, seat, current } = situation;
      if (leaderId === current.leaderId) {
        return { next: current };
      }
      if (leaderId !== seat.id) {
        assertLeads(situation);
        const seated = await listSeated(change.tx, seat.sessionId);
        if (!seated.some(({ id }) => id === leaderId)) {
          throw new Refusal('not_found');
        }
      }
      return { next: nextTurn(change, { ...current, leaderId }) };
    }),
  );

  commands.on('cobrowse.pause', inputs.pause, ({ turn }, socket) =>
    control.runStarted(socket, situation => {
      assertLeads(situation, turn);
      return { next: { ...situation.current, paused: 1 } };
    }),
  );

  commands.on('cobrowse.viewport', Viewport, ({ width, height }, socket) =>
    control.runStarted(socket, async ({ change, seat, current }) => {
      const seated = await listSeated(change.tx, seat.sessionId);
      if (viewportOwner(seated)?.id !== seat.id) {
        throw new Refusal('forbidden');
      }
      const size = { width: Math.round(width), height: Math.round(height) };
      return { next: { ...current, ...size } };
    }),
  );

  commands.on('cobrowse.stop', inputs.nothing, (_input, socket) =>
    control.run(socket, () => ({ next: null })),
  );
}

/** Commands that come many times a second, and are judged from memory. */
export function mirrorCommands(
  commands: CommandTable,
  control: Control,
  mirror: Mirror,
): void {
  /** The sender's session, if the sender leads it in this turn. */
  function ledBy(socket: DeskSocket, turn: number): string {
    const { sessionId, id } = seatOf(socket);
    const shared = mirror.shared(sessionId);
    if (shared?.leaderId !== id || shared.turn !== turn) {
      throw new Refusal('cobrowse_not_leader');
    }
    return sessionId;
  }

  commands.on('cobrowse.join', inputs.nothing, async (_input, socket) => {
    const { sessionId } = seatOf(socket);
    await control.refresh(socket.data.principal.orgId, sessionId);
    mirror.greet(socket, sessionId);
  });

  commands.on('cobrowse.status', inputs.status, ({ viewing }, socket) => {
    const { sessionId, id } = seatOf(socket);
    mirror.publish(sessionId, { kind: 'viewer', id, viewing });
  });

  commands.on('cobrowse.move', inputs.move, ([turn, move], socket) => {
    const sessionId = ledBy(socket, turn);
    if (!mirror.shared(sessionId)?.paused) {
      mirror.publish(sessionId, { kind: 'move', turn, move, from: socket.id });
    }
  });

  commands.on('cobrowse.state', inputs.report, async (report, socket) => {
    const { turn, url, document, scrolls, pointer } = report;
    const sessionId = ledBy(socket, turn);
    const shared = mirror.shared(sessionId);
    if (shared?.url === url && shared.document === document && !shared.paused) {
      const place = { scrolls, pointer };
      mirror.publish(sessionId, {
        kind: 'place',
        turn,
        place,
        from: socket.id,
      });
    } else {
      await control.runStarted(socket, situation => arrive(situation, report));
    }
  });
}
