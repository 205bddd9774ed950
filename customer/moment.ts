import { currentLanguage } from './language';

/** A day and time in the reader's own zone, which is named so that nobody need wonder. */
export function formatMoment(at: number): string {
  const language = currentLanguage();
  // The browser's own variant of the language knows whether the day or the month comes first.
  const locale =
    navigator.languages.find(tag => tag.startsWith(language)) ?? language;
  return new Date(at).toLocaleString(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}
