import * as z from 'zod/mini';
import { AgentSkill, Role, Status } from './agents';
import { Email } from './email';
import { Id, Name } from './fields';
import { SearchQuery } from './search';

export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;

/** Each item of GET /agents */
export const Agent = z.object({
  id: Id,
  displayName: z.string(),
  email: z.string(),
  role: Role,
  status: Status,
  active: z.boolean(),
  skills: z.array(AgentSkill),
});
export type Agent = z.infer<typeof Agent>;

/**
 * GET /agents. `colleagues`, the default, is every active agent but the caller. `roster` is for
 * supervisors, and is everyone.
 */
export const AgentsQuery = z.extend(SearchQuery, {
  scope: z.optional(z.enum(['colleagues', 'roster'])),
});
export type AgentsQuery = z.infer<typeof AgentsQuery>;

const SkillLevels = z
  .array(
    z.object({ skillId: Id, level: z.literal(SKILL_LEVELS, 'level_invalid') }),
  )
  .check(
    z.maxLength(1000),
    z.refine(
      skills =>
        new Set(skills.map(({ skillId }) => skillId)).size === skills.length,
      'skill_repeated',
    ),
  );
export type SkillLevels = z.infer<typeof SkillLevels>;

/** GET /agents/{id}/skills */
export const AgentSkills = z.pick(Agent, { skills: true });

/** PUT /agents/{id}/skills, which replaces them all. */
export const SkillAssignment = z.object({ skills: SkillLevels });

/** POST /agents, and the agent form. */
export const NewAgent = z.object({
  displayName: Name,
  email: Email,
  role: Role,
  skills: z.optional(SkillLevels),
});
export type NewAgent = z.infer<typeof NewAgent>;

const AgentFields = z.partial(z.extend(NewAgent, { active: z.boolean() }));
type AgentFields = z.infer<typeof AgentFields>;

/**
 * PUT /agents/{id}. What is left out stays as it is. With `was`, the values that the edit started
 * from, it is refused if it would overwrite a change that someone else has made since.
 */
export const AgentChange = z.extend(AgentFields, {
  was: z.optional(
    z.partial(
      z.extend(z.pick(Agent, { displayName: true, email: true, role: true }), {
        skills: SkillLevels,
      }),
    ),
  ),
});
export type AgentChange = z.infer<typeof AgentChange>;

/**
 * POST /agents and POST /agents/{id}/password. The password is given out once, and is null where
 * the organisation's own issuer signs agents in.
 */
export const AgentAccess = z.object({
  agent: Agent,
  password: z.nullable(z.string()),
});
export type AgentAccess = z.infer<typeof AgentAccess>;

/** Whether both say the same of one field. The order of skills means nothing. */
function agreeOn(
  field: keyof AgentFields,
  one: AgentFields | Agent,
  other: AgentFields | Agent,
): boolean {
  const [first, second] = [one, other].map(fields =>
    field === 'skills'
      ? fields.skills
          ?.map(({ skillId, level }) => `${skillId} ${level}`)
          .sort()
          .join()
      : fields[field],
  );
  return first === second;
}

/** The fields that `edit` gives and `agent` has otherwise. */
export function changedFields(
  agent: Agent,
  edit: AgentFields,
): (keyof AgentFields)[] {
  return (Object.keys(edit) as (keyof AgentFields)[]).filter(
    field => !agreeOn(field, agent, edit),
  );
}
