import { isEmail } from '../../protocol/email';
import type { Config } from '../config';
import type { OrgRow } from '../schema/tables/desk';
import { causeOf } from './cause';
import { sendEmail } from './email';
import { compose, type Letter, type LinkMessage } from './message';
import { postWebhook } from './webhook';

type Carrier = (message: Letter) => Promise<void>;

/** Mail for an email address and the organisation's webhook for a number, where each is set up. */
function carrierFor(
  { mail }: Config,
  org: OrgRow,
  address: string,
): Carrier | null {
  if (isEmail(address)) {
    return mail && (message => sendEmail(mail, message));
  }
  const { webhookUrl: url, webhookSecret: secret } = org;
  return url && secret
    ? message => postWebhook({ url, secret }, org, message)
    : null;
}

export function canDeliver(
  config: Config,
  org: OrgRow,
  address: string,
): boolean {
  return Boolean(carrierFor(config, org, address));
}

/**
 * Tries once: a link is short-lived, and the agent sees a failure and can pass it on themselves.
 * A failure's `code` is its cause, safe to log.
 */
export async function deliverLink(
  config: Config,
  org: OrgRow,
  message: LinkMessage,
): Promise<void> {
  const carry = carrierFor(config, org, message.address);
  if (!carry) {
    throw Object.assign(new Error('Delivery is no longer set up.'), {
      code: 'NOT_SET_UP',
    });
  }
  await carry(compose(config, org.name, message)).catch((error: Error) => {
    throw Object.assign(new Error('The link was not delivered.'), {
      code: causeOf(error),
    });
  });
}
