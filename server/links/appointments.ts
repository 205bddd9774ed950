import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';

/** If the link is an appointment with an agent, their list of those to come has changed. */
export async function tellNamedAgent(
  change: Change,
  linkId: string,
): Promise<void> {
  const { agentId, startsAt } = await change.tx
    .selectFrom('links')
    .select(['agentId', 'startsAt'])
    .where('id', '=', linkId)
    .executeTakeFirstOrThrow();
  if (agentId && startsAt !== null) {
    change.emit(audience.user(agentId), 'appointments.changed', change.stamp);
  }
}
