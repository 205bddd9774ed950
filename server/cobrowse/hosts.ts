import { createHmac } from 'node:crypto';
import type { Config } from '../config';

/** A host as DNS reads it: no port, no case and no closing dot. */
const nameOf = (host: string): string =>
  host.toLowerCase().replace(/\.?(:\d*)?$/, '');

/** The first part of a site's gateway host. It cannot be guessed, and is new for each session. */
export function labelFor(secret: string, origin: string): string {
  return createHmac('sha256', secret).update(origin).digest('hex').slice(0, 32);
}

export function gatewayOrigin(
  { cobrowse }: Config,
  label: string,
): string | null {
  return cobrowse.gatewayUrl?.replace('://', `://${label}.`) ?? null;
}

/** What stands before the gateway's domain in a host; null for any other host. */
export function labelIn(
  { cobrowse, publicUrl }: Config,
  host = '',
): string | null {
  if (!cobrowse.gatewayUrl) {
    return null;
  }
  const suffix = `.${new URL(cobrowse.gatewayUrl).hostname}`;
  const name = nameOf(host);
  // The app may itself be at a name such as `desk.localhost`.
  return name.endsWith(suffix) && name !== new URL(publicUrl).hostname
    ? name.slice(0, -suffix.length)
    : null;
}

/** Relaying our own pages would put them on a gateway host, or the gateway in a loop. */
export function isOwnSite(config: Config, url: URL): boolean {
  const desk = new URL(config.publicUrl);
  return (
    labelIn(config, url.host) !== null ||
    (nameOf(url.host) === nameOf(desk.host) && url.port === desk.port)
  );
}
