import { escapeHtml } from '../http/html';
import { page } from '../http/page';
import { signInText as t } from '../i18n';

function alert(problem: string): string {
  return `<p role="alert">${escapeHtml(problem)}</p>`;
}

export function signInPage(email = '', problem = ''): string {
  return page(
    t('title'),
    `<p>${t('lead')}</p>
      ${problem && alert(problem)}
      <form method="post">
        <label for="email">${t('email')}</label>
        <input id="email" name="email" inputmode="email" value="${escapeHtml(
          email,
        )}"
          autocomplete="username" autocapitalize="none" spellcheck="false" required ${
            email ? '' : 'autofocus'
          }>
        <label for="password">${t('password')}</label>
        <input id="password" name="password" type="password"
          autocomplete="current-password" required ${email ? 'autofocus' : ''}>
        <button>${t('submit')}</button>
      </form>
      <footer>${t('forgotten')}</footer>`,
  );
}

export function problemPage(problem: string): string {
  return page(t('problemTitle'), `${alert(problem)}<p>${t('startAgain')}</p>`);
}
