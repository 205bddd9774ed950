import type { Chunk } from '../../protocol/cobrowse/mirror';
import type { Demand, Happening } from '../../protocol/cobrowse/relay';
import type { DeskSocket, Hub } from '../base/sockets/hub';
import { ChunkOutlet } from './chunkOutlet';
import { onEveryNode, type Recipient, recipientsOf } from './delivery';
import type { LivePages } from './live';

type Traffic = { senderId?: string } & (
  | { chunk: Chunk }
  | { happening: Happening }
  | { demand: Demand }
);

/** Passes a page's content from its host to its viewers, and their demands back, all unread. */
export class Relay {
  readonly pass: (sessionId: string, traffic: Traffic) => void;

  private readonly hub: Hub;
  private readonly live: LivePages;
  private readonly outlets = new WeakMap<
    DeskSocket,
    { sessionId: string; outlet: ChunkOutlet }
  >();

  constructor(hub: Hub, live: LivePages) {
    this.hub = hub;
    this.live = live;
    this.pass = onEveryNode(hub, 'cobrowse.relay', (sessionId, traffic) =>
      this.deliver(sessionId, traffic),
    );
    live.on('withdrawn', sessionId =>
      recipientsOf(hub, sessionId).forEach(({ socket }) =>
        this.outlets.delete(socket),
      ),
    );
  }

  /** Starts a viewer on the page's content, or starts it again. */
  catchUp(sessionId: string, viewer: Recipient): void {
    const outlet =
      this.outletOf(sessionId, viewer) ?? this.openOutlet(sessionId, viewer);
    outlet.catchUp();
  }

  private outletOf(
    sessionId: string,
    { socket }: Recipient,
  ): ChunkOutlet | undefined {
    const opened = this.outlets.get(socket);
    return opened?.sessionId === sessionId ? opened.outlet : undefined;
  }

  private openOutlet(sessionId: string, viewer: Recipient): ChunkOutlet {
    const { socket, id: senderId } = viewer;
    const outlet: ChunkOutlet = new ChunkOutlet({
      send: (chunk, acknowledged) => {
        // A queued chunk may have outlasted the page, or this viewer's right to it.
        const hostId = this.live.committed(sessionId)?.shared.hostId;
        const isDue =
          this.outletOf(sessionId, viewer) === outlet &&
          recipientsOf(this.hub, sessionId, hostId).some(
            recipient => recipient.socket === socket,
          );
        if (isDue) {
          socket.emit('cobrowse.chunk', chunk, acknowledged);
        } else if (this.outletOf(sessionId, viewer) === outlet) {
          this.outlets.delete(socket);
        }
      },
      askForSnapshot: () =>
        this.pass(sessionId, { senderId, demand: { type: 'snapshot' } }),
    });
    this.outlets.set(socket, { sessionId, outlet });
    return outlet;
  }

  private deliver(sessionId: string, traffic: Traffic): void {
    const hostId = this.live.committed(sessionId)?.shared.hostId;
    const recipients = recipientsOf(this.hub, sessionId, traffic.senderId);
    for (const recipient of recipients) {
      if ('demand' in traffic) {
        if (recipient.id === hostId) {
          recipient.socket.emit('cobrowse.demand', traffic.demand);
        }
      } else if (traffic.senderId !== hostId) {
        return;
      } else if ('chunk' in traffic) {
        this.outletOf(sessionId, recipient)?.offer(traffic.chunk);
      } else {
        recipient.socket.emit('cobrowse.happened', traffic.happening);
      }
    }
  }
}
