import type { page } from '../locales/en/customer/page';
import { translator } from '../locales/i18n';

export const t = translator<typeof page>('page');
