import { setStatus, updateAgent } from '../agents/status';
import type { Change } from '../desk/change';
import { getMember } from '../directory/roster';
import { withdrawOfferOf } from '../offers/refuse';
import { findSeat } from '../seats/queries';

/** Stops calls ringing for an agent. One who is in a call or its wrap-up finishes first. */
export async function setAway(change: Change, agentId: string): Promise<void> {
  const { tx, org } = change;
  const { status, statusBeforeDialling } = await getMember(tx, org.id, agentId);
  if (status === 'wrapup' || (await findSeat(tx, agentId))) {
    await updateAgent(change, agentId, {
      afterWrapUp: 'away',
      statusBeforeDialling: statusBeforeDialling && 'away',
    });
  } else if (status === 'available' || status === 'busy') {
    await withdrawOfferOf(change, agentId);
    await setStatus(change, agentId, 'away', { statusReason: 'supervisor' });
  }
}
