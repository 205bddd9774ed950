import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { type IncomingMessage, request, type RequestListener } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { scratchFolder, startServer } from '../../testing/setup';
import { browsingCall, stateOf } from './calls';
import { loopbackIntranet, startSite } from './site';

export const AS_PAGE = { 'sec-fetch-dest': 'iframe' };
export const HTML = { 'content-type': 'text/html' };
export const PAGE = '<!doctype html><p>Hello';

export async function mockSite(
  handle: RequestListener = (_asked, answer) =>
    answer.writeHead(200, HTML).end(PAGE),
) {
  const site = await startSite(handle);
  onTestFinished(site.close);
  return site;
}

/** A call in which the agent has opened a mock site, and a browser's way to its gateway host. */
export async function relaying(handle?: RequestListener, cobrowse = {}) {
  const distDir = scratchFolder();
  mkdirSync(join(distDir, 'cobrowse'));
  writeFileSync(join(distDir, 'cobrowse/recorder.js'), 'recorder()');
  const site = await mockSite(handle);
  const server = await startServer({
    distDir,
    cobrowse: { ...loopbackIntranet(), ...cobrowse },
  });
  const call = await browsingCall(server, site.origin);
  const hostNow = () => new URL(stateOf(call.agent).hosting.frameOrigin).host;

  async function begin(path: string, headers = {}, method = 'GET') {
    const asking = request({
      host: '127.0.0.1',
      port: server.port,
      path,
      method,
      headers: { host: hostNow(), ...headers },
    });
    const [answer] = await once(asking.end(), 'response');
    return answer as IncomingMessage;
  }
  async function get(...asked: Parameters<typeof begin>) {
    const answer = await begin(...asked);
    const { statusCode: status, headers } = answer;
    const body = await buffer(answer);
    return {
      status,
      headers,
      body,
      text: body.toString(),
      failure: headers['x-gateway-failure'],
    };
  }
  return { ...call, server, site, hostNow, begin, get };
}
