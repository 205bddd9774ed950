import { createHmac, randomUUID } from 'node:crypto';
import { NotesKey, NotesKeyRequest } from '../../protocol/auth';
import { Refusal } from '../../protocol/errors';
import { IdParams } from '../../protocol/fields';
import { serverKey } from '../base/db/serverKeys';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';

/** A device seals unsent notes with these keys, and forgets them at sign-out. */
export function notesKeyRoutes(api: Api, { db }: Context): void {
  const config = { access: 'agent' } as const;

  async function keyOf(agentId: string, id: string): Promise<NotesKey> {
    const hmac = createHmac('sha256', await serverKey(db, 'notes'));
    return { id, secret: hmac.update(`${agentId} ${id}`).digest('hex') };
  }

  api.get(
    '/notes-keys/:id',
    {
      config,
      schema: {
        operationId: 'getNotesKey',
        summary: 'One of the keys that seal your notes on a device',
        params: IdParams,
        response: { 200: NotesKey },
      },
    },
    request => keyOf(agentOf(request).id, request.params.id),
  );

  api.post(
    '/notes-keys',
    {
      config,
      schema: {
        operationId: 'createNotesKey',
        summary: "A new key for a colleague's notes, which only they get again",
        body: NotesKeyRequest,
        response: { 200: NotesKey },
      },
    },
    async request => {
      const { id } = await db
        .selectFrom('agents')
        .select('id')
        .where('id', '=', request.body.agentId)
        .where('orgId', '=', agentOf(request).orgId)
        .executeTakeFirstOrThrow(() => new Refusal('not_found'));
      return keyOf(id, randomUUID());
    },
  );
}
