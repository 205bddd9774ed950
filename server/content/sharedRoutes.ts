import * as z from 'zod/mini';
import { IdParams } from '../../protocol/fields';
import { Framing, SharedItem } from '../../protocol/share';
import { runAudited } from '../audit/audited';
import { agentOf, memberOf } from '../base/http/access';
import { type Api, exceptBody } from '../base/http/api';
import { guardedAgent } from '../base/http/outgoing';
import type { Context } from '../context';
import { getOwnSeat } from '../seats/queries';
import { runSeated } from '../seats/seated';
import { assertMayReadFile, getShared, listShared } from './access';
import { countDownload, openFile, sendFile } from './download';
import { getFile } from './files';
import type { FilesInFlight } from './inFlight';
import { allowsFraming } from './remote';
import { assertMayShareMore, deleteShared, shareOnce } from './sharing';
import { readUpload, uploadSchema } from './uploads';
import { sharedView } from './views';

export function sharedRoutes(
  api: Api,
  context: Context,
  inFlight: FilesInFlight,
): void {
  const { db, desk, config, rates } = context;
  const members = { access: 'member' } as const;
  const forLibrary = guardedAgent(config.cobrowse);
  // A customer's link is never a way into the intranet.
  const forVisitors = guardedAgent({ ...config.cobrowse, intranet: [] });

  api.get(
    '/files/:id',
    {
      config: members,
      schema: {
        operationId: 'downloadFile',
        summary: 'A PDF or image from your library or your call',
        description: 'Answers `Range`, `If-Range` and `If-None-Match`.',
        produces: ['application/octet-stream'],
        response: { 200: z.file() },
        params: IdParams,
      },
    },
    async (request, reply) => {
      await assertMayReadFile(
        db,
        memberOf(request),
        request.params.id,
        context.clock.now(),
      );
      countDownload(rates, reply, 0);
      const row = await getFile(db, request.params.id);
      const file = await inFlight.admit(reply, flight =>
        openFile(context, forLibrary, row, flight),
      );
      return sendFile(reply, rates, file);
    },
  );

  api.get(
    '/sessions/:id/shared',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'listShared',
        summary: 'What was shared in a call that you may see',
        params: IdParams,
        response: { 200: z.object({ items: z.array(SharedItem) }) },
      },
    },
    async request => {
      const rows = await listShared(db, agentOf(request), request.params.id);
      return { items: rows.map(row => sharedView(config, row)) };
    },
  );

  api.post(
    '/sessions/:id/uploads',
    {
      config: members,
      validatorCompiler: exceptBody,
      schema: {
        operationId: 'uploadToCall',
        summary: 'Send a PDF or image to your call',
        description:
          "An agent's opens for everyone. A caller's joins the list.",
        ...uploadSchema,
        params: IdParams,
        response: { 201: SharedItem },
      },
    },
    async (request, reply) => {
      const sender = memberOf(request);
      const sessionId = request.params.id;
      // Also checked before the body is read, so that a stranger's file is never decoded.
      await assertMayShareMore(db, await getOwnSeat(db, sender.id, sessionId));
      const upload = await inFlight.admit(reply, flight =>
        readUpload(request, config, flight),
      );
      const item = await runSeated(desk, sender, sessionId, (change, seat) =>
        shareOnce(change, seat, upload),
      );
      return reply.status(201).send(item);
    },
  );

  api.get(
    '/shared/:id/framing',
    {
      config: members,
      schema: {
        operationId: 'getSharedFraming',
        summary: 'Whether a shared link lets itself be shown inside our pages',
        params: IdParams,
        response: { 200: Framing },
      },
    },
    async request => {
      const { id } = request.params;
      const { url, contentId } = await getShared(
        db,
        memberOf(request),
        'id',
        id,
      );
      const agent = contentId ? forLibrary : forVisitors;
      return {
        allowed:
          url !== null && (await allowsFraming(agent, url, config.publicUrl)),
      };
    },
  );

  api.delete(
    '/shared/:id',
    {
      config: { access: 'supervisor', audit: 'upload.erased' },
      schema: {
        operationId: 'eraseShared',
        summary: 'Erase what was sent for one call',
        params: IdParams,
        response: { 204: z.void() },
      },
    },
    async (request, reply) => {
      const supervisor = agentOf(request);
      const { id } = request.params;
      await runAudited(desk, request, async change =>
        deleteShared(change, await getShared(change.tx, supervisor, 'id', id)),
      );
      return reply.status(204).send();
    },
  );
}
