import type english from '../locales/en/customer';
import { translator } from '../locales/i18n';

export const t = translator<typeof english.page>('page');
