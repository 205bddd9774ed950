import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { MAX_FILE_BYTES } from '../../../protocol/content';
import { guide } from './files';

const html = { 'content-type': 'text/html' };

const pages: Record<string, [number, object, string | Buffer]> = {
  '/guide.pdf': [200, {}, guide],
  '/moved.pdf': [302, { location: '/guide.pdf' }, ''],
  '/loop.pdf': [302, { location: '/loop.pdf' }, ''],
  '/huge.pdf': [200, {}, Buffer.alloc(MAX_FILE_BYTES + 1)],
  '/prices': [200, html, '<h1>Our prices</h1>'],
  '/account': [200, { ...html, 'x-frame-options': 'DENY' }, '<h1>Account</h1>'],
};

/** Another organisation's https site, on loopback. `cobrowse` is the setting that lets a server reach it. */
export async function startOtherSite() {
  const pem = execFileSync(
    'openssl',
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=site -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    { encoding: 'utf8', stdio: 'pipe' },
  );
  const requests: string[] = [];
  const site = createServer({ key: pem, cert: pem }, ({ url }, response) => {
    requests.push(url!);
    const [status, headers, body] = pages[url!] ?? [404, {}, ''];
    response.writeHead(status, { ...headers }).end(body);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  onTestFinished(() => site.close().closeAllConnections());
  return {
    url: `https://127.0.0.1:${(site.address() as AddressInfo).port}`,
    requests,
    cobrowse: {
      gatewayUrl: null,
      intranet: ['127.0.0.1'],
      ca: pem.slice(pem.indexOf('-----BEGIN CERTIFICATE')),
    },
  };
}
