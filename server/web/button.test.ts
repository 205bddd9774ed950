import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { NewRequest } from '../../protocol/queue';
import { scratchFolder, startServer } from '../testing/setup';

const SITE = 'https://www.clinic.example';

async function deskListing(site: string) {
  const distDir = scratchFolder();
  mkdirSync(join(distDir, 'customer'));
  writeFileSync(join(distDir, 'customer/index.html'), '<!doctype html>');
  const server = await startServer({ distDir });
  await server.db
    .updateTable('organisations')
    .set({ cobrowseSites: JSON.stringify([site]) })
    .execute();
  const status = async (origin = site) =>
    (
      await fetch(`${server.url}/embed/clinic/status`, {
        headers: { origin },
      })
    ).json() as Promise<any>;
  return { server, status };
}

test('only a listed site is told the status, or may frame the call', async () => {
  const { server, status } = await deskListing(SITE);
  await server.addOrg('bank');
  const embed = (site: string, slug = 'clinic') =>
    fetch(`${server.url}/embed/${slug}?${new URLSearchParams({ site })}`);

  expect((await embed(SITE)).headers.get('content-security-policy')).toContain(
    `frame-ancestors ${SITE};`,
  );
  expect((await embed(SITE, 'bank')).status).toBe(403);
  for (const origin of [
    'https://clinic.example',
    'http://www.clinic.example',
    `${SITE} *`,
    'null',
  ]) {
    expect((await embed(origin)).status).toBe(403);
    expect((await status(origin)).code).toBe('origin_refused');
  }
});

test('someone is available while an agent of this organisation is online for an active topic', async () => {
  const { server, status } = await deskListing(SITE);
  await server.availableAgent('Ben', { org: await server.addOrg('bank') });
  await server.availableAgent('Cy', { skills: {} });
  expect((await status()).available).toBe(false);

  const ada = await server.availableAgent('Ada');
  expect((await status()).available).toBe(true);
  await server.act(ada, 'PUT', '/agents/me/status', { status: 'away' });
  expect((await status()).available).toBe(false);

  await server.act(ada, 'PUT', '/agents/me/status', { status: 'available' });
  await server.db.updateTable('skills').set({ active: 0 }).execute();
  expect((await status()).available).toBe(false);
});

test('nobody is available while the desk is closed', async () => {
  const { server, status } = await deskListing(SITE);
  const sam = await server.availableAgent('Sam', { role: 'supervisor' });
  await sam.must('PUT', '/organisation/hours', { week: {} });
  expect((await status()).available).toBe(false);
});

test('the page that a customer called from keeps no secret, and is a web page', () => {
  const { pageUrl } = NewRequest.shape;
  expect(pageUrl.parse('https://me:pw@Clinic.example/bill?token=1#card')).toBe(
    'https://clinic.example/bill',
  );
  for (const refused of [
    'data:text/html,x',
    'bill',
    `${SITE}/${'a'.repeat(2000)}`,
  ]) {
    expect(pageUrl.safeParse(refused).success).toBe(false);
  }
});
