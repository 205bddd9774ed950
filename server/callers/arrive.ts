import { Refusal } from '../../protocol/errors';
import type { NewRequest, VisitorPass } from '../../protocol/queue';
import { insertRow, updateRow } from '../base/db/rows';
import { fingerprint } from '../base/secrets';
import type { Change } from '../desk/change';
import { enqueue, getActiveSkill, requeue } from '../queue/stays';
import { admitOnce, beginVisit } from '../visits/passes';
import { canReconnect, getStanding, isWaiting } from './views';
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
  await getActiveSkill(change, skillId);
  return admitOnce(change, request, async token => {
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

/** Queues a customer again after a failed connection ended their call. */
export async function reconnectVisitor(
  change: Change,
  id: string,
): Promise<void> {
  const standing = await getStanding(change.tx, id);
  if (isWaiting(standing)) {
    return;
  }
  if (!canReconnect(standing)) {
    throw new Refusal('cannot_reconnect');
  }
  await updateRow(change.tx, 'visits', id, { ending: null });
  await requeue(change, id, null);
  if (standing.dropped) {
    await keepPlace(change, id);
  }
}
