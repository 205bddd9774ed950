// Runs a command beside a PostgreSQL and a Redis of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createTemplate } from '../server/testing/database';
import { startPostgres, startRedis } from './lib/services';

async function main([command = '', ...args]: string[]): Promise<void> {
  // A test that stops its database starts its own, so this one need not wait for the disk.
  const [postgres, redis] = await Promise.all([
    startPostgres({ durable: false }),
    startRedis(),
  ]);
  try {
    await createTemplate(postgres.url);
    const env = {
      ...process.env,
      TEST_DATABASE_URL: postgres.url,
      TEST_REDIS_URL: redis.url,
    };
    const [code] = await once(
      spawn(command, args, { env, stdio: 'inherit' }),
      'close',
    );
    process.exitCode = code ?? 1;
  } finally {
    await Promise.all([postgres.stop(), redis.stop()]);
  }
}

void main(process.argv.slice(2));
