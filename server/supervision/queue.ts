import { Refusal } from '../../protocol/errors';
import { limits } from '../../protocol/limits';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { closeOffer, getReadyColleague, openOfferWhere } from '../offers/ring';
import { BEHIND_EVERYONE, isQueued } from '../queue/order';
import { findOpenStay } from '../queue/stays';
import { getRequestView } from '../queue/views';
import { selectPresent } from '../routing/match';
import { ringMatches } from '../routing/pass';
import type { StayRow } from '../schema/tables/queue';

async function getOpenStay(
  { tx, org }: Change,
  requestId: string,
): Promise<StayRow> {
  const { state } = await getRequestView(tx, org.id, requestId);
  const stay = await findOpenStay(tx, requestId);
  if (!stay) {
    throw new Refusal(
      state === 'connected' ? 'already_answered' : 'caller_left',
    );
  }
  return stay;
}

/** Puts a waiting call ahead of all others, for this stay. Its priority is left alone. */
export async function moveToFront(
  change: Change,
  supervisorId: string,
  requestId: string,
): Promise<void> {
  const { tx, org } = change;
  const stay = await getOpenStay(change, requestId);
  const { highest } = await tx
    .selectFrom('stays')
    .select(({ fn }) => fn.max<number | null>('precedence').as('highest'))
    .where('orgId', '=', org.id)
    .where('id', '!=', stay.id)
    .where(isQueued)
    .executeTakeFirstOrThrow();
  await updateRow(tx, 'stays', stay.id, {
    precedence: Math.max(highest ?? 0, limits.priority) + 1,
    // It held none of its address's places, so it has none to pass on.
    origin: stay.precedence === BEHIND_EVERYONE ? null : stay.origin,
  });
  change.record({
    kind: 'supervised',
    reason: 'front',
    requestId,
    agentId: supervisorId,
  });
  change.reroute();
}

/** Rings one agent for a waiting call, whatever their skills. If they miss it, it is routed as usual. */
export async function assignCall(
  change: Change,
  supervisorId: string,
  requestId: string,
  agentId: string,
): Promise<void> {
  const { tx } = change;
  const { id } = await getOpenStay(change, requestId);
  const ringing = await openOfferWhere(tx, 'requestId', requestId);
  if (ringing?.agentId === agentId) {
    return;
  }
  await getReadyColleague(change, supervisorId, agentId);
  const stay = await selectPresent(tx)
    .where('stays.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('caller_disconnected'));
  if (ringing) {
    await closeOffer(change, ringing, 'cancelled');
  }
  await ringMatches(change, [{ stay, agentId }]);
  change.record({
    kind: 'supervised',
    reason: 'assign',
    requestId,
    agentId: supervisorId,
  });
  change.reroute();
}
