import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { IssuedLink, NewLink } from '../../protocol/links';
import { assertActiveAgent } from '../agents/views';
import { insertRow, updateRow } from '../base/db/rows';
import { proseText } from '../base/db/search';
import { fingerprint, randomToken } from '../base/secrets';
import type { Change } from '../desk/change';
import { getActiveSkill } from '../queue/stays';
import { addCustomer, refreshSearchText } from '../visits/customers';
import { tellNamedAgent } from './appointments';

/** The one customer with this reference, made or brought up to date. */
async function vouchFor(
  change: Change,
  { reference, details, ...fields }: NewLink['customer'],
): Promise<string> {
  const { tx, org } = change;
  const known = await tx
    .selectFrom('customers')
    .select('id')
    .where('orgId', '=', org.id)
    .where('reference', '=', reference)
    .executeTakeFirst();
  const id = known?.id ?? (await addCustomer(change, fields.name));
  await updateRow(tx, 'customers', id, {
    ...fields,
    details: details && JSON.stringify(details),
    reference,
    referenceText: proseText(reference),
  });
  await refreshSearchText(tx, id);
  return id;
}

function expiryOf({ startsAt, expiresAt }: NewLink, now: number): number {
  const end =
    expiresAt ??
    (startsAt === undefined
      ? now + periods.personalLink
      : startsAt + periods.lateForAppointment);
  if (end <= Math.max(now, startsAt ?? now)) {
    throw new Refusal('link_ends_too_soon');
  }
  if (end > now + periods.longestLink) {
    throw new Refusal('link_lasts_too_long');
  }
  return end;
}

export async function issueLink(
  change: Change,
  link: NewLink,
): Promise<IssuedLink> {
  const { tx, org, now, config } = change;
  const { skillId = null, agentId = null, startsAt = null } = link;
  const expiresAt = expiryOf(link, now);
  if (skillId) {
    await getActiveSkill(change, skillId);
  }
  if (agentId) {
    await assertActiveAgent(change, agentId);
    await updateRow(tx, 'organisations', org.id, { namesAgents: 1 });
  }
  const id = randomUUID();
  const code = randomToken();
  await insertRow(tx, 'links', {
    id,
    orgId: org.id,
    customerId: await vouchFor(change, link.customer),
    codeHash: fingerprint(code),
    skillId,
    agentId,
    priority: link.priority ?? 0,
    createdAt: now,
    startsAt,
    expiresAt,
  });
  await tellNamedAgent(change, id);
  // Browsers send a fragment to no server, and leave it out of referrers.
  const url = `${config.publicUrl}/join/${org.slug}#link=${code}`;
  return { id, url, expiresAt };
}
