import { Refusal } from '../../protocol/errors';
import {
  type AgentChange,
  changedFields,
  type NewAgent,
  type SkillLevels,
} from '../../protocol/roster';
import { unlinkIdentity } from '../accounts/agentAccounts';
import { signOutEverywhere } from '../accounts/signOut';
import { updateAgent } from '../agents/status';
import { storePassword } from '../base/auth/passwords';
import { nameKeyOf } from '../base/db/search';
import type { Change } from '../desk/change';
import { withdrawOfferOf } from '../offers/refuse';
import { openOfferWhere } from '../offers/ring';
import { createAgent } from '../orgs/create';
import { findOpenStay } from '../queue/stays';
import { getMember, readAgent } from './roster';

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
    const stay = await findOpenStay(tx, offer.requestId);
    if (!skillIds.some(id => id === stay?.skillId)) {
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

async function assertEmailFree({ tx }: Change, email: string): Promise<void> {
  const holder = tx
    .selectFrom('agents')
    .select('id')
    .where('email', '=', email);
  if (await holder.executeTakeFirst()) {
    throw new Refusal('email_taken');
  }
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
  { was = {}, ...edit }: AgentChange,
): Promise<void> {
  const agent = await readAgent(change.tx, change.org.id, id);
  const changing = changedFields(agent, edit);
  if (changedFields(agent, was).some(field => changing.includes(field))) {
    throw new Refusal('agent_changed');
  }
  const {
    displayName = agent.displayName,
    email = agent.email,
    role = agent.role,
    active = agent.active,
    skills,
  } = edit;
  if (email !== agent.email) {
    await assertEmailFree(change, email);
  }
  await updateAgent(change, id, {
    displayName,
    email,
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

/** For an account that was made anew at the provider. Whoever held the old one is signed out. */
export async function relinkAgent(change: Change, id: string): Promise<void> {
  await getMember(change.tx, change.org.id, id);
  await unlinkIdentity(change.tx, id);
  await signOutEverywhere(change, id);
}
