import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../protocol/errors';
import { IdParams } from '../../protocol/fields';
import { HoursOverview, OpeningHours } from '../../protocol/hours';
import { runAudited } from '../audit/audited';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import { getOrg } from '../desk/organisation';
import { closureOf, parseHours } from './closure';

async function readOverview(
  db: Db,
  orgId: string,
  now: number,
): Promise<HoursOverview> {
  const org = await getOrg(db, orgId);
  const skills = await db
    .selectFrom('skills')
    .select(['id', 'name', 'hours'])
    .where('orgId', '=', orgId)
    .orderBy('nameKey')
    .execute();
  return {
    hours: parseHours(org),
    closed: closureOf(org, { hours: null }, now),
    skills: skills.map(skill => ({
      ...skill,
      hours: parseHours(skill),
      closed: closureOf(org, skill, now),
    })),
  };
}

/** With no skill, they are the organisation's. */
async function setHours(
  { tx, org }: Change,
  skillId: string | undefined,
  given: OpeningHours | null,
): Promise<void> {
  const hours = given && JSON.stringify(given);
  if (!skillId) {
    return updateRow(tx, 'organisations', org.id, { hours });
  }
  await tx
    .updateTable('skills')
    .set({ hours })
    .where('id', '=', skillId)
    .where('orgId', '=', org.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export function hoursRoutes(api: Api, { db, desk, clock }: Context): void {
  const config = { access: 'supervisor' } as const;
  const response = { 200: HoursOverview };

  async function save(
    request: FastifyRequest,
    skillId: string | undefined,
    hours: OpeningHours | null,
  ): Promise<HoursOverview> {
    await runAudited(desk, request, change => setHours(change, skillId, hours));
    return readOverview(db, agentOf(request).orgId, clock.now());
  }

  api.get(
    '/organisation/hours',
    {
      config,
      schema: {
        operationId: 'getHours',
        summary: "The organisation's and each skill's opening hours",
        response,
      },
    },
    request => readOverview(db, agentOf(request).orgId, clock.now()),
  );

  api.put(
    '/organisation/hours',
    {
      config: { ...config, audit: 'organisation.hours' },
      schema: {
        operationId: 'setHours',
        summary: "Set the organisation's opening hours",
        body: OpeningHours,
        response,
      },
    },
    request => save(request, undefined, request.body),
  );

  api.delete(
    '/organisation/hours',
    {
      config: { ...config, audit: 'organisation.hours' },
      schema: {
        operationId: 'clearHours',
        summary: 'Stay open at all times',
        response,
      },
    },
    request => save(request, undefined, null),
  );

  api.put(
    '/skills/:id/hours',
    {
      config: { ...config, audit: 'skill.hours' },
      schema: {
        operationId: 'setSkillHours',
        summary: 'Give a skill hours of its own',
        params: IdParams,
        body: OpeningHours,
        response,
      },
    },
    request => save(request, request.params.id, request.body),
  );

  api.delete(
    '/skills/:id/hours',
    {
      config: { ...config, audit: 'skill.hours' },
      schema: {
        operationId: 'clearSkillHours',
        summary: "Let a skill keep the organisation's hours",
        params: IdParams,
        response,
      },
    },
    request => save(request, request.params.id, null),
  );
}
