import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { gzipSync } from 'node:zlib';
import { button, callWindow } from '../../locales/en/button';
import { forOldestBrowsers } from './browsers';
import { addOldBrowserNotice } from './oldBrowserNotice';
import { translated } from './translated';

export const root = resolve(__dirname, '../..');
export const distDir = resolve(root, process.env.VIDEO_DESK_DIST ?? 'dist');

const SHARED = [
  'protocol',
  'locales',
  'scripts/lib',
  'package-lock.json',
  'patches',
];

/** Each bundle's folder under `dist`, the part that holds its Vite config, and what else it is made of. */
const bundles = {
  server: { part: 'server', inputs: [] },
  stage: { part: 'media', inputs: ['assets'] },
  cobrowse: { part: 'cobrowse', inputs: [] },
  button: { part: 'button/loader', inputs: ['button'] },
  callWindow: { part: 'button/call', inputs: ['button'] },
  customer: {
    part: 'customer',
    inputs: ['client', 'media', 'cobrowse', 'pdf', 'assets'],
  },
  agent: {
    part: 'web',
    inputs: ['App.tsx', 'src', 'client', 'cobrowse', 'pdf', 'assets'],
  },
};

export type BundleName = keyof typeof bundles;

/** The English of the bundles that get their strings ready-made, as `WORDS`. */
const wordsOf: { [Name in BundleName]?: Record<string, string> } = {
  button,
  callWindow,
};

const bundleNames = Object.keys(bundles) as BundleName[];
/** Each is built for the oldest browsers, and checked against them. */
export const browserBundles = bundleNames.filter(name => name !== 'server');

function sourcesOf(name: BundleName): string[] {
  const { part, inputs } = bundles[name];
  return [part, ...inputs, ...SHARED].map(source => join(root, source));
}

/** Every file and folder that a page is made of. */
export const pageSources = new Set(browserBundles.flatMap(sourcesOf));

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) {
    return 0;
  }
  return stats.isDirectory()
    ? Math.max(
        stats.mtimeMs,
        ...readdirSync(path).map(name => lastChange(join(path, name))),
      )
    : stats.mtimeMs;
}

/** The server sends these copies as they are, so no request waits for compression. */
function compress(folder: string): void {
  for (const name of readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  })) {
    if (/\.(m?js|css|svg|ttf|wasm)$/.test(name)) {
      const file = join(folder, name);
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
    }
  }
}

/** A server built outside the checkout must still find its dependencies. */
function linkDependencies(): void {
  const link = join(distDir, 'node_modules');
  if (!distDir.startsWith(root + sep) && !existsSync(link)) {
    mkdirSync(distDir, { recursive: true });
    symlinkSync(join(root, 'node_modules'), link);
  }
}

/** Builds those of the named bundles that are missing or older than their sources. */
export async function buildStale(
  names: BundleName[] = bundleNames,
): Promise<void> {
  linkDependencies();
  for (const name of names) {
    const outDir = join(distDir, name);
    const stamp = join(outDir, '.built');
    const changedAt = Math.max(...sourcesOf(name).map(lastChange));
    if (existsSync(stamp) && statSync(stamp).mtimeMs > changedAt) {
      continue;
    }
    console.error(`Building ${name}…`);
    const startedAt = new Date();
    const { createBuilder } = await import('vite');
    rmSync(outDir, { recursive: true, force: true });
    // Vite reads this rather than its mode, and a test runner sets it.
    const { NODE_ENV } = process.env;
    process.env.NODE_ENV = 'production';
    const words = wordsOf[name];
    const builder = await createBuilder(
      {
        configFile: join(root, bundles[name].part, 'vite.config.mts'),
        logLevel: 'warn',
        plugins: name === 'server' ? [] : [forOldestBrowsers()],
        define: words && { WORDS: JSON.stringify(translated(name, words)) },
        build: { outDir, emptyOutDir: false },
      },
      null,
    );
    await builder.buildApp();
    delete process.env.NODE_ENV;
    Object.assign(process.env, NODE_ENV && { NODE_ENV });
    if (name !== 'server') {
      addOldBrowserNotice(outDir, builder.config.base);
      compress(outDir);
    }
    writeFileSync(stamp, '');
    utimesSync(stamp, startedAt, startedAt);
  }
}
