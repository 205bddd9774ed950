import { calendarOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { t } from '../strings';
import { Icon } from '../ui/Icon';
import { calendarFile } from './calendar';

type Props = { id: string; organisation: string; startsAt: number };

/** The file is made here, since it holds the link's code and the server keeps none. */
export function CalendarLink({
  id,
  organisation,
  startsAt,
}: Props): JSX.Element {
  const title = t('pageTitleOf', { organisation });
  const [href, setHref] = useState<string>();
  useEffect(() => {
    const event = { id, title, startsAt, url: location.href };
    const file = URL.createObjectURL(
      new Blob([calendarFile(event, Date.now())], { type: 'text/calendar' }),
    );
    setHref(file);
    return () => URL.revokeObjectURL(file);
  }, [id, title, startsAt]);
  return (
    <a class="button" href={href} download="appointment.ics">
      <Icon src={calendarOutline} />
      {t('addToCalendar')}
    </a>
  );
}
