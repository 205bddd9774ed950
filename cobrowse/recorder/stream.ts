import { deflateSync, strToU8 } from 'fflate';
import type { Chunk, RecorderPort } from '../../protocol/cobrowse/mirror';
import { mirrorLimits } from '../../protocol/cobrowse/mirrorLimits';
import type { Op } from '../common/content';
import { randomName } from '../common/dom';
import { toParts } from '../common/parts';

/** Numbers, compresses and cuts up what is sent. Each piece inflates alone, so a viewer can join anywhere. */
export class Stream {
  readonly name = randomName();

  private readonly port: Pick<RecorderPort, 'send'>;
  private seq = 0;

  constructor(port: Pick<RecorderPort, 'send'>) {
    this.port = port;
  }

  /** Returns the bytes sent, or null if there were too many to send. */
  send(kind: Chunk['kind'], ops: Op[]): number | null {
    const content = strToU8(JSON.stringify(ops));
    const bytes =
      content.length <= mirrorLimits.contentBytes && deflateSync(content);
    const parts = bytes && toParts(bytes);
    if (!parts) {
      return null;
    }
    this.seq += kind === 'change' ? 1 : 0;
    for (const part of parts) {
      this.port.send({
        type: 'chunk',
        chunk: { stream: this.name, kind, seq: this.seq, ...part },
      });
    }
    return bytes.length;
  }
}
