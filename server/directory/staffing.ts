import { Refusal } from '../../protocol/errors';
import type { AgentChange, NewAgent, SkillLevels } from '../../protocol/roster';
import { signOutEverywhere } from '../accounts/signOut';
import { updateAgent } from '../agents/status';
import { storePassword } from '../base/auth/passwords';
import type { Change } from '../desk/change';
import { withdrawOfferOf } from '../offers/refuse';
import { openOfferWhere } from '../offers/ring';
import { createAgent } from '../orgs/create';
import { getRequest } from '../routing/requests';
import { getMember } from './roster';
import { nameKeyOf } from './search';

async function assertOwnSkills(
  { tx, org }: Change,
  skillIds: string[],
): Promise<void> {
  const skills = await tx
    .selectFrom('skills')
    .select('id')
    .where('orgId', '=', org.id)
    .execute();
  const known = new Set(skills.map(({ id }) => id));
  if (!skillIds.every(id => known.has(id))) {
    throw new Refusal('skill_missing');
  }
}

/** Replaces an agent's skills. A call that rings for one they have lost moves on, without a miss. */
async function assignSkills(
  change: Change,
  agentId: string,
  skills: SkillLevels,
): Promise<void> {
  const { tx } = change;
  const skillIds = skills.map(({ skillId }) => skillId);
  await assertOwnSkills(change, skillIds);
  await tx.deleteFrom('agentSkills').where('agentId', '=', agentId).execute();
  if (skills.length > 0) {
    await tx
      .insertInto('agentSkills')
      .values(skills.map(skill => ({ agentId, ...skill })))
      .execute();
  }
  const offer = await openOfferWhere(tx, 'agentId', agentId);
  if (offer?.requestId) {
    const { skillId } = await getRequest(tx, offer.requestId);
    if (!skillIds.some(id => id === skillId)) {
      await withdrawOfferOf(change, agentId);
    }
  }
}

async function assertSupervised({ tx, org }: Change): Promise<void> {
  await tx
    .selectFrom('agents')
    .select('id')
    .where('orgId', '=', org.id)
    .where('role', '=', 'supervisor')
    .where('active', '=', 1)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('last_supervisor'));
}

/** Returns the new agent's id. */
export async function addAgent(
  change: Change,
  { skills = [], ...agent }: NewAgent,
  passwordHash: string | undefined,
): Promise<string> {
  const { tx, org, now } = change;
  const id = await createAgent(
    tx,
    { ...agent, orgId: org.id, skills: {} },
    now,
  );
  await assignSkills(change, id, skills);
  if (passwordHash) {
    await storePassword(tx, id, passwordHash);
  }
  change.reroute();
  return id;
}

export async function editAgent(
  change: Change,
  id: string,
  edit: AgentChange,
): Promise<void> {
  const agent = await getMember(change.tx, change.org.id, id);
  const {
    displayName = agent.displayName,
    role = agent.role,
    active = agent.active === 1,
    skills,
  } = edit;
  await updateAgent(change, id, {
    displayName,
    nameKey: nameKeyOf(displayName),
    role,
    active: active ? 1 : 0,
  });
  await assertSupervised(change);
  if (skills) {
    await assignSkills(change, id, skills);
  }
  if (!active) {
    await signOutEverywhere(change, id);
  }
  change.reroute();
}

export async function resetPassword(
  change: Change,
  id: string,
  passwordHash: string,
): Promise<void> {
  await getMember(change.tx, change.org.id, id);
  await storePassword(change.tx, id, passwordHash);
  await signOutEverywhere(change, id);
}
