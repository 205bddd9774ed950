import { pageOf, PageQuery } from '../../protocol/fields';
import {
  IssuedLink,
  NewLink,
  PersonalLink,
  PreviewQuery,
  Welcome,
} from '../../protocol/links';
import { agentOf, staffOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { issueLink } from './issue';
import { readWelcome } from './open';
import { listAppointments, listLinks } from './views';

export function linkRoutes(api: Api, { db, desk, clock }: Context): void {
  const config = { access: 'supervisorOrKey' } as const;
  const list = {
    querystring: PageQuery,
    response: { 200: pageOf(PersonalLink) },
  };

  api.post(
    '/links',
    {
      config: { ...config, audit: false },
      schema: {
        operationId: 'createLink',
        summary: 'Make a personal link, or with `startsAt` an appointment',
        body: NewLink,
        response: { 201: IssuedLink },
      },
    },
    async (request, reply) => {
      const link = await desk.run(staffOf(request).orgId, change =>
        issueLink(change, request.body),
      );
      return reply.status(201).send(link);
    },
  );

  api.get(
    '/links',
    {
      config,
      schema: {
        operationId: 'listLinks',
        summary: 'The personal links that still work',
        ...list,
      },
    },
    request =>
      listLinks(db, staffOf(request).orgId, clock.now(), request.query),
  );

  api.get(
    '/appointments',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'listAppointments',
        summary: 'Your appointments to come',
        ...list,
      },
    },
    request =>
      listAppointments(db, agentOf(request).id, clock.now(), request.query),
  );

  api.post(
    '/links/preview',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'previewLink',
        summary: "What a personal link's page shows before it joins",
        body: PreviewQuery,
        response: { 200: Welcome },
      },
    },
    request => readWelcome(db, request.body.link, clock.now()),
  );
}
