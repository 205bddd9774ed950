import { Refusal } from '../../protocol/errors';
import { queueWebhook } from '../delivery/outbox';
import type { Change } from '../desk/change';
import type { FollowUpRow } from '../schema/tables/followUps';
import { addFollowUp, updateFollowUp } from './rows';

type Wish = Pick<FollowUpRow, 'name' | 'language' | 'requestId' | 'origin'> & {
  customerId: string;
  callAddress: string;
  skillId: string;
  /** The time of an appointment that they were early for. */
  notBefore?: number | null;
};

async function assertRoomFor(
  { tx, config }: Change,
  origin: string,
): Promise<void> {
  const { open } = await tx
    .selectFrom('followUps')
    .select(({ fn }) => fn.countAll<number>().as('open'))
    .where('origin', '=', origin)
    .executeTakeFirstOrThrow();
  if (open >= config.waitingPerAddress) {
    throw new Refusal('too_many_callbacks');
  }
}

/** Due as soon as may be, for the skill. A customer who asks again keeps their turn, with the newer address. */
export async function askForCallBack(
  change: Change,
  { skillId, notBefore, ...wish }: Wish,
): Promise<void> {
  const { customerId, callAddress, requestId, origin } = wish;
  const earlier = await change.tx
    .selectFrom('followUps')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('ownerId', '=', skillId)
    .where('cause', '=', 'callback')
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  if (earlier) {
    await updateFollowUp(change, earlier, { callAddress });
    if (callAddress !== earlier.callAddress) {
      await queueWebhook(change, 'callback.requested', earlier.id);
    }
    return;
  }
  if (origin) {
    await assertRoomFor(change, origin);
  }
  const id = await addFollowUp(change, {
    ...wish,
    cause: 'callback',
    ownerId: skillId,
    dueAt: Math.max(change.now, notBefore ?? 0),
  });
  change.record({ kind: 'callback_asked', requestId, skillId });
  await queueWebhook(change, 'callback.requested', id);
}
