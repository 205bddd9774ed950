import * as z from 'zod/mini';
import { Id, IdParams } from '../../protocol/fields';
import type { Api } from '../base/http/api';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { readCall } from '../seats/call';
import { getOwnSeat } from '../seats/queries';
import { runFromSeat } from '../seats/seated';
import { bringAside, confirmHold, hold, resume } from './hold';

export function serveHold(
  api: Api,
  commands: CommandTable,
  { desk }: Context,
): void {
  const config = { access: 'agent' } as const;

  api.post(
    '/sessions/:id/hold',
    {
      config,
      schema: {
        operationId: 'holdCall',
        summary: 'Put the customer and guests on hold',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, hold);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions/:id/hold',
    {
      config,
      schema: {
        operationId: 'resumeCall',
        summary: 'Resume: bring everyone together',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, async (change, seat) =>
        resume(change, await readCall(change.tx, seat.sessionId), seat),
      );
      return reply.status(204).send();
    },
  );

  api.put(
    '/sessions/:id/aside/:participantId',
    {
      config,
      schema: {
        operationId: 'bringAside',
        summary: 'Bring a guest aside during a hold',
        params: z.extend(IdParams, { participantId: Id }),
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, (change, seat) =>
        bringAside(change, seat, request.params.participantId),
      );
      return reply.status(204).send();
    },
  );

  commands.on('hold.confirm', z.object({ rev: z.int() }), ({ rev }, { data }) =>
    desk.run(data.principal.orgId, async change =>
      confirmHold(change, await getOwnSeat(change.tx, data.principal.id), rev),
    ),
  );
}
