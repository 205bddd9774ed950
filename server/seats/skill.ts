import type { Db } from '../base/db/open';

/** The skill that an agent's part in a call counts under. */
export async function skillOfPart(
  db: Db,
  sessionId: string,
  agentId: string | null,
): Promise<string | null> {
  const record = await db
    .selectFrom('callRecords')
    .select('skillId')
    .where('sessionId', '=', sessionId)
    .where('agentId', '=', agentId)
    .executeTakeFirst();
  return record?.skillId ?? null;
}
