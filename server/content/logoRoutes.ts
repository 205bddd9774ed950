import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { SlugParams } from '../../protocol/fields';
import { OrganisationProfile } from '../../protocol/organisation';
import { runAudited } from '../audit/audited';
import { agentOf } from '../base/http/access';
import { type Api, exceptBody } from '../base/http/api';
import type { Context } from '../context';
import { readProfile } from '../orgs/profile';
import { decode } from './decode';
import type { FilesInFlight } from './inFlight';
import { readUpload, uploadSchema } from './uploads';

/** The organisation's logo, which is kept as a small PNG whatever was uploaded. */
export function logoRoutes(
  api: Api,
  { db, desk, config }: Context,
  inFlight: FilesInFlight,
): void {
  api.get(
    '/orgs/:slug/logo',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'downloadLogo',
        summary: "An organisation's logo",
        params: SlugParams,
        produces: ['image/png'],
        response: { 200: z.file() },
      },
    },
    async (request, reply) => {
      const { png } = await db
        .selectFrom('logos')
        .innerJoin('organisations', 'organisations.id', 'logos.orgId')
        .select('png')
        .where('slug', '=', request.params.slug)
        .executeTakeFirstOrThrow(() => new Refusal('not_found'));
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=86400')
        .send(png as never);
    },
  );

  api.post(
    '/organisation/logo',
    {
      config: { access: 'supervisor', audit: 'organisation.logo' },
      validatorCompiler: exceptBody,
      schema: {
        operationId: 'uploadLogo',
        summary: 'Upload or replace the logo',
        ...uploadSchema,
        response: { 200: OrganisationProfile },
      },
    },
    async (request, reply) => {
      const { orgId } = agentOf(request);
      await inFlight.admit(reply, async flight => {
        const { type, bytes, digest } = await readUpload(
          request,
          config,
          flight,
        );
        if (type !== 'image') {
          throw new Refusal('logo_not_image');
        }
        const png = await decode('logo', bytes, flight.signal);
        await runAudited(desk, request, ({ tx }) =>
          tx
            .insertInto('logos')
            .values({ orgId, digest, png })
            .onConflict(old => old.column('orgId').doUpdateSet({ digest, png }))
            .execute(),
        );
      });
      return readProfile(db, 'id', orgId);
    },
  );

  api.delete(
    '/organisation/logo',
    {
      config: { access: 'supervisor', audit: 'organisation.logo' },
      schema: { operationId: 'removeLogo', summary: 'Remove the logo' },
    },
    async (request, reply) => {
      await runAudited(desk, request, ({ tx, org }) =>
        tx.deleteFrom('logos').where('orgId', '=', org.id).execute(),
      );
      return reply.status(204).send();
    },
  );
}
