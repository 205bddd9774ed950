import type { Desk } from '../desk/desk';
import { acknowledgeOffers } from './acknowledge';
import type { Receipt } from './ringer';

/** Stores acknowledgements. One command takes all that come before its turn, so a later deadline overtakes none. */
export class Receipts {
  private readonly desk: Desk;
  private readonly gathering = new Map<string, Receipt[]>();

  constructor(desk: Desk) {
    this.desk = desk;
  }

  add(receipt: Receipt): void {
    const { orgId } = receipt;
    if (!this.desk.closing) {
      (this.gathering.get(orgId) ?? this.startGathering(orgId)).push(receipt);
    }
  }

  private startGathering(orgId: string): Receipt[] {
    const receipts: Receipt[] = [];
    const stopGathering = (): void => {
      if (this.gathering.get(orgId) === receipts) {
        this.gathering.delete(orgId);
      }
    };
    this.gathering.set(orgId, receipts);
    const finished = this.desk.runUnasked(orgId, change => {
      stopGathering();
      return acknowledgeOffers(change, receipts);
    });
    // Its turn never comes if the database is down.
    void finished.then(stopGathering);
    return receipts;
  }
}
