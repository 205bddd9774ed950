import type { FastifyRequest } from 'fastify';
import { agentOf } from '../base/http/access';
import type { Principal } from '../base/principal';
import type { Change } from '../desk/change';
import type { Desk } from '../desk/desk';
import type { SeatRow } from '../schema/tables/calls';
import { getOwnSeat } from './queries';

type SeatedCommand<Result> = (change: Change, seat: SeatRow) => Promise<Result>;

/** Runs a command for someone who is in that call now. */
export function runSeated<Result>(
  desk: Desk,
  { id, orgId }: Principal,
  sessionId: string,
  command: SeatedCommand<Result>,
): Promise<Result> {
  return desk.run(orgId, async change =>
    command(change, await getOwnSeat(change.tx, id, sessionId)),
  );
}

/** Runs a command for an agent who is seated in the session that the request's path names. */
export function runFromSeat<Result>(
  desk: Desk,
  request: FastifyRequest & { params: { id: string } },
  command: SeatedCommand<Result>,
): Promise<Result> {
  return runSeated(desk, agentOf(request), request.params.id, command);
}
