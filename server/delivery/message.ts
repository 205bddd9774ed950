import { createInstance } from 'i18next';
import { delivery } from '../../locales/en/delivery';
import { startI18n, translator } from '../../locales/i18n';
import { matchLanguage } from '../../locales/languages';
import { tidyLine } from '../../protocol/names';
import type { Config } from '../config';

export type LinkMessage = {
  /** An email address or an E.164 number. */
  address: string;
  link: string;
  inviterName: string;
  displayName: string;
  expiresAt: number | null;
  /** The one that the agent chose, if any. */
  language?: string;
};

export type Letter = LinkMessage & { language: string } & typeof delivery;

/** Writes the texts that carry a link, with every name kept to one line. */
export function compose(
  { translations }: Config,
  organisationName: string,
  message: LinkMessage,
): Letter {
  const chosen =
    message.language &&
    matchLanguage([message.language], ['en', ...Object.keys(translations)]);
  const language = chosen || 'en';
  const link = new URL(message.link);
  if (chosen) {
    link.searchParams.set('lang', chosen);
  }
  const t = translator<typeof delivery>(
    'delivery',
    startI18n(createInstance(), language, {
      delivery: translations[language] ?? delivery,
    }),
  );
  const values = {
    name: tidyLine(message.displayName),
    inviter: tidyLine(message.inviterName),
    organisation: tidyLine(organisationName),
    link: link.href,
  };
  return {
    ...message,
    language,
    link: link.href,
    subject: t('subject', values),
    email: t('email', values),
    short: t('short', values),
  };
}
