import { Refusal } from '../../protocol/errors';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { listSeated } from '../seats/queries';
import { particularsOf } from '../seats/views';

// A request for help belongs to the asker's seat, so it ends when they leave.

async function listConnectedSupervisors({
  tx,
  org,
}: Change): Promise<string[]> {
  const supervisors = await tx
    .selectFrom('agents')
    .select('id')
    .where('orgId', '=', org.id)
    .where('role', '=', 'supervisor')
    .where('socketId', 'is not', null)
    .execute();
  return supervisors.map(({ id }) => id);
}

export async function askForHelp(change: Change, seat: SeatRow): Promise<void> {
  const { sessionId, id, displayName: helpFor } = seat;
  if (seat.asksForHelp) {
    return;
  }
  const seated = await listSeated(change.tx, sessionId);
  const toTell = (await listConnectedSupervisors(change)).filter(
    supervisorId => !seated.some(({ userId }) => userId === supervisorId),
  );
  if (toTell.length === 0) {
    throw new Refusal('no_supervisor');
  }
  await change.tx
    .updateTable('seats')
    .set({ asksForHelp: 1 })
    .where('sessionId', '=', sessionId)
    .where('id', '=', id)
    .execute();
  change.record({ kind: 'asked', ...particularsOf(seat) });
  change.sessions.add(sessionId);
  change.emit(toTell.map(audience.user), 'help.update', { sessionId, helpFor });
}

/** Help has come, or is no longer wanted. */
export async function endHelp(
  change: Change,
  { sessionId }: SeatRow,
): Promise<void> {
  const askers = await change.tx
    .updateTable('seats')
    .set({ asksForHelp: 0 })
    .where('sessionId', '=', sessionId)
    .where('asksForHelp', '=', 1)
    .returning('id')
    .execute();
  if (askers.length === 0) {
    return;
  }
  change.sessions.add(sessionId);
  for (const id of await listConnectedSupervisors(change)) {
    change.emit(audience.user(id), 'help.update', { sessionId, helpFor: null });
  }
}
