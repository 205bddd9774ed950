import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { ContentEdit, ContentItem, NewContent } from '../../protocol/content';
import { IdParams, pageOf, PageQuery } from '../../protocol/fields';
import { Framing } from '../../protocol/share';
import { runAudited } from '../audit/audited';
import { agentOf } from '../base/http/access';
import { type Api, exceptBody } from '../base/http/api';
import { guardedAgent } from '../base/http/outgoing';
import type { Context } from '../context';
import type { FilesInFlight } from './inFlight';
import {
  addContent,
  deleteContent,
  editContent,
  findTwin,
  getContent,
  listContent,
} from './library';
import { allowsFraming } from './remote';
import { readUpload, type Upload, uploadSchema } from './uploads';
import { contentView } from './views';

export function libraryRoutes(
  api: Api,
  { db, desk, config }: Context,
  inFlight: FilesInFlight,
): void {
  const supervisors = { access: 'supervisor' } as const;
  const agent = guardedAgent(config.cobrowse);

  async function add(
    request: FastifyRequest,
    source: Upload | NewContent,
    cancelled?: AbortSignal,
  ): Promise<ContentItem> {
    const { id: createdBy, orgId } = agentOf(request);
    const row = await runAudited(desk, request, async change => {
      const { tx, now } = change;
      cancelled?.throwIfAborted();
      const twin = await findTwin(tx, orgId, source);
      change.isRepeat = twin !== undefined;
      return twin ?? addContent(tx, { orgId, createdBy }, source, now);
    });
    return contentView(config, row);
  }

  api.get(
    '/content',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'listContent',
        summary: 'The content library, by title',
        querystring: PageQuery,
        response: { 200: pageOf(ContentItem) },
      },
    },
    async request => {
      const page = await listContent(db, agentOf(request).orgId, request.query);
      return {
        ...page,
        items: page.items.map(row => contentView(config, row)),
      };
    },
  );

  api.post(
    '/content',
    {
      config: { ...supervisors, audit: 'content.added' },
      schema: {
        operationId: 'addContent',
        summary: 'Add a PDF, image or link by its address',
        body: NewContent,
        response: { 201: ContentItem },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await add(request, request.body)),
  );

  api.post(
    '/content/uploads',
    {
      config: { ...supervisors, audit: 'content.added' },
      validatorCompiler: exceptBody,
      schema: {
        operationId: 'uploadContent',
        summary: 'Upload a PDF or image',
        ...uploadSchema,
        response: { 201: ContentItem },
      },
    },
    async (request, reply) => {
      const item = await inFlight.admit(reply, async flight =>
        add(request, await readUpload(request, config, flight), flight.signal),
      );
      return reply.status(201).send(item);
    },
  );

  api.get(
    '/content/:id/framing',
    {
      config: supervisors,
      schema: {
        operationId: 'getContentFraming',
        summary: 'Whether a library link lets itself be shown inside our pages',
        params: IdParams,
        response: { 200: Framing },
      },
    },
    async request => {
      const { orgId } = agentOf(request);
      const { url } = await getContent(db, orgId, request.params.id);
      return {
        allowed:
          url !== null && (await allowsFraming(agent, url, config.publicUrl)),
      };
    },
  );

  api.put(
    '/content/:id',
    {
      config: { ...supervisors, audit: 'content.changed' },
      schema: {
        operationId: 'updateContent',
        summary: 'Edit a library item',
        params: IdParams,
        body: ContentEdit,
        response: { 200: ContentItem },
      },
    },
    request =>
      runAudited(desk, request, async change =>
        contentView(
          config,
          await editContent(change, request.params.id, request.body),
        ),
      ),
  );

  api.delete(
    '/content/:id',
    {
      config: { ...supervisors, audit: 'content.deleted' },
      schema: {
        operationId: 'deleteContent',
        summary: 'Delete a library item; calls that it was shared in keep it',
        params: IdParams,
        response: { 204: z.void() },
      },
    },
    async (request, reply) => {
      await runAudited(desk, request, change =>
        deleteContent(change, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
