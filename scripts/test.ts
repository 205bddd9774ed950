import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { buildStale, root } from './lib/bundles';
import { ensureChromium, ensureWebKit } from './lib/machine';
import { offline, report, runSideBySide, type Step } from './lib/steps';

const TSCONFIGS = [
  'tsconfig.json',
  'web/tsconfig.json',
  'tsconfig.node.json',
  'tsconfig.dom.json',
];

/** Nothing in these has a deadline, so they can live on the time that the tests leave over. */
const CHECKS: Step[] = [
  {
    name: 'Release bundles for iOS and Android',
    command: 'tsx scripts/tablets/bundle.ts',
  },
  { name: 'Unused files, exports and packages', command: 'knip --no-progress' },
  { name: 'Lint', command: 'npm run --silent lint' },
  ...TSCONFIGS.map(file => ({
    name: `Types: ${file}`,
    command: `tsc -p ${file}`,
  })),
];

/** A file that measures live picture or sound says so in its name: `*.video.test.ts`. */
function browserTests({ video }: { video: boolean }): string {
  const files = readdirSync(join(root, 'e2e'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => /(?<!\.infra)\.test\.ts$/.test(file))
    .filter(file => file.endsWith('.video.test.ts') === video)
    .map(file => `e2e/${file}`);
  return offline(`vitest run --project e2e ${files.join(' ')}`);
}

async function runTests(): Promise<void> {
  await runSideBySide([
    {
      name: 'Browser tests with video',
      command: browserTests({ video: true }),
    },
  ]);
  await runSideBySide([
    {
      name: 'Browser tests without video',
      command: browserTests({ video: false }),
      env: { VITEST_MAX_WORKERS: String(Math.min(availableParallelism(), 3)) },
    },
    { name: 'Screen tests', command: 'jest' },
    {
      name: 'Server and unit tests',
      command: offline('vitest run --project unit'),
    },
  ]);
}

async function main(): Promise<void> {
  await ensureChromium();
  const withWebKit = ensureWebKit();
  await buildStale();
  await Promise.all([runTests(), runSideBySide(CHECKS, { yielding: true })]);
  report();
  if (!withWebKit) {
    console.log(
      'The WebKit tests were skipped. They need Linux, with webkit2gtk-driver and xvfb.',
    );
  }
}

void main();
