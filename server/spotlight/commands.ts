import { spotlightInputs as inputs } from '../../protocol/spotlight';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { getOwnSeat } from '../seats/queries';
import { reachesMainRoom } from '../seats/tell';
import {
  getSpotlight,
  noteSeen,
  putInSpotlight,
  takeFromSpotlight,
} from './spotlight';

export function spotlightCommands(
  commands: CommandTable,
  { db, desk, log }: Context,
): void {
  commands.on('spotlight.sync', inputs.sync, async (_input, { data }) => {
    const { sessionId } = await getOwnSeat(db, data.principal.id);
    return getSpotlight(db, sessionId);
  });

  commands.on('spotlight.screen', inputs.screen, ({ sharing }, { data }) =>
    desk.run(data.principal.orgId, async change => {
      const seat = await getOwnSeat(change.tx, data.principal.id);
      // A screen that is shared aside is no news for those on hold.
      const move =
        sharing && reachesMainRoom(seat) ? putInSpotlight : takeFromSpotlight;
      await move(change, seat.sessionId, 'screen', seat.id);
    }),
  );

  commands.on('spotlight.seen', inputs.seen, (input, { data }) =>
    desk.run(data.principal.orgId, async change => {
      const seat = await getOwnSeat(change.tx, data.principal.id);
      if (reachesMainRoom(seat)) {
        await noteSeen(change, seat, input);
      }
    }),
  );

  async function endScreenOf(
    id: string,
    orgId: string,
    sessionId: string,
  ): Promise<void> {
    if ((await getSpotlight(db, sessionId)).presenterId === id) {
      await desk.run(orgId, change =>
        takeFromSpotlight(change, sessionId, 'screen', id),
      );
    }
  }

  desk.on('departure', ({ id, orgId, sessionId }) => {
    if (!desk.closing) {
      endScreenOf(id, orgId, sessionId).catch((error: unknown) => {
        log.error({ err: error }, 'a screen stayed in the spotlight');
      });
    }
  });
}
