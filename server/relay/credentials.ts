import { createHmac } from 'node:crypto';
import type { IceConfig } from '../../protocol/rooms';
import type { Config } from '../config';

const LIFETIME_SECONDS = 15 * 60;

/**
 * Short-lived credentials in coturn's `use-auth-secret` form. Agents use the relay alone,
 * so that a caller never learns an agent's address.
 */
export function iceConfigFor(
  { relay }: Pick<Config, 'relay'>,
  peer: { id: string; isAgent: boolean },
  now: number,
): IceConfig {
  if (!relay) {
    return { iceServers: [], iceTransportPolicy: 'all' };
  }
  const username = `${Math.floor(now / 1000) + LIFETIME_SECONDS}:${peer.id}`;
  const credential = createHmac('sha1', relay.secret)
    .update(username)
    .digest('base64');
  return {
    iceServers: [{ urls: relay.urls, username, credential }],
    iceTransportPolicy: peer.isAgent ? 'relay' : 'all',
  };
}
