import { tidyLine } from '../../protocol/names';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

export type ServerAddress =
  | { origin: string }
  | { fault: 'invalid' | 'insecure' };

/** The server's origin from its address as typed or pasted, with or without a scheme and path. */
export function parseServerAddress(typed: string): ServerAddress {
  const text = tidyLine(typed.normalize('NFKC'));
  const [, scheme, rest = ''] = /^(?:([a-z]+):\/\/)?(.*)$/i.exec(text) ?? [];
  const isLoopback = LOOPBACK.test(rest);
  try {
    const url = new URL(
      `${scheme ?? (isLoopback ? 'http' : 'https')}://${rest}`,
    );
    if (!/^https?:$/.test(url.protocol) || url.username || /\s/.test(rest)) {
      return { fault: 'invalid' };
    }
    // Plain http would expose the tokens, and a page served over it gets no camera.
    return url.protocol === 'http:' && !isLoopback
      ? { fault: 'insecure' }
      : { origin: url.origin };
  } catch {
    return { fault: 'invalid' };
  }
}
