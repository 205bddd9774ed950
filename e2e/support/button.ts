import type { BrowserContextOptions, Frame, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { serveListed } from '../../server/sample/serve';
import { buildSampleSite } from '../../server/sample/site';
import { browser, server } from './fixture';

/** Serves the sample site for the running test's organisation, and returns its origin. */
export async function startSampleSite({
  unframed = [] as string[],
  crossSite = false,
} = {}) {
  const { slug } = server.org;
  const site = await buildSampleSite(server.url, slug);
  site.addHook('onSend', async ({ url }, reply) => {
    if (unframed.includes(url)) {
      reply.header('content-security-policy', "frame-ancestors 'none'");
    }
  });
  onTestFinished(() => site.close());
  const url = await serveListed(site, { db: server.db, slug, port: 0 });
  if (!crossSite) {
    return url;
  }
  // Ports of one host are one site to a browser, which then trusts the call's frame more.
  const apart = url.replace('localhost', '127.0.0.1');
  await server.db
    .updateTable('organisations')
    .set({ cobrowseSites: JSON.stringify([apart]) })
    .execute();
  return apart;
}

/** A customer's tab on a site that has the call button. */
export class SiteTab {
  /** Uncaught errors, and the path of each request to the desk. */
  errors: Error[] = [];
  fetched: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(error));
    page.on('request', request => {
      const { origin, pathname } = new URL(request.url());
      if (origin === server.url) {
        this.fetched.push(pathname);
      }
    });
  }

  static async open(url: string, screen: BrowserContextOptions) {
    const context = await browser.newContext(screen);
    const tab = new SiteTab(await context.newPage());
    await tab.page.goto(url);
    return tab;
  }

  /** The button, or one of those on the call's window or the sharing sign. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  get window() {
    return this.page.getByRole('region', { name: 'Video call' });
  }

  /** The customer's page, inside the window. */
  async call() {
    const find = () => this.page.frame({ url: /\/embed\// });
    await expect.poll(find).not.toBeNull();
    return find()!;
  }

  /** The site's page that is showing, once it has this heading. */
  async showing(heading: string) {
    let found: Frame | undefined;
    await expect
      .poll(async () => {
        for (const frame of this.page.frames()) {
          const title = frame.getByRole('heading', { name: heading, level: 1 });
          const shown =
            !frame.parentFrame() ||
            (await frame.frameElement().then(
              element => element.isVisible(),
              () => false,
            ));
          if (shown && (await title.isVisible().catch(() => false))) {
            found = frame;
          }
        }
        return found && heading;
      })
      .toBe(heading);
    return found!;
  }

  async joinQueue() {
    await this.button(/^Video call/).click();
    const call = await this.call();
    await call.getByLabel('Your name').fill('Carmen Ruiz');
    await call.getByRole('button', { name: 'Continue' }).click();
    await call.getByRole('button', { name: 'Join the queue' }).click();
    await this.button('Minimise the call').waitFor();
    return call;
  }
}
