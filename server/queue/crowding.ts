import { Refusal } from '../../protocol/errors';
import { limits } from '../../protocol/limits';
import { oneRow, type Param, write } from '../base/db/prepared';
import type { Change } from '../desk/change';
import type { StayRow } from '../schema/tables/queue';
import { BEHIND_EVERYONE } from './order';

// One network address has only so many places among other people's calls.

const countWaitingFrom = oneRow((db, origin: Param<string>) =>
  db
    .selectFrom('stays')
    .select(({ fn }) => fn.countAll<number>().as('waiting'))
    .where('origin', '=', origin),
);

/** Whether a further call from here must wait behind everyone. Far past that, it is refused. */
export async function isCrowded(
  { tx, config }: Change,
  origin: string,
): Promise<boolean> {
  const { waiting } = await countWaitingFrom(tx, origin);
  if (waiting >= config.waitingPerAddress) {
    throw new Refusal('too_many_waiting');
  }
  return waiting >= limits.placesPerAddress;
}

const promoteNext = write((db, origin: Param<string>, arrival: Param<number>) =>
  db
    .updateTable('stays')
    .set(eb => ({ precedence: eb.ref('priority'), arrival }))
    .where('id', '=', eb =>
      eb
        .selectFrom('stays')
        .select('id')
        .where('origin', '=', origin)
        .where('precedence', '=', BEHIND_EVERYONE)
        .orderBy('arrival')
        .limit(1),
    ),
);

/** A place that is given up goes to the address's next call, which joins the queue at its end. */
export async function passPlaceOn(
  { tx, org }: Change,
  { origin, precedence }: StayRow,
): Promise<void> {
  if (origin && precedence !== BEHIND_EVERYONE) {
    await promoteNext(tx, origin, org.revision);
  }
}
