import { acknowledgeOffers } from '../offers/acknowledge';
import type { Change } from './change';
import type { Receipt } from './ringer';

type Runner = {
  runUnasked(
    orgId: string,
    command: (change: Change) => Promise<void>,
  ): Promise<void>;
};

/**
 * Stores acknowledgements. One command takes all that are heard before its turn comes, so they keep
 * up with any number of offers, and a deadline never overtakes one.
 */
export class Receipts {
  private readonly gathering = new Map<string, Receipt[]>();
  private readonly desk: Runner;

  constructor(desk: Runner) {
    this.desk = desk;
  }

  add(receipt: Receipt): void {
    const { orgId } = receipt;
    (this.gathering.get(orgId) ?? this.startGathering(orgId)).push(receipt);
  }

  private startGathering(orgId: string): Receipt[] {
    const receipts: Receipt[] = [];
    const stopGathering = (): void => {
      if (this.gathering.get(orgId) === receipts) {
        this.gathering.delete(orgId);
      }
    };
    this.gathering.set(orgId, receipts);
    void this.desk
      .runUnasked(orgId, change => {
        stopGathering();
        return acknowledgeOffers(change, receipts);
      })
      // Its turn never comes if the database is down.
      .then(stopGathering);
    return receipts;
  }
}
