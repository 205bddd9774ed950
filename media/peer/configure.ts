import type { IceConfig } from '../../protocol/rooms';

/**
 * Hands `apply` the configuration of a connection. Some WebKit builds throw on any TURN address
 * with `?transport=`. They get the bare addresses: UDP for `turn:`, and TLS for `turns:`.
 */
export function configure<Result>(
  ice: IceConfig,
  apply: (configuration: RTCConfiguration) => Result,
): Result {
  const configuration = { ...ice, bundlePolicy: 'max-bundle' } as const;
  try {
    return apply(configuration);
  } catch {
    const iceServers = ice.iceServers.map(server => ({
      ...server,
      urls: [...new Set(server.urls.map(url => url.replace(/\?.*/, '')))],
    }));
    return apply({ ...configuration, iceServers });
  }
}
