import type { stage } from '../../locales/en/customer/stage';
import { translator } from '../../locales/i18n';

/** The page that holds the stage starts i18next with this namespace. */
export const t = translator<typeof stage>('stage');
