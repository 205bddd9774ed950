import { Refusal } from '../../../protocol/errors';
import type { Clock } from '../clock';
import type { Bearer } from '../principal';
import { limitedAddress } from './address';

export const RATE_WINDOW_SECONDS = 10;

/** What each may do in one window, on one node. */
export const rates = {
  /** Requests with one person's tokens. */
  person: 300,
  /** Requests from one address, other than those of signed-in agents. */
  address: 2000,
  /** Of those, the ones that store something for a caller with no token. */
  anonymousWrites: 100,
  /** Sockets opened from one address. */
  sockets: 2000,
  /** Sockets opened by one person. */
  connections: 20,
} as const;

/** Counts what is used in each window. Agents are counted one by one, never by their office's address. */
export class Rates {
  private readonly used = new Map<string, number>();
  private readonly clock: Clock;
  private window = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Adds to a count, and returns the window's total. */
  add(key: string, points = 1): number {
    const window = Math.floor(this.clock.now() / (RATE_WINDOW_SECONDS * 1000));
    if (window !== this.window) {
      this.window = window;
      this.used.clear();
    }
    const total = (this.used.get(key) ?? 0) + points;
    this.used.set(key, total);
    return total;
  }

  /** Counts against the address, or against the person at it, and refuses past the rate. */
  count(name: keyof typeof rates, ip: string, person?: Bearer): void {
    const address = limitedAddress(ip);
    if (address && this.add(`${name} ${person?.id ?? address}`) > rates[name]) {
      throw new Refusal('rate_limited');
    }
  }

  /** Anyone can get a customer's token, so those count against their address as well. */
  countRequest(ip: string, caller: Bearer | null): void {
    if (caller) {
      this.count('person', ip, caller);
    }
    if (caller?.kind !== 'agent') {
      this.count('address', ip);
    }
  }
}
