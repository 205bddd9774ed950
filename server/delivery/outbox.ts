import { randomUUID } from 'node:crypto';
import type { WebhookType } from '../../protocol/webhooks';
import { insertRow } from '../base/db/rows';
import type { Change } from '../desk/change';

/** Stores an event in the transaction of its fact, for `webhooks/` to send. */
export async function queueWebhook(
  { tx, org, now }: Change,
  type: WebhookType,
  subjectId: string,
  agentId: string | null = null,
): Promise<void> {
  if (org.eventWebhookUrl) {
    await insertRow(tx, 'webhooks', {
      id: randomUUID(),
      orgId: org.id,
      type,
      subjectId,
      agentId,
      at: now,
      dueAt: now,
    });
  }
}
