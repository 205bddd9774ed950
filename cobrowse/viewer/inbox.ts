import { Inflate } from 'fflate';
import type { Chunk } from '../../protocol/cobrowse/mirror';
import { mirrorLimits } from '../../protocol/cobrowse/mirrorLimits';
import type { Op } from '../common/content';
import { fromPart } from '../common/parts';

const ASK_AGAIN_MS = 2000;
/** Deflate can swell a thousandfold, so the limit is checked after each of these. */
const SLICE_BYTES = 4096;

function unpack(parts: string[]): Op[] {
  const decoder = new TextDecoder();
  let json = '';
  let size = 0;
  const inflater = new Inflate(bytes => {
    size += bytes.length;
    if (size > mirrorLimits.contentBytes) {
      throw new Error('The content is too large.');
    }
    json += decoder.decode(bytes, { stream: true });
  });
  for (const bytes of parts.map(fromPart)) {
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
      inflater.push(bytes.subarray(at, at + SLICE_BYTES));
    }
  }
  inflater.push(new Uint8Array(), true);
  return [...JSON.parse(json)];
}

export type InboxListener = {
  snapshot(ops: Op[], isNewPage: boolean): void;
  change(ops: Op[]): void;
  /** A snapshot came that holds nothing new. */
  inStep(): void;
  behind(): void;
};

/** Puts chunks together, and knows when one is missing. */
export class Inbox {
  stream = '';

  private readonly listener: InboxListener;
  private seq = 0;
  private gathering = '';
  private parts: string[] = [];
  private askTimer = 0;

  constructor(listener: InboxListener) {
    this.listener = listener;
  }

  get isBehind(): boolean {
    return this.askTimer !== 0;
  }

  take({ stream, kind, seq, part, parts, data }: Chunk): void {
    const isCurrent = stream === this.stream && !this.isBehind;
    if (isCurrent && seq <= this.seq) {
      if (kind === 'snapshot' && part === 0) {
        this.listener.inStep();
      }
      return;
    }
    if (part === 0) {
      this.gathering = `${stream} ${kind} ${seq}`;
      this.parts = [];
    }
    const follows = kind === 'snapshot' || (isCurrent && seq === this.seq + 1);
    if (
      !follows ||
      this.gathering !== `${stream} ${kind} ${seq}` ||
      part !== this.parts.length
    ) {
      return this.fallBehind();
    }
    if (this.parts.push(data) < parts) {
      return;
    }
    let ops: Op[];
    try {
      ops = unpack(this.parts.splice(0));
    } catch {
      return this.fallBehind();
    }
    const isNewPage = stream !== this.stream;
    this.stream = stream;
    this.seq = seq;
    if (kind === 'change') {
      return this.listener.change(ops);
    }
    clearInterval(this.askTimer);
    this.askTimer = 0;
    this.listener.snapshot(ops, isNewPage);
  }

  private fallBehind(): void {
    if (!this.isBehind) {
      this.askTimer = window.setInterval(this.listener.behind, ASK_AGAIN_MS);
      this.listener.behind();
    }
  }
}
