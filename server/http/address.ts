/** The address that limits are counted against; null for this machine's own scripts. */
export function limitedAddress(ip: string): string | null {
  return /^(127\.|::1$|::ffff:127\.)/.test(ip) ? null : ip;
}
