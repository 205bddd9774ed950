import i18next from 'i18next';
import { appRedirects } from '../../../protocol/auth';
import { signInText as t } from '../i18n';
import { styleHash } from './html';

/** The workstation's own files, which its build leaves under these names. */
const FONTS = [400, 500, 600, 700].map(
  weight => `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap;
    src: url(/agent/assets/inter-latin-${weight}-normal.woff2) }`,
);

const STYLE = `
  ${FONTS.join('\n  ')}
  * { box-sizing: border-box; margin: 0 }
  body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; background: #f9fafb;
    color: #111827; font: 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  main { width: 100%; max-width: 420px; padding: 28px; background: #fff;
    border: 1px solid #e5e7eb; border-radius: 12px }
  header { margin-bottom: 16px; color: #0f172a; font-size: 15px; font-weight: 600 }
  h1 { font-size: 22px; font-weight: 700 }
  p { margin-top: 6px; color: #6b7280 }
  label { display: block; margin: 18px 0 6px; color: #374151; font-size: 13px; font-weight: 500 }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 8px; font: inherit }
  input { border: 1px solid #d1d5db; background: #fff; color: inherit }
  button { margin-top: 24px; border: 0; background: #0f172a; color: #fff; font-weight: 600; cursor: pointer }
  button:active { opacity: 0.8 }
  :focus-visible { outline: 2px solid #2563eb; outline-offset: 1px }
  [role='alert'] { margin: 16px 0 12px; padding: 12px; border-radius: 8px; background: #fef2f2; color: #b91c1c }
  footer { margin-top: 16px; color: #6b7280; font-size: 13px; text-align: center }
`;

/** No script runs on these pages. A browser also holds the redirects after a form to `form-action`. */
export const pagePolicy = [
  "default-src 'none'",
  `style-src ${styleHash(STYLE)}`,
  "font-src 'self'",
  `form-action 'self' ${appRedirects
    .map(uri => new URL(uri).protocol)
    .join(' ')}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** A plain page that the server itself draws. */
export function page(title: string, content: string, language = 'en'): string {
  return `<!doctype html>
<html lang="${language}" dir="${i18next.dir(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · ${t('product')}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <header>${t('product')}</header>
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`;
}
