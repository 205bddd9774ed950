import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pageExtras as english } from '../../locales/en/customer/pageExtras';
import { translated } from './translated';

const sentences = translated('page', { oldBrowser: english.oldBrowser });

/**
 * In ES5 and outside the bundle, so that a browser which cannot read the bundle still runs it.
 * Each feature arrived in one of OLDEST_BROWSERS: Chrome's, Firefox's and Safari's, in that order.
 */
const code = `(function () {
  try {
    if (CSS.supports('float', 'inline-start') && Intl.Segmenter && RegExp('(?<=a)')) return;
  } catch (error) {}
  var sentences = ${JSON.stringify(sentences)};
  var language = String(navigator.language).split('-')[0];
  var notice = document.createElement('p');
  notice.lang = sentences[language] ? language : 'en';
  notice.dir = 'auto';
  notice.textContent = sentences[notice.lang].oldBrowser;
  notice.style.cssText = 'margin:0;padding:2em;font:1.25em/1.5 sans-serif;color:#000;background:#fff';
  document.body.style.display = 'none';
  document.documentElement.appendChild(notice);
})();
`;

/** Makes each page of a built bundle tell an older browser so, instead of staying blank. */
export function addOldBrowserNotice(folder: string, base: string): void {
  for (const name of readdirSync(folder).filter(n => n.endsWith('.html'))) {
    const hash = createHash('sha256').update(code).digest('hex').slice(0, 8);
    const file = `assets/old-browser-${hash}.js`;
    mkdirSync(join(folder, 'assets'), { recursive: true });
    writeFileSync(join(folder, file), code);
    const page = join(folder, name);
    writeFileSync(
      page,
      readFileSync(page, 'utf8').replace(
        '<script',
        `<script defer src="${base}${file}"></script>$&`,
      ),
    );
  }
}
