import type { Closure } from '../../protocol/hours';
import { formatMoment } from '../moment';
import { t } from '../strings';

/** When it opens, in the reader's own zone. */
export function closedLine({ opensAt }: Closure): string {
  return opensAt === null
    ? t('closedText')
    : t('opensAt', { time: formatMoment(opensAt) });
}
