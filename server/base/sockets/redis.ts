import { isIP } from 'node:net';
import { Redis } from 'ioredis';

/** A client that is not yet connected, and holds nothing back for later. */
export function redisClient(redisUrl: string): Redis {
  const { protocol, hostname } = new URL(redisUrl);
  const isName = !isIP(hostname.replace(/^\[|\]$/g, ''));
  return new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: 2000,
    keepAlive: 5000,
    // ioredis sends no name by itself, and a shared endpoint picks its certificate and server by it.
    ...(protocol === 'rediss:' && isName && { tls: { servername: hostname } }),
  });
}
