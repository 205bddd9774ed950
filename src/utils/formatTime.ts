import dayjs from 'dayjs';
import { t } from 'i18next';

/** A moment in the device's time zone, as briefly as its distance from `now` allows. */
export function formatTime(at: number, now: number): string {
  const moment = dayjs(at);
  const time = moment.format('HH:mm');
  if (moment.isSame(now, 'day')) {
    return t('time.today', { ns: 'records', time });
  }
  if (moment.add(1, 'day').isSame(now, 'day')) {
    return t('time.yesterday', { ns: 'records', time });
  }
  if (moment.subtract(1, 'day').isSame(now, 'day')) {
    return t('time.tomorrow', { ns: 'records', time });
  }
  return moment.format(
    moment.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm',
  );
}
