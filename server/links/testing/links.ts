import { addApiKey } from '../../accounts/apiKeys';
import type { TestServer } from '../../testing/server';

export const carmen = { reference: 'P-1042', name: 'Carmen Ruiz' };

export async function keyHolder(server: TestServer, org = server.org) {
  const { id, token } = await addApiKey(
    server.db,
    { orgId: org.id, name: 'CRM' },
    server.clock.now(),
  );
  return server.client(id, token);
}

/** A link for Carmen, made with a new API key. */
export async function issueLink(
  server: TestServer,
  fields = {},
  org = server.org,
) {
  const key = await keyHolder(server, org);
  const link = await server.act(key, 'POST', '/links', {
    customer: carmen,
    ...fields,
  });
  return { ...link, key, code: link.url.split('#link=')[1] };
}

/** A connected customer who came by this link. */
export async function openLink(
  server: TestServer,
  { code }: { code: string },
  fields = {},
  { slug } = server.org,
) {
  const { id, token } = await server
    .client()
    .must('POST', `/orgs/${slug}/requests`, { link: code, ...fields });
  const customer = await server.client(id, token).connect();
  await server.settle();
  return customer;
}
