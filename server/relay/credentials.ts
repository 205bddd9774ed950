import { createHmac } from 'node:crypto';
import type { IceConfig } from '../../protocol/rooms';
import type { Config } from '../config';

const LIFETIME_SECONDS = 15 * 60;

/** Short-lived credentials in coturn's `use-auth-secret` form. */
export function credentialsFor(
  secret: string,
  peerId: string,
  now: number,
): { username: string; credential: string } {
  const username = `${Math.floor(now / 1000) + LIFETIME_SECONDS}:${peerId}`;
  const credential = createHmac('sha1', secret)
    .update(username)
    .digest('base64');
  return { username, credential };
}

/** Agents use the relay alone, so that a caller never learns an agent's address. */
export function iceConfigFor(
  { relay }: Pick<Config, 'relay'>,
  peer: { id: string; isAgent: boolean },
  now: number,
): IceConfig {
  if (!relay) {
    return { iceServers: [], iceTransportPolicy: 'all' };
  }
  return {
    iceServers: [
      { urls: relay.urls, ...credentialsFor(relay.secret, peer.id, now) },
    ],
    iceTransportPolicy: peer.isAgent ? 'relay' : 'all',
  };
}
