import { buildStale } from './lib/bundles';
import { ensureChromium } from './lib/machine';
import { offline, report, runAlone, runSideBySide } from './lib/steps';

const TSCONFIGS = [
  'tsconfig.json',
  'tsconfig.node.json',
  'tsconfig.dom.json',
  'web/tsconfig.json',
];

async function main(): Promise<void> {
  await ensureChromium();
  await buildStale();
  await runSideBySide([
    {
      name: 'Release bundles for iOS and Android',
      command: 'tsx scripts/tablets/bundle.ts',
    },
    {
      name: 'Server and unit tests',
      command: offline('vitest run --project unit'),
    },
    { name: 'Screen tests', command: 'jest' },
    { name: 'Lint', command: 'npm run --silent lint' },
    ...TSCONFIGS.map(file => ({
      name: `Types: ${file}`,
      command: `tsc -p ${file}`,
    })),
  ]);
  // Live video needs the whole machine.
  await runAlone({
    name: 'Browser tests',
    command: offline('vitest run --project e2e'),
  });
  report();
}

void main();
