import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';
import { memberOf } from '../base/http/access';

export const FILES_AT_ONCE = 6;
/** For everyone together. Bytes count as they arrive, so a slow sender keeps nobody out. */
export const BYTES_AT_ONCE = 8 * MAX_FILE_BYTES;

/** One file on its way in or out. */
export type Flight = {
  /** Reads a file into memory, within the limits. */
  collect(chunks: AsyncIterable<Buffer>): Promise<Buffer>;
  /** Aborted once the caller has gone. */
  signal: AbortSignal;
};

/** Bounds the files that each person has on their way, and the memory that they take together. */
export class FilesInFlight {
  private readonly counts = new Map<string, number>();
  private bytes = 0;

  /** Counts from now until `work` has ended and the reply has gone. */
  admit<Result>(
    reply: FastifyReply,
    work: (flight: Flight) => Promise<Result>,
  ): Promise<Result> {
    const { id } = memberOf(reply.request);
    if ((this.counts.get(id) ?? 0) >= FILES_AT_ONCE) {
      throw new Refusal('rate_limited');
    }
    this.count(id, 1);
    let taken = 0;
    const collect = async (source: AsyncIterable<Buffer>): Promise<Buffer> => {
      const chunks: Buffer[] = [];
      for await (const chunk of source) {
        if (taken + chunk.length > MAX_FILE_BYTES) {
          throw new Refusal('file_too_large');
        }
        if (this.bytes + chunk.length > BYTES_AT_ONCE) {
          throw new Refusal('busy');
        }
        taken += chunk.length;
        this.bytes += chunk.length;
        chunks.push(chunk);
      }
      return Buffer.concat(chunks);
    };
    const caller = new AbortController();
    const replied = finished(reply.raw).catch(() =>
      caller.abort(new Refusal('unreachable')),
    );
    const working = work({ collect, signal: caller.signal });
    void Promise.allSettled([working, replied]).then(() => {
      this.count(id, -1);
      this.bytes -= taken;
    });
    return working;
  }

  private count(id: string, change: number): void {
    const count = (this.counts.get(id) ?? 0) + change;
    if (count > 0) {
      this.counts.set(id, count);
    } else {
      this.counts.delete(id);
    }
  }
}
