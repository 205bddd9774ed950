import { randomBytes } from 'node:crypto';
import { request as http, type IncomingMessage } from 'node:http';
import { request as https, type RequestOptions } from 'node:https';
import { text } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { periods } from '../../protocol/limits';

type Answer = { status?: number; body: string };

/** Sends only the head of a request, and resolves on the first answer, be it 100 or 101. */
export function firstAnswer(
  url: string,
  options: RequestOptions = {},
): Promise<Answer> {
  const request = (url.startsWith('https:') ? https : http)(url, {
    ...options,
    agent: false,
    signal: AbortSignal.timeout(periods.requestTimeout),
  });
  return new Promise<Answer>((resolve, reject) => {
    request
      .on('error', reject)
      .on('continue', () => resolve({ status: 100, body: '' }))
      .on('upgrade', (_reply, socket) => {
        socket.destroy();
        resolve({ status: 101, body: '' });
      })
      .on('response', (reply: IncomingMessage) =>
        text(reply).then(
          body => resolve({ status: reply.statusCode, body }),
          reject,
        ),
      )
      .flushHeaders();
  }).finally(() => request.destroy());
}

/** Reaches the running server as a browser would, through whatever is in front of it. */
export async function checkAddress(publicUrl: string): Promise<string> {
  const page = await firstAnswer(`${publicUrl}/auth/config`, {
    headers: { 'sec-fetch-site': 'none' },
  });
  if (page.status !== 200) {
    const message = /"message":"(.*?)"/.exec(page.body)?.[1];
    throw new Error(message ?? `It answered with status ${page.status}.`);
  }
  const socket = await firstAnswer(
    `${publicUrl}/socket.io/?EIO=4&transport=websocket`,
    {
      headers: {
        connection: 'upgrade',
        upgrade: 'websocket',
        'sec-websocket-version': '13',
        'sec-websocket-key': randomBytes(16).toString('base64'),
      },
    },
  );
  if (socket.status !== 101) {
    throw new Error('The proxy does not pass WebSockets.');
  }
  const upload = await firstAnswer(`${publicUrl}/content/uploads`, {
    method: 'POST',
    headers: { expect: '100-continue', 'content-length': MAX_FILE_BYTES },
  });
  if (upload.status === 413) {
    throw new Error('The proxy refuses large uploads. Allow bodies of 26 MB.');
  }
  return 'pages and sockets get through, and no upload limit was met';
}
