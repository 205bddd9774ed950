import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../protocol/errors';
import { IdParams, pageOf } from '../../protocol/fields';
import {
  Agent,
  AgentAccess,
  AgentChange,
  AgentsQuery,
  AgentSkills,
  NewAgent,
  SkillAssignment,
} from '../../protocol/roster';
import { runAudited } from '../audit/audited';
import { randomPassword } from '../base/auth/passwords';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { listAgents, readAgent } from './roster';
import { addAgent, editAgent, relinkAgent, resetPassword } from './staffing';

export function rosterRoutes(api: Api, context: Context): void {
  const { db, desk } = context;
  const config = { access: 'supervisor' } as const;
  const keepsPasswords = !context.config.issuer;

  async function edit(
    request: FastifyRequest,
    id: string,
    fields: AgentChange,
  ): Promise<Agent> {
    await runAudited(desk, request, change => editAgent(change, id, fields));
    return readAgent(db, agentOf(request).orgId, id);
  }

  api.get(
    '/agents',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'listAgents',
        summary: 'Your colleagues and their status, by name',
        querystring: AgentsQuery,
        response: { 200: pageOf(Agent) },
      },
    },
    request => listAgents(db, agentOf(request), request.query),
  );

  api.post(
    '/agents',
    {
      config: { ...config, audit: 'agent.added' },
      schema: {
        operationId: 'addAgent',
        summary: 'Add an agent',
        body: NewAgent,
        response: { 201: AgentAccess },
      },
    },
    async (request, reply) => {
      const { orgId } = agentOf(request);
      const secret = keepsPasswords ? await randomPassword() : null;
      const id = await runAudited(desk, request, change =>
        addAgent(change, request.body, secret?.hash),
      );
      return reply.status(201).send({
        agent: await readAgent(db, orgId, id),
        password: secret?.password ?? null,
      });
    },
  );

  api.put(
    '/agents/:id',
    {
      config: { ...config, audit: 'agent.changed' },
      schema: {
        operationId: 'updateAgent',
        summary:
          "Change an agent's name, email, role or skills, or deactivate them",
        params: IdParams,
        body: AgentChange,
        response: { 200: Agent },
      },
    },
    request => edit(request, request.params.id, request.body),
  );

  api.get(
    '/agents/:id/skills',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'getAgentSkills',
        summary: "An agent's skills",
        params: IdParams,
        response: { 200: AgentSkills },
      },
    },
    request => readAgent(db, agentOf(request).orgId, request.params.id),
  );

  api.put(
    '/agents/:id/skills',
    {
      config: { ...config, audit: 'agent.changed' },
      schema: {
        operationId: 'setAgentSkills',
        summary: "Replace an agent's skills",
        params: IdParams,
        body: SkillAssignment,
        response: { 200: AgentSkills },
      },
    },
    request => edit(request, request.params.id, request.body),
  );

  api.post(
    '/agents/:id/password',
    {
      config: { ...config, audit: 'agent.password' },
      schema: {
        operationId: 'resetAgentPassword',
        summary: 'Give an agent a new password, and sign them out',
        params: IdParams,
        response: { 200: AgentAccess },
      },
    },
    async request => {
      const { id } = request.params;
      const { id: ownId, orgId } = agentOf(request);
      if (!keepsPasswords) {
        throw new Refusal('passwords_elsewhere');
      }
      if (id === ownId) {
        throw new Refusal('own_password');
      }
      const { password, hash } = await randomPassword();
      await runAudited(desk, request, change =>
        resetPassword(change, id, hash),
      );
      return { agent: await readAgent(db, orgId, id), password };
    },
  );

  api.delete(
    '/agents/:id/identity',
    {
      config: { ...config, audit: 'agent.relinked' },
      schema: {
        operationId: 'unlinkAgentIdentity',
        summary:
          'Sign an agent out, and link their next sign-in at your provider by email',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runAudited(desk, request, change =>
        relinkAgent(change, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
