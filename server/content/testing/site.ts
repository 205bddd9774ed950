import { onTestFinished } from 'vitest';
import { MAX_FILE_BYTES } from '../../../protocol/contentLimits';
import { loopbackIntranet, startSite } from '../../cobrowse/testing/site';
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

/** Another organisation's https site. `cobrowse` is the setting that lets a server reach it. */
export async function startOtherSite() {
  const { origin, requests, close } = await startSite(({ url }, response) => {
    const [status, headers, body] = pages[url!] ?? [404, {}, ''];
    response.writeHead(status, { ...headers }).end(body);
  });
  onTestFinished(close);
  return {
    url: origin,
    requests,
    cobrowse: { gatewayUrl: null, ...loopbackIntranet() },
  };
}
