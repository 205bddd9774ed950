import {
  cobrowseInputs as inputs,
  Viewport,
  viewportOwner,
} from '../../protocol/cobrowse';
import { Refusal } from '../../protocol/errors';
import type { CommandTable } from '../base/sockets/commands';
import { listSeated } from '../seats/queries';
import type { Control } from './control';
import {
  answer,
  assertHosts,
  assertLeads,
  open,
  stepThroughHistory,
} from './navigation';
import { nextTurn } from './rules';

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

  commands.on('cobrowse.step', inputs.step, (input, socket) =>
    control.runStarted(socket, situation =>
      stepThroughHistory(situation, input),
    ),
  );

  commands.on('cobrowse.consent', inputs.consent, ({ load, agree }, socket) =>
    control.runStarted(socket, ({ seat, current }) => {
      if (current.hostId !== seat.id) {
        throw new Refusal('cobrowse_not_host');
      }
      const isOpen = current.consent === 'asked' && current.load === load;
      const consent = agree ? 'given' : 'declined';
      return { next: isOpen ? { ...current, consent } : current };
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
      return {
        next: nextTurn(change, { ...current, leaderId }),
        forEveryone: seat.kind === 'agent',
      };
    }),
  );

  commands.on('cobrowse.pause', inputs.pause, ({ turn }, socket) =>
    control.runStarted(socket, situation => {
      assertHosts(situation, turn);
      return { next: { ...situation.current, paused: 1 } };
    }),
  );

  commands.on('cobrowse.reopen', inputs.nothing, (_input, socket) =>
    control.runStarted(socket, situation => {
      assertHosts(situation);
      return { next: { ...situation.current, reopened: 1 } };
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
