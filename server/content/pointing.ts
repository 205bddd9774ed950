import { Refusal } from '../../protocol/errors';
import { mayReceive } from '../../protocol/places';
import {
  CameraInSession,
  NewPoint,
  PhotoAnswer,
} from '../../protocol/pointing';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { listSeated } from '../seats/queries';
import { runSeated } from '../seats/seated';
import { assertReachesMainRoom, tellCall } from '../seats/tell';

/** The owner of a camera that this agent can see now. */
async function ownerInView(
  { tx }: Change,
  agent: SeatRow,
  ownerId: string,
): Promise<SeatRow> {
  if (agent.kind !== 'agent') {
    throw new Refusal('forbidden');
  }
  const seats = await listSeated(tx, agent.sessionId);
  const owner = seats.find(({ id }) => id === ownerId);
  if (!owner) {
    throw new Refusal('not_found');
  }
  if (!mayReceive(agent, 'live', owner.place)) {
    throw new Refusal('on_hold');
  }
  return owner;
}

/** Point and Take photo. Neither is stored: a photo arrives as its owner's upload. */
export function pointingCommands(
  commands: CommandTable,
  { desk }: Context,
): void {
  commands.on('point', NewPoint, (point, { data }) =>
    runSeated(desk, data.principal, point.sessionId, async (change, seat) => {
      await ownerInView(change, seat, point.ownerId);
      await tellCall(change, seat, 'point', {
        ...point,
        byName: seat.displayName,
      });
    }),
  );

  commands.on('photo.ask', CameraInSession, (camera, { data }) =>
    runSeated(desk, data.principal, camera.sessionId, async (change, seat) => {
      if ((await ownerInView(change, seat, camera.ownerId)).kind === 'agent') {
        throw new Refusal('forbidden');
      }
      // The photo would join the documents, which everyone has in common.
      assertReachesMainRoom(seat);
      await tellCall(change, seat, 'photo', {
        ...camera,
        state: 'asked',
        byName: seat.displayName,
      });
    }),
  );

  commands.on('photo.answer', PhotoAnswer, (answer, { data }) =>
    runSeated(desk, data.principal, answer.sessionId, (change, seat) =>
      tellCall(change, seat, 'photo', {
        ...answer,
        ownerId: seat.id,
        byName: seat.displayName,
      }),
    ),
  );
}
