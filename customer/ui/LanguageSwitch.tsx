import './language.css';
import { language as languageIcon } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { chooseLanguage, currentLanguage, languages } from '../language';
import { t } from '../strings';
import { Icon } from './Icon';

/** A language's name for itself, which its speakers can find on a page that they cannot read. */
function ownName(tag: string): string {
  const name = new Intl.DisplayNames(tag, { type: 'language' }).of(tag) ?? tag;
  return name.charAt(0).toLocaleUpperCase(tag) + name.slice(1);
}

/** The browser's own menu, laid unseen over the name of the language in use. */
export function LanguageSwitch(): JSX.Element {
  const [failed, setFailed] = useState(false);
  return (
    <span class="language">
      <Icon src={languageIcon} />
      <span aria-hidden="true">{ownName(currentLanguage())}</span>
      <select
        aria-label={t('language')}
        value={currentLanguage()}
        onChange={({ currentTarget }) =>
          chooseLanguage(currentTarget.value).then(
            () => setFailed(false),
            () => setFailed(true),
          )
        }
      >
        {languages.map(tag => (
          <option key={tag} value={tag} lang={tag}>
            {ownName(tag)}
          </option>
        ))}
      </select>
      {failed && (
        <span class="note danger" role="alert">
          {t('languageFailed')}
        </span>
      )}
    </span>
  );
}
