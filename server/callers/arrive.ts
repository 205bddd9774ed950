import { Refusal } from '../../protocol/errors';
import type { NewRequest, VisitorPass } from '../../protocol/queue';
import { insertRow, updateRow } from '../base/db/rows';
import { fingerprint } from '../base/secrets';
import type { Change } from '../desk/change';
import { assertOpen } from '../hours/closure';
import { enqueue, getActiveSkill, requeue } from '../queue/stays';
import { isFull, readCall } from '../seats/call';
import { reseatVisitor } from '../seats/rejoin';
import { admitOnce, beginVisit } from '../visits/passes';
import { canRequeue, findCallDroppedFrom, getStanding } from './views';
import { keepPlace } from './visitorSocket';

export function insertRequest(
  { tx, org, now }: Change,
  id: string,
  {
    customerName,
    channel,
    pageUrl,
  }: Pick<NewRequest, 'customerName' | 'channel' | 'pageUrl'>,
): Promise<void> {
  return insertRow(tx, 'requests', {
    id,
    orgId: org.id,
    customerName,
    channel,
    pageUrl: pageUrl ?? null,
    createdAt: now,
  });
}

/** `address` is null for a caller whose waiting requests are not limited. */
export async function createRequest(
  change: Change,
  request: NewRequest,
  address: string | null,
): Promise<VisitorPass> {
  const { org } = change;
  const { skillId, customerName, language, priority = 0 } = request;
  const skill = await getActiveSkill(change, skillId);
  return admitOnce(change, request, async token => {
    assertOpen(org, skill, change.now);
    const pass = await beginVisit(
      change,
      { name: customerName, language },
      token,
    );
    await insertRequest(change, pass.id, request);
    const origin = address && fingerprint(`${org.id} ${address}`);
    await enqueue(change, { requestId: pass.id, skillId, priority, origin });
    return pass;
  });
}

/** After a failed connection: back to their call if it goes on, and otherwise to the queue. */
export async function reconnectVisitor(
  change: Change,
  id: string,
): Promise<void> {
  const standing = await getStanding(change.tx, id);
  if (!standing.ending) {
    return;
  }
  const sessionId = await findCallDroppedFrom(change.tx, standing);
  if (sessionId) {
    const hasRoom = !isFull(await readCall(change.tx, sessionId));
    if (hasRoom || !canRequeue(standing)) {
      return reseatVisitor(change, sessionId, id);
    }
  }
  if (!canRequeue(standing)) {
    throw new Refusal('cannot_reconnect');
  }
  await updateRow(change.tx, 'visits', id, { ending: null });
  await requeue(change, id, null);
  if (standing.dropped) {
    await keepPlace(change, id);
  }
}
