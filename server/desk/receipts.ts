import { Batches } from '../base/batches';
import type { Context } from '../context';
import {
  acknowledgeOffers,
  acknowledgeWithoutLock,
} from '../offers/acknowledge';
import type { Change } from './change';
import type { Receipt } from './ringer';

type Parts = Pick<Context, 'db' | 'config' | 'log'>;
type Run = (
  orgId: string,
  command: (change: Change) => Promise<void>,
) => Promise<void>;

/**
 * Stores acknowledgements so that they keep up with any number of offers. PostgreSQL takes them
 * beside the commands. SQLite has one writer, so there they share a commit with the commands.
 */
export class Receipts {
  private readonly parts: Parts;
  private readonly run: Run;
  private readonly gathering = new Map<string, Receipt[]>();
  private readonly beside = new Batches<Receipt>(Infinity, (orgId, receipts) =>
    this.storeBeside(orgId, receipts),
  );

  /** `run` must not reject. */
  constructor(parts: Parts, run: Run) {
    this.parts = parts;
    this.run = run;
  }

  add(receipt: Receipt): void {
    if (this.parts.config.databaseUrl) {
      this.beside.add(receipt.orgId, receipt);
    } else {
      this.addToCommand(receipt);
    }
  }

  /** Resolves once each so far is stored, or is part of a command. */
  idle(): Promise<void> {
    return this.beside.idle();
  }

  private async storeBeside(orgId: string, receipts: Receipt[]): Promise<void> {
    const { db, log } = this.parts;
    try {
      if (await acknowledgeWithoutLock(db, receipts)) {
        return;
      }
    } catch (error) {
      log.warn({ err: error, orgId }, 'acknowledgements are left to a command');
    }
    receipts.forEach(receipt => this.addToCommand(receipt));
  }

  /** One command takes all that come before its turn, so a later deadline overtakes none. */
  private addToCommand(receipt: Receipt): void {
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
    const finished = this.run(orgId, change => {
      stopGathering();
      return acknowledgeOffers(change, receipts);
    });
    // Its turn never comes if the database is down.
    void finished.then(stopGathering);
    return receipts;
  }
}
