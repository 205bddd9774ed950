import { Refusal } from '../../protocol/errors';
import type { NewCallBack } from '../../protocol/followUps';
import type { Change } from '../desk/change';
import { askForCallBack } from '../followups/callBack';
import { getOpenLink } from '../links/open';
import { getActiveSkill } from '../queue/stays';
import type { VisitRow } from '../schema/tables/queue';
import { hasAgent, readCall } from '../seats/call';
import { findSeat } from '../seats/queries';
import { addCustomer } from '../visits/customers';
import { endVisit, getVisit } from '../visits/visits';
import { chooseSkill } from './byLink';
import { endWait } from './leave';

// "Call me back". `origin` is null for a caller whose network address is not limited.

/** The skill of their last stay, or of the appointment that they are early for. */
async function findSkillAwaited(
  { tx }: Change,
  { id, queueSkillId }: VisitRow,
): Promise<string | undefined> {
  const stay = await tx
    .selectFrom('stays')
    .select('skillId')
    .where('requestId', '=', id)
    .orderBy('turn', 'desc')
    .executeTakeFirst();
  const skill = await tx
    .selectFrom('skills')
    .select('id')
    .where('id', '=', stay?.skillId ?? queueSkillId)
    .executeTakeFirst();
  return skill?.id;
}

/** In place of a wait, or after one that ran out. */
export async function callBackVisitor(
  change: Change,
  id: string,
  callAddress: string,
  origin: string | null,
): Promise<void> {
  const { tx } = change;
  const visit = await getVisit(tx, id);
  const { customerId, displayName, language, ending } = visit;
  if (ending === 'callback') {
    return;
  }
  const seat = await findSeat(tx, id);
  if (seat && hasAgent(await readCall(tx, seat.sessionId))) {
    throw new Refusal('already_answered');
  }
  const skillId = await findSkillAwaited(change, visit);
  if (!skillId || (ending && ending !== 'expired')) {
    throw new Refusal('not_waiting');
  }
  await (ending ? endVisit : endWait)(change, id, 'callback');
  await askForCallBack(change, {
    skillId,
    notBefore: visit.queueAt,
    customerId,
    name: displayName,
    callAddress,
    language,
    requestId: id,
    origin,
  });
}

async function callBackByLink(
  change: Change,
  code: string,
  { callAddress, skillId: wanted, language }: NewCallBack,
): Promise<void> {
  const link = await getOpenLink(change.tx, code, change.now);
  if (link.orgId !== change.org.id) {
    throw new Refusal('link_unknown');
  }
  const skillId = await chooseSkill(change, link, wanted);
  if (!skillId) {
    throw new Refusal('unknown_skill');
  }
  await askForCallBack(change, {
    customerId: link.customerId,
    name: link.name,
    callAddress,
    language: language ?? link.language,
    skillId,
    notBefore: link.startsAt,
    requestId: null,
    origin: null,
  });
}

async function callBackByName(
  change: Change,
  request: NewCallBack,
  origin: string | null,
): Promise<void> {
  const { tx } = change;
  const { customerName: name = '', callAddress, language = null } = request;
  const { id: skillId } = await getActiveSkill(change, request.skillId ?? '');
  const repeated = await tx
    .selectFrom('followUps')
    .select('id')
    .where('callAddress', '=', callAddress)
    .where('closedAt', 'is', null)
    .where('ownerId', '=', skillId)
    .where('cause', '=', 'callback')
    .where('name', '=', name)
    .executeTakeFirst();
  if (!repeated) {
    await askForCallBack(change, {
      customerId: await addCustomer(change, name),
      name,
      callAddress,
      language,
      skillId,
      requestId: null,
      origin,
    });
  }
}

/** Without joining the queue. A link says who is asking, whatever the request says. */
export function callBackNewcomer(
  change: Change,
  request: NewCallBack,
  origin: string | null,
): Promise<void> {
  return request.link
    ? callBackByLink(change, request.link, request)
    : callBackByName(change, request, origin);
}
