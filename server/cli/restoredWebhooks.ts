import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { OrgRow } from '../schema/tables/desk';

const COLUMNS = [
  'id',
  'webhookUrl',
  'webhookSecret',
  'eventWebhookUrl',
  'eventWebhookSecret',
] as const;

export type Webhooks = Pick<OrgRow, (typeof COLUMNS)[number]>[];

export function readWebhooks(db: Db): Promise<Webhooks> {
  return db.selectFrom('organisations').select(COLUMNS).execute();
}

/** Otherwise a receiver that was dropped since the backup would be sent customers' data again. */
export async function keepLaterWebhooks(
  db: Db,
  later: Webhooks,
): Promise<void> {
  for (const { id, ...webhooks } of later) {
    await updateRow(db, 'organisations', id, webhooks);
  }
}
