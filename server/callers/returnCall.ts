import { Refusal } from '../../protocol/errors';
import type { ReturnedCall } from '../../protocol/followUps';
import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import type { LinkPreview } from '../../protocol/sessions';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { findDialledFollowUp } from '../followups/attempts';
import { getInvitationByCode } from '../invitations/links';
import { listTopicsFor } from '../links/open';
import { enqueue } from '../queue/stays';
import { admitOnce, beginVisit } from '../visits/passes';
import { insertRequest } from './arrive';

// The link of an outbound call that rang out lets its holder call back.

type MissedCall = LinkPreview & {
  sessionId: string;
  customerId: string | null;
  agentId: string;
  skillId: string;
};

async function isReturned(db: Db, sessionId: string): Promise<boolean> {
  const visit = await db
    .selectFrom('visits')
    .innerJoin('requests', 'requests.id', 'visits.id')
    .select('visits.id')
    .where('returnsSessionId', '=', sessionId)
    .where(eb => eb('ending', 'is', null).or('agentId', 'is not', null))
    .executeTakeFirst();
  return visit !== undefined;
}

/** It can be returned for a day, by one visit at a time, until one is answered. */
export async function getMissedCall(
  db: Db,
  code: string,
  now: number,
): Promise<MissedCall> {
  const link = await getInvitationByCode(db, code);
  const { orgId, sessionId } = link;
  const dialled = await db
    .selectFrom('sessions')
    .innerJoin('callRecords', 'callRecords.sessionId', 'sessions.id')
    .select(['customerId', 'agentId'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.endedAt', '>', now - periods.returnCall)
    .where('answered', '=', 0)
    .executeTakeFirstOrThrow(() => new Refusal('link_expired'));
  // An agent who hung up first may have dialled the wrong person.
  if (link.state !== 'expired') {
    throw new Refusal('link_expired');
  }
  if (await isReturned(db, sessionId)) {
    throw new Refusal('link_used');
  }
  const followUp = await findDialledFollowUp(db, sessionId);
  const [topic] = await listTopicsFor(db, {
    orgId,
    agentId: dialled.agentId,
    skillId: followUp?.ownerId ?? null,
  });
  if (!topic) {
    throw new Refusal('link_expired');
  }
  return { ...link, ...dialled, skillId: topic.id };
}

/** Into the queue, for the agent who dialled, and for the skill if they are away. */
export function returnCall(
  change: Change,
  request: ReturnedCall,
): Promise<VisitorPass> {
  const { tx, org, now } = change;
  return admitOnce(change, request, async token => {
    const missed = await getMissedCall(tx, request.code, now);
    const { displayName: name, customerId, sessionId } = missed;
    const { language } = request;
    const pass = await beginVisit(
      change,
      { name, language, customerId },
      token,
    );
    await updateRow(tx, 'visits', pass.id, { returnsSessionId: sessionId });
    await insertRequest(change, pass.id, {
      customerName: name,
      channel: 'web',
    });
    await updateRow(tx, 'organisations', org.id, { namesAgents: 1 });
    await enqueue(change, {
      requestId: pass.id,
      skillId: missed.skillId,
      priority: 0,
      namedAgentId: missed.agentId,
      origin: null,
    });
    return pass;
  });
}
