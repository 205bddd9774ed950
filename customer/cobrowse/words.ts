import { cobrowseStrings } from '../../client/cobrowse/strings';
import type { Words } from '../../client/cobrowse/wording';
import { errorText, translator } from '../i18n';

export const t = translator('cobrowse', cobrowseStrings);
export const words: Words = { t, refusal: errorText };
