import type { Events } from '../../protocol/events';
import type { Context } from '../context';
import type { OfferRow } from '../db/tables/desk';
import { audience, type DeskServer } from '../realtime/hub';

export type Receipt = Pick<OfferRow, 'id' | 'orgId' | 'agentId'>;
type Ring = 'offer' | 'offer.withdrawn';

const BETWEEN_NODES = 'desk.ring';

/**
 * Sends the events that an agent's app acknowledges. The node that holds the socket hears the
 * answer itself: a broadcast's acknowledgement would wait for every node, dead ones included.
 */
export class Ringer {
  private readonly io: DeskServer;
  private readonly clustered: boolean;
  private readonly onAcknowledged: (receipt: Receipt) => void;

  constructor(
    { hub, config }: Pick<Context, 'hub' | 'config'>,
    onAcknowledged: (receipt: Receipt) => void,
  ) {
    this.io = hub.io;
    this.clustered = Boolean(config.redisUrl);
    this.onAcknowledged = onAcknowledged;
    this.io.on(BETWEEN_NODES, (receipt: Receipt, name: Ring, data: unknown) =>
      this.ringHere(receipt, name, data),
    );
  }

  ring<Name extends Ring>(
    { id, orgId, agentId }: OfferRow,
    name: Name,
    data: Events[Name],
  ): void {
    const receipt = { id, orgId, agentId };
    this.ringHere(receipt, name, data);
    if (this.clustered) {
      this.io.serverSideEmit(BETWEEN_NODES, receipt, name, data);
    }
  }

  private ringHere(receipt: Receipt, name: Ring, data: unknown): void {
    const { adapter, sockets } = this.io.sockets;
    for (const id of adapter.rooms.get(audience.user(receipt.agentId)) ?? []) {
      sockets.get(id)?.emit(name, data, () => this.onAcknowledged(receipt));
    }
  }
}
