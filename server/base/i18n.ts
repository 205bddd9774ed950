import { createInstance } from 'i18next';
import { errors } from '../../locales/en/errors';
import { signIn } from '../../locales/en/signIn';
import { spreadsheet } from '../../locales/en/spreadsheet';
import { startI18n, translator } from '../../locales/i18n';
import type { ErrorBody, Refusal } from '../../protocol/errors';

const i18n = startI18n(createInstance(), 'en', { errors, signIn, spreadsheet });

export const errorText = translator<typeof errors>('errors', i18n);
export const signInText = translator<typeof signIn>('signIn', i18n);
export const spreadsheetText = translator<typeof spreadsheet>(
  'spreadsheet',
  i18n,
);

export function errorBody({ code, detail }: Refusal): ErrorBody {
  return { code, message: detail ?? errorText(code) };
}
