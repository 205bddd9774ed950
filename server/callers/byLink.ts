import { Refusal } from '../../protocol/errors';
import type { LinkRequest, VisitorPass } from '../../protocol/queue';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { calendarDeadline } from '../desk/timers';
import { assertOpen } from '../hours/closure';
import { tellNamedAgent } from '../links/appointments';
import { getOpenLink, ignoresHours, listTopicsFor } from '../links/open';
import { enqueue, getActiveSkill } from '../queue/stays';
import type { LinkRow } from '../schema/tables/links';
import type { VisitRow } from '../schema/tables/queue';
import { admitOnce, beginVisit } from '../visits/passes';
import { endVisit } from '../visits/visits';
import { insertRequest } from './arrive';
import { resumeVisit } from './resumeVisit';

export async function chooseSkill(
  { tx }: Change,
  link: LinkRow,
  wanted?: string | null,
): Promise<string | undefined> {
  const topics = await listTopicsFor(tx, link);
  return topics.find(({ id }) => topics.length === 1 || id === wanted)?.id;
}

async function queueByLink(
  change: Change,
  link: LinkRow,
  requestId: string,
  skillId: string,
): Promise<void> {
  const { id, priority, agentId: namedAgentId } = link;
  await updateRow(change.tx, 'links', id, { usedAt: change.now });
  // A link has one place at most, so its holder's address is not counted.
  await enqueue(change, {
    requestId,
    skillId,
    priority,
    namedAgentId,
    origin: null,
  });
}

async function beginLinkedVisit(
  change: Change,
  request: LinkRequest,
  token: string,
): Promise<VisitorPass> {
  const { tx, org, now } = change;
  const link = await getOpenLink(tx, request.link, now);
  if (link.orgId !== org.id) {
    throw new Refusal('link_unknown');
  }
  const resumed = await resumeVisit(change, link.id, token);
  if (resumed) {
    return resumed;
  }
  const skillId = await chooseSkill(change, link, request.skillId);
  if (!skillId) {
    throw new Refusal('unknown_skill');
  }
  if (!ignoresHours(link, now)) {
    assertOpen(org, await getActiveSkill(change, skillId), now);
  }
  const { name, customerId, startsAt } = link;
  const language = request.language ?? link.language ?? undefined;
  const pass = await beginVisit(
    change,
    { name, language, customerId, linkId: link.id },
    token,
  );
  await insertRequest(change, pass.id, { ...request, customerName: name });
  if (startsAt !== null && now < startsAt) {
    await updateRow(tx, 'visits', pass.id, {
      queueAt: startsAt,
      queueSkillId: skillId,
    });
  } else {
    await queueByLink(change, link, pass.id, skillId);
  }
  await tellNamedAgent(change, link.id);
  return pass;
}

/** The link says who is calling, whatever the request says. Before its appointment, they wait outside the queue. */
export function arriveByLink(
  change: Change,
  request: LinkRequest,
): Promise<VisitorPass> {
  return admitOnce(change, request, token =>
    beginLinkedVisit(change, request, token),
  );
}

async function beginAppointment(
  change: Change,
  { id, linkId, queueSkillId }: VisitRow,
): Promise<void> {
  const { tx } = change;
  const link = await tx
    .selectFrom('links')
    .selectAll()
    .where('id', '=', linkId)
    .executeTakeFirstOrThrow();
  const skillId = await chooseSkill(change, link, queueSkillId);
  if (skillId) {
    await updateRow(tx, 'visits', id, { queueAt: null });
    await queueByLink(change, link, id, skillId);
    change.visits.add(id);
  } else {
    await endVisit(change, id, 'expired');
  }
  await tellNamedAgent(change, link.id);
}

export const appointmentDeadline = calendarDeadline(
  'visits',
  'queueAt',
  beginAppointment,
);
