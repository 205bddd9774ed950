import { IdParams } from '../../protocol/fields';
import { NewTransfer, Transfer } from '../../protocol/sessions';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { runFromSeat } from '../seats/seated';
import { cancelTransfer } from './end';
import { startTransfer } from './start';

export function transferRoutes(api: Api, { desk }: Context): void {
  const config = { access: 'agent' } as const;

  api.post(
    '/sessions/:id/transfer',
    {
      config,
      schema: {
        operationId: 'transferCall',
        summary: 'Transfer to an agent or a skill',
        params: IdParams,
        body: NewTransfer,
        response: { 201: Transfer },
      },
    },
    async (request, reply) => {
      const transfer = await runFromSeat(desk, request, (change, seat) =>
        startTransfer(change, seat, request.body),
      );
      return reply.status(201).send(transfer);
    },
  );

  api.delete(
    '/sessions/:id/transfer',
    {
      config,
      schema: {
        operationId: 'cancelTransfer',
        summary: 'Cancel the pending transfer',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, cancelTransfer);
      return reply.status(204).send();
    },
  );
}
