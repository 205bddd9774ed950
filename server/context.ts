import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/open';
import type { Desk } from './desk/desk';
import type { Rates } from './http/rates';
import type { Hub } from './realtime/hub';

/** The long-lived parts that routes and socket commands work with. */
export type Context = {
  config: Config;
  clock: Clock;
  db: Db;
  desk: Desk;
  hub: Hub;
  rates: Rates;
  log: FastifyBaseLogger;
};
