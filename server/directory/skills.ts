import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Page, PageQuery } from '../../protocol/fields';
import type { Skill, SkillFields } from '../../protocol/skills';
import { isOnline } from '../agents/readiness';
import { readPageByName } from '../base/db/byName';
import type { Db } from '../base/db/open';
import type { Tables } from '../base/db/tables';
import type { AgentPrincipal } from '../base/principal';
import type { Change } from '../desk/change';
import { assertOwnsNone } from '../followups/views';
import { isQueued } from '../queue/order';
import { skillKeyOf } from '../schema/skillKey';

type SkillRow = Selectable<Tables['skills']>;

const skillView = (row: SkillRow): Skill => ({
  ...row,
  active: row.active === 1,
});

export async function listSkills(
  db: Db,
  { id: readerId, orgId }: AgentPrincipal,
  query: PageQuery,
): Promise<Page<Skill>> {
  const { items, next } = await readPageByName(
    db.selectFrom('skills').selectAll().where('orgId', '=', orgId),
    query,
  );
  const staffs = await db
    .selectFrom('agents')
    .innerJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
    .select(({ fn }) => ['skillId', fn.countAll<number>().as('online')])
    .where('orgId', '=', orgId)
    .where('agents.id', '!=', readerId)
    .where(isOnline)
    .groupBy('skillId')
    .execute();
  const online = new Map(staffs.map(staff => [staff.skillId, staff.online]));
  return {
    items: items.map(row => ({
      ...skillView(row),
      colleaguesOnline: online.get(row.id) ?? 0,
    })),
    next,
  };
}

function getSkill({ tx, org }: Change, id: string): Promise<SkillRow> {
  return tx
    .selectFrom('skills')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', org.id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** The columns for this name, unless another skill has it. */
async function claimName(
  { tx, org }: Change,
  id: string,
  name: string,
): Promise<Pick<SkillRow, 'name' | 'nameKey'>> {
  const nameKey = skillKeyOf(name);
  const namesake = await tx
    .selectFrom('skills')
    .select('id')
    .where('orgId', '=', org.id)
    .where('nameKey', '=', nameKey)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (namesake) {
    throw new Refusal('skill_exists');
  }
  return { name, nameKey };
}

async function refreshHolders(change: Change, skillId: string): Promise<void> {
  const holders = await change.tx
    .selectFrom('agentSkills')
    .select('agentId')
    .where('skillId', '=', skillId)
    .execute();
  holders.forEach(({ agentId }) => change.agents.add(agentId));
  change.reroute();
}

export async function addSkill(
  change: Change,
  { name, active = true }: SkillFields,
): Promise<Skill> {
  const id = randomUUID();
  const row: SkillRow = {
    id,
    orgId: change.org.id,
    ...(await claimName(change, id, name)),
    active: active ? 1 : 0,
    hours: null,
  };
  await change.tx.insertInto('skills').values(row).execute();
  change.reroute();
  return skillView(row);
}

/** Calls that already wait for a skill are still routed once it is inactive. */
export async function editSkill(
  change: Change,
  id: string,
  fields: SkillFields,
): Promise<Skill> {
  const skill = await getSkill(change, id);
  const { name, active = skill.active === 1 } = fields;
  const row = await change.tx
    .updateTable('skills')
    .set({
      ...(await claimName(change, id, name)),
      active: active ? 1 : 0,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshHolders(change, id);
  return skillView(row);
}

/** A call that is ringing, or being transferred to the skill, counts as waiting. */
export async function deleteSkill(change: Change, id: string): Promise<void> {
  const { tx, org } = change;
  await getSkill(change, id);
  const waiting = await tx
    .selectFrom('stays')
    .select('id')
    .where('orgId', '=', org.id)
    .where(isQueued)
    .where('skillId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (waiting) {
    throw new Refusal('skill_has_waiting');
  }
  await assertOwnsNone(tx, id);
  await refreshHolders(change, id);
  await tx.deleteFrom('skills').where('id', '=', id).execute();
}
