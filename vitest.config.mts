import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{server,client,protocol,media,cobrowse,customer,locales,scripts}/**/*.test.ts',
          ],
          exclude: ['**/*.infra.test.ts'],
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
      ...[
        {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          exclude: ['**/*.infra.test.ts'],
        },
        { name: 'infra', include: ['{e2e,server}/**/*.infra.test.ts'] },
      ].map(project => ({
        test: {
          ...project,
          globalSetup: 'e2e/support/build.ts',
          // Live video needs the whole machine. scripts/test.ts gives the other files more workers.
          fileParallelism: false,
          isolate: false,
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000, interval: 100 } },
        },
      })),
    ],
  },
});
