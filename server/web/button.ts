import fastifyStatic from '@fastify/static';
import * as z from 'zod/mini';
import type { ButtonStatus } from '../../protocol/button';
import { Refusal } from '../../protocol/errors';
import { isOnline } from '../agents/readiness';
import type { Db } from '../base/db/open';
import { asPublicPage } from '../base/http/access';
import type { Api } from '../base/http/api';
import { isListed } from '../cobrowse/store';
import type { Context } from '../context';
import { getOrgBySlug } from '../desk/organisation';
import { closureOf } from '../hours/closure';
import type { OrgRow } from '../schema/tables/desk';
import { policyFor } from './policy';

const SlugParams = z.object({
  slug: z.string().check(z.regex(/^[a-z\d-]+$/, 'unknown_organisation')),
});

const SCRIPTS = {
  '/button.js': 'button/button.js',
  '/button/call.js': 'callWindow/call.js',
};

/** None of this is secret, and a refusal has to reach the site's console. */
const FOR_ANY_SITE = {
  'access-control-allow-origin': '*',
  'cross-origin-resource-policy': 'cross-origin',
};

async function getOrgListing(
  db: Db,
  slug: string,
  site: string,
): Promise<OrgRow> {
  const org = await getOrgBySlug(db, slug);
  if (!isListed(org, site)) {
    throw new Refusal(
      'origin_refused',
      `This site is not listed. Add it with "video-desk org set ${slug} --cobrowse-site".`,
    );
  }
  return org;
}

/** Whether anyone is online for a topic that is open. */
async function isAnyoneOnline(
  db: Db,
  org: OrgRow,
  now: number,
): Promise<boolean> {
  const staffed = await db
    .selectFrom('agents')
    .innerJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
    .innerJoin('skills', 'skills.id', 'agentSkills.skillId')
    .select('skills.hours')
    .distinct()
    .where('agents.orgId', '=', org.id)
    .where('skills.active', '=', 1)
    .where(isOnline)
    .execute();
  return staffed.some(skill => !closureOf(org, skill, now));
}

/** The call button's scripts, what it shows, and the customer's page for a listed site to frame. */
export async function serveButton(
  api: Api,
  { config, db, clock }: Context,
): Promise<void> {
  await api.register(async (pages: Api) => {
    pages.addHook('onRoute', asPublicPage);
    await pages.register(fastifyStatic, {
      root: config.distDir,
      serve: false,
      preCompressed: true,
    });

    for (const [path, file] of Object.entries(SCRIPTS)) {
      pages.get(path, (_request, reply) =>
        reply.headers(FOR_ANY_SITE).sendFile(file),
      );
    }

    pages.get(
      '/embed/:slug/status',
      {
        onRequest: async (_request, reply) => {
          reply.headers(FOR_ANY_SITE);
        },
        schema: { params: SlugParams },
      },
      async ({ params, headers }): Promise<ButtonStatus> => {
        const org = await getOrgListing(db, params.slug, headers.origin ?? '');
        return { available: await isAnyoneOnline(db, org, clock.now()) };
      },
    );

    pages.get(
      '/embed/:slug',
      {
        schema: {
          params: SlugParams,
          querystring: z.object({ site: z.string() }),
        },
      },
      async ({ params, query: { site } }, reply) => {
        await getOrgListing(db, params.slug, site);
        // The browser holds the page that frames this one to the site that was named.
        return reply
          .header('content-security-policy', policyFor(config, '', true, site))
          .sendFile('customer/index.html');
      },
    );
  });
}
