import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Frame, Page } from 'playwright-core';
import { root } from '../../../scripts/lib/bundles';
import { startSite } from '../../../server/cobrowse/testing/site';
import { catalogue, type ForeignSite, type Step } from './catalogue';

/** Other people's work: fetched into an ignored folder at test time, and never committed. */
const unpacked = (name: string) =>
  join(root, '.cache/foreign-sites', name.replace('/', '+'));

/** Unpacks the packages without installing them. */
export function fetchForeignSites() {
  for (const name of catalogue.flatMap(({ packages }) => packages)) {
    if (!existsSync(unpacked(name))) {
      const cwd = `${unpacked(name)}.partial`;
      const run = (command: string, ...args: string[]) =>
        execFileSync(command, args, {
          cwd,
          encoding: 'utf8',
          stdio: 'pipe',
        }).trim();
      rmSync(cwd, { recursive: true, force: true });
      mkdirSync(cwd, { recursive: true });
      run(
        'tar',
        'xf',
        run('npm', 'pack', '--silent', name),
        '--strip-components=1',
      );
      renameSync(cwd, unpacked(name));
    }
  }
}

/** These pages name hosts on the internet, which a test's browser must not look up. */
export const STAY_ON_LOOPBACK =
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.0.0.1';

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.woff2': 'font/woff2',
};

/** Over https, compressed and refusing to be framed. A path is looked for in each package in turn. */
export async function serveForeignSite({
  packages,
  folder = '',
  pages,
  path = '/',
}: ForeignSite) {
  const read = async (file: string) => {
    const found = packages
      .map(name => join(unpacked(name), folder, file))
      .find(existsSync);
    return found ? readFile(found) : null;
  };
  const own = (await pages?.(async file => String(await read(file)))) ?? {};
  /** By path, the size of what has been sent. */
  const sizes = new Map<string, number>();
  const site = await startSite(async (request, response) => {
    const file = new URL(request.url!, 'https://site').pathname.replace(
      /\/$/,
      '/index.html',
    );
    const body = own[file] ?? (await read(file));
    const type = TYPES[extname(file)] ?? 'application/octet-stream';
    const gzip =
      /css|svg/.test(type) &&
      /gzip/.test(String(request.headers['accept-encoding']));
    const sent = body && gzip ? gzipSync(body) : body;
    sizes.set(request.url!, sent?.length ?? 0);
    response
      .writeHead(body ? 200 : 404, {
        'content-type': type,
        'cache-control': 'max-age=600',
        'x-frame-options': 'DENY',
        ...(body && gzip && { 'content-encoding': 'gzip' }),
      })
      .end(sent);
  });
  return { ...site, sizes, url: site.origin + path };
}

/** Takes a step on a live page or on its mirror, and waits to see what it leads to. */
export async function takeStep(
  view: Page | Frame,
  [press, shows, typed]: Step,
) {
  await view
    .locator(`${press} >> visible=true`)
    .first()
    .click({ timeout: 20_000 });
  if (typed) {
    await ('page' in view ? view.page() : view).keyboard.type(typed, {
      delay: 20,
    });
  }
  await view
    .locator(`${shows} >> visible=true`)
    .first()
    .waitFor({ timeout: 20_000 });
}
