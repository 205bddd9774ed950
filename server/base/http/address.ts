import ipaddr from 'ipaddr.js';

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return (
    bare === 'localhost' ||
    (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback')
  );
}

/** One subscriber's address. On IPv6 that is a whole /64, since they may use any address in it. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? `${address.parts
        .slice(0, 4)
        .map(part => part.toString(16))
        .join(':')}::/64`
    : address.toString();
}

/** The address that limits are counted against; null for this machine's own scripts. */
export function limitedAddress(ip: string): string | null {
  return isLoopback(ip) ? null : networkOf(ip);
}
