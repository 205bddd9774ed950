import type { IncomingMessage } from 'node:http';
import type { Agent } from 'node:https';
import { MIMEType } from 'node:util';
import { COBROWSE_USER_AGENT } from '../../../protocol/cobrowse/surface';
import { followRedirects } from '../../base/http/outgoing';

const MOST_ASSET_BYTES = 6 * 1024 * 1024;
const TIMEOUT_MS = 10_000;
const HEADERS = {
  'user-agent': COBROWSE_USER_AGENT,
  accept: 'text/css, image/webp, image/*, */*;q=0.8',
};

/** Stylesheets, pictures and fonts, which many servers send as plain bytes. */
const MIRRORED =
  /^(text\/css|(image|font)\/[\w.+-]+|application\/(octet-stream|[\w.+-]*font[\w.+-]*))$/;

export const isMirrored = (mime: string): boolean => MIRRORED.test(mime);

export type Download = { url: string; type: MIMEType; body: Buffer };

async function bodyOf(response: IncomingMessage): Promise<Buffer> {
  const parts: Buffer[] = [];
  let bytes = 0;
  for await (const part of response) {
    bytes += part.length;
    if (bytes > MOST_ASSET_BYTES) {
      throw new RangeError('The asset is over the size limit.');
    }
    parts.push(part);
  }
  return Buffer.concat(parts);
}

/** Gets an asset with no cookies, over https alone. Rejects for anything that is not one. */
export async function download(
  agentFor: (url: URL) => Agent,
  address: string,
  stopped: AbortSignal,
): Promise<Download> {
  const signal = AbortSignal.any([stopped, AbortSignal.timeout(TIMEOUT_MS)]);
  const { url, response } = await followRedirects(
    agentFor,
    address,
    HEADERS,
    signal,
  );
  try {
    const { headers } = response;
    const type = new MIMEType(headers['content-type'] ?? '');
    if (!isMirrored(type.essence) || headers['content-encoding']) {
      throw new Error('The site did not answer with an asset.');
    }
    return { url, type, body: await bodyOf(response) };
  } finally {
    response.destroy();
  }
}
