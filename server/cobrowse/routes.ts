import { timingSafeEqual } from 'node:crypto';
import * as z from 'zod/mini';
import { ASSET_ID } from '../../protocol/cobrowse/mirrorLimits';
import {
  RECORDER_PATH,
  VIEWER_PAGE,
  viewerPolicy,
} from '../../protocol/cobrowse/mirrorPages';
import { ASSETS_PATH, VIEWER_PAGE_PATH } from '../../protocol/cobrowse/relay';
import { Refusal } from '../../protocol/errors';
import { asPublicPage } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { getOrg } from '../desk/organisation';
import { listSeated } from '../seats/queries';
import type { AssetStore } from './assets/store';
import type { Control } from './control';
import type { LivePages } from './live';
import { findCobrowse } from './store';
import { assetPass } from './views';

const AssetParams = z.object({
  pass: z.string().check(z.regex(/^[\da-f-]{36}\.[\da-f]{32}$/)),
  id: z.string().check(z.regex(ASSET_ID)),
});

/** The mirror's own page, and the assets that it names. */
export function mirrorRoutes(
  pages: Api,
  { db, config: { publicUrl } }: Context,
  {
    control,
    live,
    assets,
  }: { control: Control; live: LivePages; assets: AssetStore },
): void {
  /** A pass works while its holder is seated, and the page has the host that it had. */
  async function sessionFor(pass: string): Promise<string> {
    const sessionId = pass.split('.')[0]!;
    const cobrowse = await findCobrowse(db, sessionId);
    const seated = cobrowse ? await listSeated(db, sessionId) : [];
    const isValid = seated.some(({ id }) =>
      timingSafeEqual(
        Buffer.from(assetPass(cobrowse!.secret, sessionId, id)),
        Buffer.from(pass),
      ),
    );
    if (!cobrowse || !isValid) {
      throw new Refusal('not_found');
    }
    if (!live.committed(sessionId)) {
      await control.refresh(await getOrg(db, cobrowse.orgId), sessionId);
    }
    return sessionId;
  }

  pages.addHook('onRoute', asPublicPage);

  pages.get(VIEWER_PAGE_PATH, (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header(
        'content-security-policy',
        viewerPolicy(publicUrl, publicUrl + ASSETS_PATH),
      )
      .send(VIEWER_PAGE),
  );

  // The address in the tag that organisations put on their own sites.
  pages.get('/cobrowse/bridge.js', (_request, reply) =>
    reply
      .header('cross-origin-resource-policy', 'cross-origin')
      .redirect(RECORDER_PATH),
  );

  pages.get(
    `${ASSETS_PATH}:pass/:id`,
    { schema: { params: AssetParams } },
    async ({ params: { pass, id } }, reply) => {
      const asset = await assets.get(await sessionFor(pass), id);
      if (!asset) {
        throw new Refusal('not_found');
      }
      return reply
        .type(
          asset.mime === 'text/css' ? 'text/css; charset=utf-8' : asset.mime,
        )
        .headers({
          // A mirror's origin is opaque, so to it every origin is another.
          'access-control-allow-origin': '*',
          'cross-origin-resource-policy': 'cross-origin',
          'content-security-policy':
            "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:",
          ...(asset.gzip && { 'content-encoding': 'gzip' }),
          ...(asset.isPublic && { 'cache-control': 'private, max-age=3600' }),
        })
        .send(asset.body);
    },
  );
}
