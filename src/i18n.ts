import i18next, { t } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { codeOf } from '../client/refusals';
import { agentStrings } from '../locales/en/agent';
import { startI18n } from '../locales/i18n';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof agentStrings;
  }
}

startI18n(i18next.use(initReactI18next), 'en', agentStrings);

/** What to tell the user about anything that was thrown or refused. */
export function errorText(error: unknown): string {
  return t(codeOf(error), { ns: 'errors' });
}
