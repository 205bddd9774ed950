import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../../protocol/errors';
import { memberOf } from '../base/http/access';

export const FILES_AT_ONCE = 6;

/** A file on its way in or out is held in memory, so each person has only a few at once. */
export class FilesInFlight {
  private readonly counts = new Map<string, number>();

  /** Counts from now until `load` has ended and the reply has gone. */
  hold<File>(reply: FastifyReply, load: () => Promise<File>): Promise<File> {
    const { id } = memberOf(reply.request);
    if ((this.counts.get(id) ?? 0) >= FILES_AT_ONCE) {
      throw new Refusal('rate_limited');
    }
    this.count(id, 1);
    const loading = load();
    void Promise.allSettled([loading, finished(reply.raw)]).then(() =>
      this.count(id, -1),
    );
    return loading;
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
