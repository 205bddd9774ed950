import type { Events } from '../../protocol/events';
import type { Hub } from '../base/sockets/hub';
import type { OfferRow } from '../schema/tables/queue';

export type Receipt = Pick<OfferRow, 'id' | 'orgId' | 'agentId'>;
type Ring = 'offer' | 'offer.withdrawn';

const BETWEEN_NODES = 'desk.ring';

/**
 * Sends the events that an agent's app acknowledges. The node that holds the socket hears the
 * answer itself: a broadcast's acknowledgement would wait for every node, dead ones included.
 */
export class Ringer {
  private readonly hub: Hub;
  private readonly onAcknowledged: (receipt: Receipt) => void;

  constructor(hub: Hub, onAcknowledged: (receipt: Receipt) => void) {
    this.hub = hub;
    this.onAcknowledged = onAcknowledged;
    hub.io.on(BETWEEN_NODES, (receipt: Receipt, name: Ring, data: unknown) =>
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
    if (this.hub.clustered) {
      this.hub.io.serverSideEmit(BETWEEN_NODES, receipt, name, data);
    }
  }

  private ringHere(receipt: Receipt, name: Ring, data: unknown): void {
    for (const socket of this.hub.socketsOf(receipt.agentId)) {
      socket.emit(name, data, () => this.onAcknowledged(receipt));
    }
  }
}
