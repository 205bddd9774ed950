import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { BaseConfig } from './config';
import type { Db } from './db/open';
import type { Rates } from './http/rates';
import type { SecretSalt } from './salt';
import type { Hub } from './sockets/hub';

/** The long-lived parts that any server has. */
export type Services = {
  config: BaseConfig;
  clock: Clock;
  db: Db;
  hub: Hub;
  rates: Rates;
  salt: SecretSalt;
  log: FastifyBaseLogger;
};
