import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { asPublicPage } from '../base/http/access';
import { isLoopback } from '../base/http/address';
import type { Api } from '../base/http/api';
import type { Config } from '../config';
import type { Context } from '../context';
import { policyFor } from './policy';

const BUNDLES = ['agent', 'stage', 'cobrowse', 'customer'];

async function serveBundle(
  pages: Api,
  name: string,
  config: Config,
): Promise<void> {
  const root = join(config.distDir, name);
  const index = join(root, 'index.html');
  const policy = policyFor(
    config,
    existsSync(index) ? readFileSync(index, 'utf8') : '',
    name === 'stage',
  );

  pages.addHook('onSend', async ({ url }, reply) => {
    const isHashed =
      url.startsWith(`/${name}/assets/`) && reply.statusCode < 400;
    reply.headers({
      'cache-control': isHashed
        ? 'public, max-age=31536000, immutable'
        : 'no-cache',
      'content-security-policy': policy,
      'permissions-policy':
        'camera=(self), microphone=(self), display-capture=(self), geolocation=()',
      // An organisation's own sites load the co-browse script.
      ...(name === 'cobrowse' && {
        'cross-origin-resource-policy': 'cross-origin',
      }),
    });
  });
  await pages.register(fastifyStatic, {
    root,
    prefix: `/${name}`,
    redirect: true,
    preCompressed: true,
    dotfiles: 'ignore',
  });
  if (name === 'customer') {
    pages.get('/join/:slug', (_request, reply) => reply.sendFile('index.html'));
    pages.get('/join/:slug/', ({ url }, reply) =>
      reply.redirect(url.replace(/\/(?=\?|$)/, '')),
    );
  }
}

/** The built pages: the workstation, the stage, the co-browse frame and the customer's page. */
export async function servePages(api: Api, { config }: Context): Promise<void> {
  const own = new URL(config.publicUrl);
  await api.register(async (pages: Api) => {
    pages.addHook('onRoute', asPublicPage);
    // Sign-in comes back to the public address, so it must not begin at another name for this machine.
    pages.addHook('onRequest', async ({ url, hostname }, reply) => {
      if (
        url === '/agent/' &&
        own.hostname === 'localhost' &&
        hostname !== own.hostname &&
        isLoopback(hostname)
      ) {
        return reply.redirect(`${config.publicUrl}/agent/`);
      }
    });
    pages.get('/', (_request, reply) => reply.redirect('/agent/'));
    for (const name of BUNDLES) {
      await pages.register(scope => serveBundle(scope, name, config));
    }
  });
}
