import i18next, { t } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { errorTexts } from '../../protocol/errors';
import { codeOf } from '../utils/refusals';
import { call } from './strings/call';
import { chat } from './strings/chat';
import { cobrowse } from './strings/cobrowse';
import { common } from './strings/common';
import { desk } from './strings/desk';
import { directory } from './strings/directory';
import { party } from './strings/party';
import { records } from './strings/records';
import { share } from './strings/share';
import { stage } from './strings/stage';

const en = {
  common,
  desk,
  call,
  records,
  directory,
  party,
  share,
  chat,
  cobrowse,
  stage,
  errors: errorTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text, never markup. Users' text must not be read as a template either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** What to tell the user about anything that was thrown or refused. */
export function errorText(error: unknown): string {
  return t(codeOf(error), { ns: 'errors' });
}
