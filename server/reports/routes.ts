import { Readable } from 'node:stream';
import * as z from 'zod/mini';
import { Report, ReportQuery } from '../../protocol/reports';
import { noteExport } from '../audit/audited';
import { staffOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { callsCsv } from './csv';
import { rangeOf } from './range';
import { summarise } from './summary';

export function reportRoutes(api: Api, { db, desk }: Context): void {
  api.get(
    '/reports/summary',
    {
      config: { access: 'supervisorOrKey' },
      schema: {
        operationId: 'getReport',
        summary: 'The figures for a range of days, by skill, agent and hour',
        querystring: ReportQuery,
        response: { 200: Report },
      },
    },
    async request =>
      summarise(db, await rangeOf(db, staffOf(request).orgId, request.query)),
  );

  api.get(
    '/reports/calls.csv',
    {
      config: { access: 'supervisorOrKey', audit: 'reports.exported' },
      schema: {
        operationId: 'exportCalls',
        summary: 'The calls of a range of days, for a spreadsheet',
        querystring: ReportQuery,
        response: { 200: { content: { 'text/csv': { schema: z.unknown() } } } },
      },
    },
    async (request, reply) => {
      const { from, to } = request.query;
      const range = await rangeOf(db, staffOf(request).orgId, request.query);
      await noteExport(desk, request);
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="calls-${from}-${to}.csv"`,
        )
        .send(Readable.from(callsCsv(db, range), { objectMode: false }));
    },
  );
}
