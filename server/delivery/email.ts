import { createTransport, type Transporter } from 'nodemailer';
import { periods } from '../../protocol/limits';
import type { Config } from '../config';
import type { OrgRow } from '../schema/tables/desk';
import { compose, type LinkMessage } from './message';

export function mailTransport(smtpUrl: string): Transporter {
  return createTransport({
    url: smtpUrl,
    // A password is never sent in the clear.
    requireTLS: new URL(smtpUrl).password !== '',
    dnsTimeout: periods.requestTimeout,
    connectionTimeout: periods.requestTimeout,
    greetingTimeout: periods.requestTimeout,
    socketTimeout: periods.requestTimeout,
  });
}

export async function sendEmail(
  { smtpUrl, from }: NonNullable<Config['mail']>,
  org: OrgRow,
  message: LinkMessage,
): Promise<void> {
  await mailTransport(smtpUrl).sendMail({
    from,
    to: { name: '', address: message.address },
    subject: compose('subject', org.name, message),
    text: compose('email', org.name, message),
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}
