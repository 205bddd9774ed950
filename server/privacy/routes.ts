import { Readable } from 'node:stream';
import { Refusal } from '../../protocol/errors';
import { IdParams, pageOf } from '../../protocol/fields';
import { ExportQuery, Person } from '../../protocol/privacy';
import { SearchQuery } from '../../protocol/search';
import { noteExport, runAudited } from '../audit/audited';
import { staffOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { eraseShutOut, shutOut } from './erasePerson';
import { asJson, asZip } from './exportFormats';
import { readHoldings } from './holdings';
import { findIdentity } from './person';
import { findPeople } from './search';

const FORMATS = { json: asJson, zip: asZip };

export function personRoutes(api: Api, context: Context): void {
  const { db, desk } = context;
  const access = 'supervisorOrKey';

  api.get(
    '/customers',
    {
      config: { access },
      schema: {
        operationId: 'findCustomers',
        summary: 'Find a person by name, reference, number or email',
        querystring: SearchQuery,
        response: { 200: pageOf(Person) },
      },
    },
    request =>
      findPeople(db, staffOf(request).orgId, request.query, request.signal),
  );

  api.get(
    '/customers/:id/export',
    {
      config: { access, audit: 'person.exported' },
      schema: {
        operationId: 'exportCustomer',
        summary: 'All that is held on a person, with their files',
        description: 'One JSON document, or with `format=zip` an archive.',
        params: IdParams,
        querystring: ExportQuery,
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { format = 'json' } = request.query;
      const person = await findIdentity(db, staffOf(request).orgId, id);
      if (!person) {
        throw new Refusal('not_found');
      }
      await noteExport(desk, request);
      const parts = FORMATS[format](db, await readHoldings(db, person));
      return reply
        .headers({
          'content-type': `application/${format}`,
          'content-disposition': `attachment; filename="person-${id}.${format}"`,
        })
        .send(Readable.from(parts, { objectMode: false }));
    },
  );

  api.delete(
    '/customers/:id',
    {
      config: { access, audit: 'person.erased' },
      schema: {
        operationId: 'eraseCustomer',
        summary: "Erase a person. The reports' figures stay",
        params: IdParams,
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { orgId } = staffOf(request);
      const person = await findIdentity(db, orgId, id);
      if (person) {
        await runAudited(desk, request, change => shutOut(change, person));
        await eraseShutOut(context, orgId, person);
      } else {
        // A repeat finds their emptied row.
        await db
          .selectFrom('customers')
          .select('id')
          .where('id', '=', id)
          .where('orgId', '=', orgId)
          .executeTakeFirstOrThrow(() => new Refusal('not_found'));
      }
      return reply.status(204).send();
    },
  );
}
