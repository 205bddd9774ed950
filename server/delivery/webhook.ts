import { createHmac } from 'node:crypto';
import { periods } from '../../protocol/limits';
import type { OrgRow } from '../schema/tables/desk';
import type { Letter } from './message';

/** Hands a link to the organisation's own gateway, which sends it to the number. */
export async function postWebhook(
  { url, secret }: { url: string; secret: string },
  org: OrgRow,
  message: Letter,
): Promise<void> {
  const body = JSON.stringify({
    type: 'call.link',
    organisation: org.slug,
    to: message.address,
    name: message.displayName,
    inviterName: message.inviterName,
    link: message.link,
    expiresAt: message.expiresAt,
    language: message.language,
    text: message.short,
  });
  const signature = createHmac('sha256', secret).update(body).digest('hex');
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'video-desk-signature': `sha256=${signature}`,
    },
    body,
    // The link admits whoever holds it, so it goes to this address and no other.
    redirect: 'manual',
    signal: AbortSignal.timeout(periods.requestTimeout),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw Object.assign(new Error('The webhook refused the link.'), {
      code: `HTTP_${response.status}`,
    });
  }
}
