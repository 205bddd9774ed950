import { createInstance } from 'i18next';
import { tidyLine } from '../../protocol/fields';

export type LinkMessage = {
  /** An email address or an E.164 number. */
  address: string;
  link: string;
  inviterName: string;
  displayName: string;
  expiresAt: number | null;
};

const strings = {
  subject: '{{inviter}} at {{organisation}} is calling you',
  email: [
    'Hello {{name}},',
    '{{inviter}} at {{organisation}} would like to talk to you by video. Open this link to join:',
    '{{link}}',
    'The link works once and expires soon, so open it now. There is nothing to install.',
  ].join('\n\n'),
  short:
    '{{inviter}} at {{organisation}} is calling you by video. Join now: {{link}}',
};

const i18n = createInstance({
  lng: 'en',
  resources: { en: { delivery: strings } },
  defaultNS: 'delivery',
  initAsync: false,
  // Messages are sent as plain text, where an escape would show.
  interpolation: { escapeValue: false },
});
i18n.init();

/** One of the texts that carry a link, with every name kept to one line. */
export function compose(
  text: keyof typeof strings,
  organisationName: string,
  { inviterName, displayName, link }: LinkMessage,
): string {
  return i18n.t(text, {
    name: tidyLine(displayName),
    inviter: tidyLine(inviterName),
    organisation: tidyLine(organisationName),
    link,
  });
}
