import type { Principal } from '../base/principal';
import type { Change } from '../desk/change';
import type { Desk } from '../desk/desk';
import type { ParticipantRow } from '../schema/tables/desk';
import { getOwnSeat } from './queries';

/** Runs a command for someone who is in that call now. */
export function runSeated<Result>(
  desk: Desk,
  { id, orgId }: Principal,
  sessionId: string,
  command: (change: Change, seat: ParticipantRow) => Promise<Result>,
): Promise<Result> {
  return desk.run(orgId, async change =>
    command(change, await getOwnSeat(change.tx, id, sessionId)),
  );
}
