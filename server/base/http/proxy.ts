import type { IncomingMessage } from 'node:http';
import proxyAddress from '@fastify/proxy-addr';
import { Refusal } from '../../../protocol/errors';
import type { BaseConfig } from '../config';
import { isLoopback } from './address';

const FORWARDED_FOR = 'x-forwarded-for';
/** What a browser or a proxy adds, and a script on the host does not. */
const PROXIED_MARKS = ['sec-fetch-site', 'x-real-ip', 'forwarded', 'via'];

const namesLoopback = (url: string): boolean =>
  isLoopback(URL.parse(url)?.hostname ?? '');

/** Some load balancers write `203.0.113.7:51234` or `[2001:db8::1]:51234`. */
function withoutPort(entry: string): string {
  return entry.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
}

/** nginx, for one, speaks HTTP/1.0 to the server unless told otherwise. */
function looksProxied({ headers, httpVersion }: IncomingMessage): boolean {
  return (
    httpVersion === '1.0' ||
    !namesLoopback(`http://${headers.host}`) ||
    PROXIED_MARKS.some(name => name in headers)
  );
}

/**
 * The caller's address, which it also leaves as the request's whole `X-Forwarded-For`.
 * The host's own scripts are exempt from limits, so nothing that came through a proxy may pass for one.
 */
export function resolveAddress(
  request: IncomingMessage,
  { publicUrl, trustedProxies }: BaseConfig,
): string {
  const { headers, socket } = request;
  const forwarded = headers[FORWARDED_FOR];
  if (!forwarded) {
    const peer = socket.remoteAddress ?? '';
    if (
      isLoopback(peer) &&
      !namesLoopback(publicUrl) &&
      looksProxied(request)
    ) {
      throw new Refusal('proxy_hides_caller');
    }
    return peer;
  }
  headers[FORWARDED_FOR] = String(forwarded).split(',').map(withoutPort).join();
  const address = proxyAddress(request, trustedProxies);
  headers[FORWARDED_FOR] = isLoopback(address) ? 'unknown' : address;
  return headers[FORWARDED_FOR];
}
