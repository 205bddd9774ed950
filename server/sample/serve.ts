import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../base/db/open';

/** Lists the site in place of the last start's. Nothing else can list an http site. */
async function listSite(db: Db, slug: string, url: string): Promise<void> {
  const { cobrowseSites } = await db
    .selectFrom('organisations')
    .select('cobrowseSites')
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow();
  const others = (JSON.parse(cobrowseSites) as string[]).filter(site =>
    site.startsWith('https:'),
  );
  await db
    .updateTable('organisations')
    .set(eb => ({
      cobrowseSites: JSON.stringify([url, ...others]),
      revision: eb('revision', '+', 1),
    }))
    .where('slug', '=', slug)
    .execute();
}

/** Serves a site on this machine, at `port` or if that is taken at any other, and lists it. Returns its origin. */
export async function serveListed(
  site: FastifyInstance,
  { db, slug, port }: { db: Db; slug: string; port: number },
): Promise<string> {
  const host = '127.0.0.1';
  await site.listen({ host, port }).catch(() => site.listen({ host, port: 0 }));
  const url = `http://localhost:${(site.server.address() as AddressInfo).port}`;
  await listSite(db, slug, url);
  return url;
}
