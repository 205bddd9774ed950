import { createAdapter } from '@socket.io/redis-adapter';
import { serverKey } from '../db/serverKeys';
import type { Services } from '../services';
import { redisClient } from './redis';

export type Cluster = { isConnected(): boolean; leave(): void };

/**
 * Carries events between nodes through Redis. What is sent during an outage is dropped rather than
 * delivered late, and every client takes a fresh snapshot afterwards.
 */
export async function joinCluster({
  config,
  db,
  hub,
  log,
  salt,
}: Services): Promise<Cluster> {
  if (!config.redisUrl) {
    return { isConnected: () => true, leave: () => {} };
  }
  const publisher = redisClient(config.redisUrl);
  const subscriber = publisher.duplicate({ commandTimeout: undefined });
  const clients = [publisher, subscriber];
  const isConnected = (): boolean =>
    clients.every(({ status }) => status === 'ready');
  const leave = (): void => clients.forEach(client => client.disconnect());

  let fault: Error | null = null;
  for (const client of clients) {
    client.on('error', error => {
      if (!fault) {
        log.error({ err: error }, 'Redis is not answering');
      }
      fault = error;
    });
  }
  await Promise.all(clients.map(client => client.connect())).catch(() => {
    leave();
    throw new Error(`Redis (REDIS_URL) cannot be reached: ${fault?.message}`);
  });

  // The adapter does not wait for what it publishes, so a failure would end the process.
  const publish = publisher.publish.bind(publisher);
  publisher.publish = (channel: string | Buffer, message: string | Buffer) =>
    publish(channel, message).catch(() => 0);

  const key = `video-desk:${await serverKey(db, 'cluster')}`;
  const shareSalt = (): Promise<void> =>
    salt.shareThrough(publisher, `${key}:salt`);
  await shareSalt();
  hub.io.adapter(createAdapter(publisher, subscriber, { key }));
  // Answered after the adapter's subscriptions, so nothing published from here on is missed.
  await subscriber.ping();

  for (const client of clients) {
    client.on('ready', () => {
      if (isConnected()) {
        fault = null;
        log.info('Redis is back');
        hub.resyncAll();
        shareSalt().catch(err => log.error({ err }, 'Redis is not answering'));
      }
    });
  }
  return { isConnected, leave };
}
