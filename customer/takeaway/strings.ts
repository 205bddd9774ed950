import type { takeaway } from '../../locales/en/customer/takeaway';
import { translator } from '../../locales/i18n';

export const t = translator<typeof takeaway>('takeaway');
