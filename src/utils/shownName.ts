import { t } from 'i18next';

/** An erased person's name is empty. */
export function shownName(name: string): string {
  return name || t('erased');
}
