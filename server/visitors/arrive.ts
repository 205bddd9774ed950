import { Refusal } from '../../protocol/errors';
import type { NewRequest, VisitorPass } from '../../protocol/queue';
import { oneRow } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import { fingerprint } from '../base/secrets';
import type { Change } from '../desk/change';
import {
  enqueue,
  findRequest,
  getActiveSkill,
  isQueued,
  requeue,
} from '../routing/requests';
import { admitOnce, createVisitor } from './passes';
import { holdPlace } from './presence';
import { endedByFault, getVisitor } from './views';

const countWaitingFrom = oneRow((db, origin: string) =>
  db
    .selectFrom('requests')
    .select(({ fn }) => fn.countAll<number>().as('waiting'))
    .where('origin', '=', origin),
);

async function assertRoomFor(
  { tx, config }: Change,
  origin: string,
): Promise<void> {
  const { waiting } = await countWaitingFrom(tx, origin);
  if (waiting >= config.waitingPerAddress) {
    throw new Refusal('too_many_waiting');
  }
}

/** `address` is null for a caller whose waiting requests are not limited. */
export async function createRequest(
  change: Change,
  request: NewRequest,
  address: string | null,
): Promise<VisitorPass> {
  const { skillId, customerName, channel, priority = 0 } = request;
  await getActiveSkill(change, skillId);
  return admitOnce(change, request, async token => {
    const origin = address && fingerprint(`${change.org.id} ${address}`);
    if (origin) {
      await assertRoomFor(change, origin);
    }
    const pass = await createVisitor(change, customerName, token);
    await enqueue(change, {
      id: pass.id,
      skillId,
      customerName,
      channel,
      priority,
      origin,
    });
    return pass;
  });
}

/** Queues a customer again after a failed connection ended their call. */
export async function reconnectVisitor(
  change: Change,
  id: string,
): Promise<void> {
  const { tx } = change;
  const request = await findRequest(tx, id);
  if (isQueued(request)) {
    return;
  }
  const visitor = await getVisitor(tx, id);
  if (!request?.skillId || !endedByFault(visitor.ending)) {
    throw new Refusal('cannot_reconnect');
  }
  await updateRow(tx, 'visitors', id, { ending: null });
  await requeue(change, request, request.skillId, null);
  if (visitor.dropped) {
    await holdPlace(change, id);
  }
}
