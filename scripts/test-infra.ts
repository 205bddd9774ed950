import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildStale } from './lib/bundles';
import { ensureChromium, ensurePackages } from './lib/machine';
import { NETWORK_PACKAGES, SERVICE_PACKAGES } from './lib/packages';
import { offline, report, runAlone, runSideBySide } from './lib/steps';

const PACKAGES = [
  ...NETWORK_PACKAGES,
  ...SERVICE_PACKAGES,
  'firefox-esr',
  'nginx',
  'openssl',
  'pgbouncer',
];

function withServices(command: string): string {
  return offline(`tsx scripts/with-services.ts ${command}`);
}

async function main(): Promise<void> {
  ensurePackages(PACKAGES);
  await ensureChromium();
  await buildStale();
  const INSTALLATIONS = mkdtempSync(join(tmpdir(), 'video-desk-package-'));
  await runAlone({
    name: 'Third-party sites for co-browse',
    command: 'tsx e2e/support/cobrowse/fetchSites.ts',
  });
  await runSideBySide([
    {
      name: 'Package installs',
      command: 'tsx e2e/support/installPackage.ts',
      env: { INSTALLATIONS },
    },
    {
      name: 'Server tests on PostgreSQL',
      command: withServices('vitest run --project unit server/'),
    },
    {
      name: 'Crashes and several nodes',
      command: withServices('vitest run --project infra server/'),
    },
  ]);
  await runAlone({
    name: 'Networks, Firefox and installed packages',
    command: withServices('vitest run --project infra e2e/'),
    env: { INSTALLATIONS },
  });
  rmSync(INSTALLATIONS, { recursive: true, force: true });
  report();
}

void main();
