import { t } from 'i18next';
import type { EmptyStateProps } from '../kit/States';

/** What a list of people shows when a search finds nobody. */
export function noMatch(): EmptyStateProps {
  return {
    icon: 'search',
    title: t('noMatch', { ns: 'directory' }),
    hint: t('noMatchHint', { ns: 'directory' }),
  };
}
