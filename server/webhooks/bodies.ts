import {
  webhookBody,
  type WebhookData,
  type WebhookType,
} from '../../protocol/webhooks';
import type { Db } from '../base/db/open';
import { findDialledFollowUp } from '../followups/attempts';
import { getRecord } from '../records/views';
import type { WebhookRow } from '../schema/tables/webhooks';

type Reader<Type extends WebhookType> = (
  db: Db,
  row: WebhookRow,
) => Promise<WebhookData<Type> | undefined>;

async function readCustomer(
  db: Db,
  id: string | null,
): Promise<WebhookData<WebhookType>['customer']> {
  const customer = await db
    .selectFrom('customers')
    .select(['id', 'reference'])
    .where('id', '=', id)
    .executeTakeFirst();
  return customer ?? null;
}

const readCall: Reader<'call.ended'> = async (db, { subjectId, at }) => {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', subjectId)
    .executeTakeFirst();
  const agents = await db
    .selectFrom('callRecords')
    .innerJoin('agents', 'agents.id', 'callRecords.agentId')
    .select(['id', 'displayName as name', 'durationSec', 'answered'])
    .where('sessionId', '=', subjectId)
    .orderBy('startedAt')
    .execute();
  const answered = agents.some(agent => agent.answered);
  return (
    session && {
      ...session,
      sessionId: session.id,
      customer: await readCustomer(db, session.customerId),
      endedAt: at,
      answered,
      // A dialling that nobody picked up has failed too.
      dropped: answered && session.state === 'failed',
      agents,
      followUpId: (await findDialledFollowUp(db, subjectId))?.id ?? null,
    }
  );
};

const readWrapUp: Reader<'wrapup.saved'> = async (db, row) => {
  const session = await db
    .selectFrom('sessions')
    .select('customerId')
    .where('id', '=', row.subjectId)
    .executeTakeFirst();
  return (
    session && {
      ...(await getRecord(db, row.orgId, row.subjectId, row.agentId!)),
      customer: await readCustomer(db, session.customerId),
    }
  );
};

const readCallBack: Reader<'callback.requested'> = async (db, row) => {
  const callBack = await db
    .selectFrom('followUps')
    .leftJoin('skills', 'skills.id', 'followUps.ownerId')
    .select([
      'followUps.id as followUpId',
      'followUps.name',
      'customerId',
      'callAddress',
      'dueAt',
      'skills.name as skillName',
    ])
    .where('followUps.id', '=', row.subjectId)
    .executeTakeFirst();
  return (
    callBack && {
      ...callBack,
      customer: await readCustomer(db, callBack.customerId),
    }
  );
};

const readers: { [Type in WebhookType]: Reader<Type> } = {
  'call.ended': readCall,
  'wrapup.saved': readWrapUp,
  'callback.requested': readCallBack,
};

/** From what is stored now, so that nothing erased since is sent. Null if its subject is gone. */
export async function buildBody(
  db: Db,
  organisation: string,
  row: WebhookRow,
): Promise<string | null> {
  const { type, at } = row;
  const data = await readers[type](db, row);
  const timestamp = new Date(at).toISOString();
  // The schema drops every column that it does not name.
  return data
    ? JSON.stringify(
        webhookBody(type).parse({ type, timestamp, organisation, data }),
      )
    : null;
}
