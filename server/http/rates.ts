import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../../protocol/errors';
import type { Principal } from '../auth/principal';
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

type Allowance = keyof typeof rates;

export async function spend(
  limiter: RateLimiterMemory,
  key: string,
  points = 1,
): Promise<void> {
  await limiter.consume(key, points).catch(() => {
    throw new Refusal('rate_limited');
  });
}

/** Agents are counted one by one, so an office that shares an address is never counted together. */
export class Rates {
  private readonly limiters = Object.fromEntries(
    Object.entries(rates).map(([name, points]) => [
      name,
      new RateLimiterMemory({ points, duration: RATE_WINDOW_SECONDS }),
    ]),
  ) as Record<Allowance, RateLimiterMemory>;

  /** Counts against the address, or against the person at it. */
  async count(
    allowance: Allowance,
    ip: string,
    person?: Principal,
  ): Promise<void> {
    const address = limitedAddress(ip);
    if (address) {
      await spend(this.limiters[allowance], person?.id ?? address);
    }
  }

  /** Anyone can get a customer's token, so those count against their address as well. */
  async countRequest(ip: string, caller: Principal | null): Promise<void> {
    if (caller) {
      await this.count('person', ip, caller);
    }
    if (caller?.kind !== 'agent') {
      await this.count('address', ip);
    }
  }
}
