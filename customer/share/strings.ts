import type { share } from '../../locales/en/customer/share';
import { translator } from '../../locales/i18n';

export const t = translator<typeof share>('share');
