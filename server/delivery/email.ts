import { createTransport, type Transporter } from 'nodemailer';
import { periods } from '../../protocol/limits';
import type { Config } from '../config';
import type { Letter } from './message';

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
  message: Letter,
): Promise<void> {
  await mailTransport(smtpUrl).sendMail({
    from,
    to: { name: '', address: message.address },
    subject: message.subject,
    text: message.email,
    headers: {
      'Auto-Submitted': 'auto-generated',
      'Content-Language': message.language,
    },
  });
}
