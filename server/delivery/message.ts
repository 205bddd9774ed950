import { createInstance } from 'i18next';
import { delivery } from '../../locales/en/delivery';
import { startI18n, translator } from '../../locales/i18n';
import { tidyLine } from '../../protocol/fields';

export type LinkMessage = {
  /** An email address or an E.164 number. */
  address: string;
  link: string;
  inviterName: string;
  displayName: string;
  expiresAt: number | null;
};

const t = translator<typeof delivery>(
  'delivery',
  startI18n(createInstance(), 'en', { delivery }),
);

/** One of the texts that carry a link, with every name kept to one line. */
export function compose(
  text: keyof typeof delivery,
  organisationName: string,
  { inviterName, displayName, link }: LinkMessage,
): string {
  return t(text, {
    name: tidyLine(displayName),
    inviter: tidyLine(inviterName),
    organisation: tidyLine(organisationName),
    link,
  });
}
