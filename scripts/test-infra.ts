import { buildStale } from './lib/bundles';
import { ensureChromium, ensurePackages } from './lib/machine';
import { startPostgres, startRedis } from './lib/services';
import { report, runAlone } from './lib/steps';

const PACKAGES = [
  'coturn',
  'firefox-esr',
  'iproute2',
  'nftables',
  'postgresql',
  'redis-server',
  'vde-switch',
  'vde-wirefilter',
];

async function main(): Promise<void> {
  ensurePackages(PACKAGES);
  await ensureChromium();
  await buildStale();
  const postgres = await startPostgres();
  try {
    await runAlone({
      name: 'Server tests on PostgreSQL',
      command: 'vitest run --project unit server/',
      // None of these tests stops the database, so none need wait for its disk.
      env: {
        TEST_DATABASE_URL: postgres.url,
        PGOPTIONS: '-c synchronous_commit=off',
      },
    });
    const redis = await startRedis();
    await runAlone({
      name: 'Infrastructure tests',
      command: 'vitest run --project infra',
      env: { TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url },
    }).finally(redis.stop);
  } finally {
    await postgres.stop();
  }
  report();
}

void main();
