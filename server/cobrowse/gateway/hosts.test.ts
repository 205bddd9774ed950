import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { browsingCall, does, stateOf } from '../testing/calls';
import { mockSite, PAGE, relaying } from '../testing/gateway';

test('a gateway host reaches none of the app’s routes, pages or sockets', async () => {
  const { get, agent, site, server, hostNow } = await relaying();
  const paths = [
    '/me',
    '/agent/',
    '/healthz',
    '/oidc/jwks',
    '/socket.io/?EIO=4&transport=polling',
  ];
  for (const path of paths) {
    expect(
      (await get(path, { authorization: `Bearer ${agent.token}` })).text,
    ).toBe(PAGE);
    for (const host of [
      'unknown.localhost',
      `a.${hostNow()}`,
      'UNKNOWN.localhost.:80',
    ]) {
      expect(await get(path, { host })).toMatchObject({
        status: 404,
        text: '',
      });
    }
  }
  expect(site.requests.map(({ url }) => url)).toEqual(paths);

  const upgrade = async (host: string) => {
    const headers = {
      host,
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': 'dGhlIHNhbXBsZSBub25jZQ==',
    };
    const asking = request({
      host: '127.0.0.1',
      port: server.port,
      path: '/socket.io/?EIO=4&transport=websocket',
      headers,
    });
    const [answer, socket] = await once(asking.end(), 'upgrade');
    socket.destroy();
    return answer.statusCode;
  };
  expect(await upgrade('localhost')).toBe(101);
  await expect(upgrade(hostNow())).rejects.toThrow('socket hang up');
});

test('each session has its own hosts, which die with Stop and with the call', async () => {
  const { get, server, site, agent, session, hostNow } = await relaying();
  const first = hostNow();
  const other = await browsingCall(server, site.origin, { skill: 'Claims' });
  expect(stateOf(other.agent).hosting.frameOrigin).not.toContain(first);

  await does(server, agent, 'stop');
  await does(server, agent, 'open', { url: site.origin });
  expect([
    (await get('/', { host: first })).status,
    (await get('/')).status,
  ]).toEqual([404, 200]);
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  expect((await get('/')).status).toBe(404);
});

test('a host who has left can read no site that was opened, and the next one can', async () => {
  const { get, server, site, agent, session, hostNow } = await relaying();
  const hosts = [hostNow()];
  await does(server, agent, 'open', { url: (await mockSite()).origin });
  hosts.push(hostNow());
  const colleague = await server.availableAgent('Bo');
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toAgentId: colleague.id,
    warm: false,
  });
  await server.accept(colleague);

  for (const host of hosts) {
    expect((await get('/', { host })).status).toBe(404);
  }
  await does(server, colleague, 'open', { url: site.origin });
  const { host } = new URL(stateOf(colleague).hosting.frameOrigin);
  expect((await get('/', { host })).status).toBe(200);
});
