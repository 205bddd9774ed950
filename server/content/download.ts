import type { Agent } from 'node:https';
import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';
import { memberOf } from '../base/http/access';
import type { Rates } from '../base/http/rates';
import type { Context } from '../context';
import type { FileRow } from '../schema/tables/content';
import { replaceUnchecked } from './files';
import type { Flight } from './inFlight';
import { type CheckedFile, checkFile } from './inspect';
import { readParts } from './parts';
import { fetchRemoteFile } from './remote';

/** For one person, in each of the rates' windows. */
export const DOWNLOAD_BYTES = 4 * MAX_FILE_BYTES;

type OpenFile = {
  mediaType: string;
  size: number;
  digest: string;
  read(start: number, end: number): Buffer | Readable;
};

function inMemory({ mediaType, digest, bytes }: CheckedFile): OpenFile {
  return {
    mediaType,
    digest,
    size: bytes.length,
    read: (start, end) => bytes.subarray(start, end),
  };
}

/** `agent` reaches the site of a file that is not an upload. */
export async function openFile(
  { db, desk }: Context,
  agent: Agent,
  row: FileRow,
  flight: Flight,
): Promise<OpenFile> {
  const { id, orgId, sourceUrl, mediaType, size, digest } = row;
  if (sourceUrl) {
    return inMemory(await fetchRemoteFile(agent, sourceUrl, flight));
  }
  if (row.unchecked) {
    const stored = await flight.collect(readParts(db, id, 0, size));
    const file = await checkFile(stored, flight.signal);
    await desk.run(orgId, ({ tx }) => replaceUnchecked(tx, id, file));
    return inMemory(file);
  }
  return {
    mediaType: mediaType!,
    digest: digest!,
    size,
    read: (start, end) =>
      Readable.from(readParts(db, id, start, end), { objectMode: false }),
  };
}

/** Counts bytes against the caller, and refuses one who has had their share already. */
export function countDownload(
  rates: Rates,
  { request }: FastifyReply,
  bytes: number,
): void {
  const key = `download ${memberOf(request).id}`;
  if (rates.add(key, 0) >= DOWNLOAD_BYTES) {
    throw new Refusal('rate_limited');
  }
  rates.add(key, bytes);
}

/** The one range that is asked for. Several, or a malformed one, get the whole file. */
function rangeFor(
  reply: FastifyReply,
  size: number,
  etag: string,
): parseRange.Range | undefined {
  const { range = '', 'if-range': version = etag } = reply.request.headers;
  if (!/^bytes=(\d+-\d*|-\d+)$/.test(range) || version !== etag) {
    return undefined;
  }
  // More of the end than there is means all of it, which the parser does not allow.
  const ranges = parseRange(size, range);
  if (typeof ranges === 'number' && !/^bytes=-0*[1-9]/.test(range)) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal('range_invalid');
  }
  return typeof ranges === 'number' ? undefined : ranges[0];
}

export function sendFile(
  reply: FastifyReply,
  rates: Rates,
  file: OpenFile,
): FastifyReply {
  const etag = `"${file.digest}"`;
  const known = reply.request.headers['if-none-match'];
  if (known === '*' || known?.includes(etag)) {
    return reply.status(304).header('etag', etag).send();
  }
  const range = rangeFor(reply, file.size, etag);
  const [start, end] = range ? [range.start, range.end + 1] : [0, file.size];
  countDownload(rates, reply, end - start);
  if (range) {
    reply
      .status(206)
      .header('content-range', `bytes ${start}-${end - 1}/${file.size}`);
  }
  return reply
    .headers({
      etag,
      'accept-ranges': 'bytes',
      'content-type': file.mediaType,
      'content-length': end - start,
      'content-disposition': 'attachment',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    })
    .send(file.read(start, end));
}
