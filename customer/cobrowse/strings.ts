import type { Words } from '../../client/cobrowse/wording';
import type { cobrowse } from '../../locales/en/customer/cobrowse';
import { translator } from '../../locales/i18n';
import { errorText } from '../errorText';

export const t = translator<typeof cobrowse>('cobrowse');
export const words: Words = { t, refusal: errorText };
