import { type ChatMessage, ChatText } from '../../protocol/chat';
import { type ErrorCode, Refusal } from '../../protocol/errors';
import type { Seat } from '../../protocol/events';
import { CallStore, type ServerConnection } from '../callStore';

export type Bubble = {
  key: string;
  text: string;
  own: boolean;
  /** Written for those aside alone. */
  aside: boolean;
  /** Null for this person's own, and while the same sender goes on. */
  senderName: string | null;
  /** On its way to the server. */
  pending: boolean;
  refusal: ErrorCode | null;
};

export type ChatState = { bubbles: Bubble[]; unread: number };

type Unsent = {
  id: string;
  text: string;
  aside: boolean;
  refusal: ErrorCode | null;
};

/** Keeps unsent messages on the device, across a reload. Null erases them. */
export type OutboxKeeper = {
  read(): Promise<KeptOutbox | null>;
  write(kept: KeptOutbox | null): Promise<void>;
};
type KeptOutbox = { seatId: string; unsent: Unsent[] };

const keyOf = (senderId: string, id: string): string => `${senderId} ${id}`;

const newId = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/** One call's chat, in the server's order. What is typed while offline is sent on return, also after a reload. */
export class CallChat extends CallStore<ChatState> {
  private readonly messages = new Map<string, ChatMessage>();
  private outbox: Unsent[] = [];
  private sending = false;
  private reading = false;
  private readRev = 0;
  private readonly keeper: OutboxKeeper;

  constructor(server: ServerConnection, seat: Seat, keeper: OutboxKeeper) {
    super(server, seat, { bubbles: [], unread: 0 });
    this.keeper = keeper;
  }

  /** A reload does not stop it, but the call's end does, and leaves nothing on the device. */
  override start(): () => void {
    this.restore().catch(failure => this.retryLater(failure));
    const stop = super.start();
    return () => {
      stop();
      this.keep([]);
    };
  }

  /** Queues a message, or throws the `Refusal` that the server would give. */
  send(typed: string, aside = false): void {
    const { data: text, error } = ChatText.safeParse(typed);
    if (text === undefined) {
      throw new Refusal(error.issues[0]?.message as ErrorCode);
    }
    this.outbox.push({ id: newId(), text, aside, refusal: null });
    this.keep(this.outbox);
    this.publish();
    this.flush().catch(failure => this.retryLater(failure));
  }

  /** While the chat is in view, nothing is unread. */
  setReading(reading: boolean): void {
    this.reading = reading;
    this.publish();
  }

  protected listen(): (() => void)[] {
    return [this.server.on('chat', message => this.receive([message]))];
  }

  protected async catchUp(): Promise<void> {
    const { sessionId } = this;
    this.receive(await this.server.ask('chat.sync', { sessionId }));
    await this.flush();
  }

  /** Each keeps its id, so one that the server had already stored is not doubled. */
  private async restore(): Promise<void> {
    const kept = await this.keeper.read();
    if (kept?.seatId === this.selfId) {
      const earlier = kept.unsent.filter(
        ({ id }) => !this.outbox.some(each => each.id === id),
      );
      this.outbox = [...earlier, ...this.outbox];
      this.receive([]);
      await this.flush();
    }
  }

  /** A device that cannot store them still sends them, unless it reloads first. */
  private keep(unsent: Unsent[]): void {
    this.keeper
      .write(unsent.length > 0 ? { seatId: this.selfId, unsent } : null)
      .catch(() => {});
  }

  /** One at a time, so that messages keep the order they were typed in. */
  private async flush(): Promise<void> {
    const next = this.outbox.find(({ refusal }) => !refusal);
    if (this.sending || !next) {
      return;
    }
    this.sending = true;
    try {
      const { id, text, aside } = next;
      const { sessionId } = this;
      this.receive([
        await this.server.ask('chat', { sessionId, id, text, aside }),
      ]);
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== 'chat_full') {
        throw error;
      }
      next.refusal = error.code;
      this.publish();
    } finally {
      this.sending = false;
    }
    await this.flush();
  }

  private receive(messages: ChatMessage[]): void {
    for (const message of messages) {
      if (message.sessionId === this.sessionId) {
        this.messages.set(keyOf(message.senderId, message.id), message);
      }
    }
    const unsent = this.outbox.filter(
      ({ id }) => !this.messages.has(keyOf(this.selfId, id)),
    );
    if (unsent.length < this.outbox.length) {
      this.outbox = unsent;
      this.keep(unsent);
    }
    this.publish();
  }

  private publish(): void {
    const sent = [...this.messages.values()].sort((a, b) => a.rev - b.rev);
    const own = (message: ChatMessage): boolean =>
      message.senderId === this.selfId;
    if (this.reading) {
      this.readRev = sent.at(-1)?.rev ?? 0;
    } else if (this.readRev === 0) {
      // After a reload, whatever came before this person's last message has been read.
      this.readRev = sent.filter(own).at(-1)?.rev ?? 0;
    }
    const bubbles: Bubble[] = [
      ...sent.map((message, index) => ({
        key: keyOf(message.senderId, message.id),
        text: message.text,
        own: own(message),
        aside: message.aside,
        senderName:
          own(message) || sent[index - 1]?.senderId === message.senderId
            ? null
            : message.senderName,
        pending: false,
        refusal: null,
      })),
      ...this.outbox.map(({ id, text, aside, refusal }) => ({
        key: keyOf(this.selfId, id),
        text,
        own: true,
        aside,
        senderName: null,
        pending: !refusal,
        refusal,
      })),
    ];
    const unread = sent.filter(
      message => message.rev > this.readRev && !own(message),
    ).length;
    this.update({ bubbles, unread });
  }
}
