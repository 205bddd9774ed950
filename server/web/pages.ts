import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Context } from '../context';
import type { Api } from '../http/api';

/** The built pages: the workstation, the stage, the co-browse frame and the customer's page. */
export async function servePages(api: Api, { config }: Context): Promise<void> {
  await api.register(async pages => {
    pages.addHook('onRoute', route => {
      route.config = { ...route.config, access: 'public' };
    });
    for (const name of ['agent', 'stage', 'cobrowse', 'customer']) {
      await pages.register(fastifyStatic, {
        root: join(config.distDir, name),
        prefix: `/${name}`,
        redirect: true,
        decorateReply: name === 'customer',
      });
    }
    pages.get('/join/:slug', (_request, reply) => reply.sendFile('index.html'));
  });
}
