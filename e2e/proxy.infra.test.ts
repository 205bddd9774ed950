import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { refusalIn } from '../client/refusals';
import { checkAddress } from '../server/cli/checkAddress';
import { freePort } from '../server/testing/ports';
import { startServer } from '../server/testing/setup';
import { startNginx } from './support/middlemen';

/** Not the address that the test calls from, which must not be believed. */
const PROXY = '127.0.0.2';
const DOCUMENTED = /```nginx\nlocation \/ \{(.*?)\}\n```/s.exec(
  readFileSync(join(__dirname, '../docs/deploy.md'), 'utf8'),
)![1];

async function behindNginx(location: string) {
  const server = await startServer({
    publicUrl: 'https://desk.example',
    waitingPerAddress: 1,
    logLevel: 'silent',
    trustedProxies: [PROXY],
  });
  const url = await startNginx(
    await freePort(),
    `proxy_bind ${PROXY}; ${location.replace(':3000', `:${server.port}`)}`,
  );
  const skillId = await server.skillId('Billing');
  async function call(at: string, headers = {}) {
    const { body } = await Object.assign(server.client(), {
      url: at,
      headers,
    }).http('POST', '/orgs/clinic/requests', {
      skillId,
      customerName: 'Carmen',
      channel: 'web',
    });
    return body.code ?? 'queued';
  }
  return { server, url, call };
}

test("nginx's defaults hide the caller, which is refused by name while the host's own scripts go on", async () => {
  const { server, url, call } = await behindNginx(
    'proxy_pass http://127.0.0.1:3000;',
  );
  expect(await call(url)).toBe('proxy_hides_caller');
  await expect(checkAddress(url)).rejects.toThrow('X-Forwarded-For');
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
  expect([await call(server.url), await call(server.url)]).toEqual([
    'queued',
    'queued',
  ]);
});

test('behind nginx as the manual has it, the limits hold whatever address a caller claims', async () => {
  const { url, call } = await behindNginx(DOCUMENTED);
  await checkAddress(url);
  expect(await call(url)).toBe('queued');
  for (const claimed of ['127.0.0.1', '203.0.113.9']) {
    expect(await call(url, { 'x-forwarded-for': claimed })).toBe(
      'too_many_waiting',
    );
  }
});

test('the check names a proxy that passes no sockets', async () => {
  const { url } = await behindNginx(DOCUMENTED.replace(/.*Upgrade.*/, ''));
  await expect(checkAddress(url)).rejects.toThrow('WebSockets');
});

test("nginx's own size limit is reported as a size limit", async () => {
  const { url } = await behindNginx(
    DOCUMENTED.replace(/client_max_body_size.*/, ''),
  );
  await expect(checkAddress(url)).rejects.toThrow('large uploads');
  const reply = await fetch(`${url}/content/uploads`, {
    method: 'POST',
    body: Buffer.alloc(1_100_000),
  });
  expect(refusalIn(reply.status, await reply.text()).code).toBe('too_large');
});
