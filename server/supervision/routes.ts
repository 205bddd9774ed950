import { IdParams, pageOf } from '../../protocol/fields';
import { Agent } from '../../protocol/roster';
import { Session } from '../../protocol/sessions';
import {
  Assignment,
  LiveCall,
  LiveCallsQuery,
} from '../../protocol/supervision';
import { runAudited } from '../audit/audited';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { readAgent } from '../directory/roster';
import { runFromSeat } from '../seats/seated';
import { setAway } from './away';
import { endCallForAll, joinCall } from './calls';
import { askForHelp, endHelp } from './help';
import { listLiveCalls } from './liveCalls';
import { assignCall, moveToFront } from './queue';

export function supervisionRoutes(api: Api, { db, desk }: Context): void {
  const config = { access: 'supervisor' } as const;

  api.get(
    '/sessions',
    {
      config,
      schema: {
        operationId: 'listLiveCalls',
        summary: 'The live calls',
        querystring: LiveCallsQuery,
        response: { 200: pageOf(LiveCall) },
      },
    },
    request => listLiveCalls(db, agentOf(request).orgId, request.query),
  );

  api.post(
    '/sessions/:id/join',
    {
      config: { ...config, audit: 'call.joined' },
      schema: {
        operationId: 'joinCall',
        summary: 'Join a live call, seen by everyone in it',
        params: IdParams,
        response: { 200: Session },
      },
    },
    request => {
      const { id } = agentOf(request);
      return runAudited(desk, request, change =>
        joinCall(change, id, request.params.id),
      );
    },
  );

  api.post(
    '/sessions/:id/end',
    {
      config: { ...config, audit: 'call.ended' },
      schema: {
        operationId: 'endCall',
        summary: 'End a call for everyone',
        params: IdParams,
      },
    },
    async (request, reply) => {
      const { id } = agentOf(request);
      await runAudited(desk, request, change =>
        endCallForAll(change, id, request.params.id),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/sessions/:id/help',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'askForHelp',
        summary: 'Ask the supervisors for help',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, askForHelp);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions/:id/help',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'cancelHelp',
        summary: 'Stop asking for help',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, endHelp);
      return reply.status(204).send();
    },
  );

  api.post(
    '/requests/:id/front',
    {
      config: { ...config, audit: false },
      schema: {
        operationId: 'moveRequestToFront',
        summary: 'Move a waiting call to the front',
        params: IdParams,
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        moveToFront(change, id, request.params.id),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/requests/:id/assign',
    {
      config: { ...config, audit: false },
      schema: {
        operationId: 'assignRequest',
        summary: 'Ring one agent for a waiting call',
        params: IdParams,
        body: Assignment,
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        assignCall(change, id, request.params.id, request.body.agentId),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/agents/:id/away',
    {
      config: { ...config, audit: false },
      schema: {
        operationId: 'setAgentAway',
        summary: 'Set an agent Away, after their call if they are in one',
        params: IdParams,
        response: { 200: Agent },
      },
    },
    request =>
      desk.run(agentOf(request).orgId, async change => {
        await setAway(change, request.params.id);
        return readAgent(change.tx, change.org.id, request.params.id);
      }),
  );
}
