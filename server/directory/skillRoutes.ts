import { IdParams, pageOf, PageQuery } from '../../protocol/fields';
import {
  QueuesQuery,
  QueueStatistics,
  Skill,
  SkillFields,
} from '../../protocol/skills';
import { runAudited } from '../audit/audited';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { readQueueStatistics } from '../queue/statistics';
import { addSkill, deleteSkill, editSkill, listSkills } from './skills';

export function skillRoutes(api: Api, { db, desk, clock }: Context): void {
  const config = { access: 'supervisor' } as const;

  api.get(
    '/skills',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'listSkills',
        summary: "The organisation's skills, by name",
        querystring: PageQuery,
        response: { 200: pageOf(Skill) },
      },
    },
    request => listSkills(db, agentOf(request), request.query),
  );

  api.post(
    '/skills',
    {
      config: { ...config, audit: 'skill.added' },
      schema: {
        operationId: 'addSkill',
        summary: 'Add a skill',
        body: SkillFields,
        response: { 201: Skill },
      },
    },
    async (request, reply) => {
      const skill = await runAudited(desk, request, change =>
        addSkill(change, request.body),
      );
      return reply.status(201).send(skill);
    },
  );

  api.put(
    '/skills/:id',
    {
      config: { ...config, audit: 'skill.changed' },
      schema: {
        operationId: 'updateSkill',
        summary: 'Rename a skill, or make it active or inactive',
        params: IdParams,
        body: SkillFields,
        response: { 200: Skill },
      },
    },
    request =>
      runAudited(desk, request, change =>
        editSkill(change, request.params.id, request.body),
      ),
  );

  api.delete(
    '/skills/:id',
    {
      config: { ...config, audit: 'skill.deleted' },
      schema: {
        operationId: 'deleteSkill',
        summary: 'Delete a skill that no call is waiting for',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runAudited(desk, request, change =>
        deleteSkill(change, request.params.id),
      );
      return reply.status(204).send();
    },
  );

  api.get(
    '/queues',
    {
      config,
      schema: {
        operationId: 'listQueueCounts',
        summary: "Each skill's live counts, and today's lost calls",
        querystring: QueuesQuery,
        response: { 200: pageOf(QueueStatistics) },
      },
    },
    async request => {
      const { since = new Date(clock.now()).setUTCHours(0, 0, 0, 0) } =
        request.query;
      return {
        items: await readQueueStatistics(db, agentOf(request).orgId, since),
        next: null,
      };
    },
  );
}
