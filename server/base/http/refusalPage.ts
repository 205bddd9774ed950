import { problem } from '../../../locales/en/problem';
import { matchLanguage } from '../../../locales/languages';
import type { Refusal } from '../../../protocol/errors';
import type { BaseConfig } from '../config';
import { errorText } from '../i18n';
import { escapeHtml } from './html';
import { page } from './page';

type Key = keyof typeof problem;

/** To a browser, an address of the API is as wrong as one that is nothing at all. */
export function refusalPage(
  { status, code }: Refusal,
  problemTexts: BaseConfig['problemTexts'] = {},
  acceptLanguage = '',
): string {
  // This one is for the operator.
  if (code === 'proxy_hides_caller') {
    return page(escapeHtml(problem.failed), `<p>${errorText(code)}</p>`);
  }
  const wanted = acceptLanguage.replace(/;[^,]*|\s/g, '').split(',');
  const language =
    matchLanguage(wanted, ['en', ...Object.keys(problemTexts)]) ?? 'en';
  const texts = problemTexts[language] ?? problem;
  const [title, text]: [Key, Key] =
    status < 500 && code !== 'rate_limited'
      ? ['missing', 'checkAddress']
      : ['failed', 'tryLater'];
  return page(
    escapeHtml(texts[title]),
    `<p>${escapeHtml(texts[text])}</p>`,
    language,
  );
}
