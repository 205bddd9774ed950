import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoursOverview } from '../../../protocol/hours';
import { useHoursQuery } from '../../api/hours';
import { useConnection } from '../../hooks';
import { formatTime } from '../../utils/formatTime';
import { ErrorBanner, Icon, ListRow, RowGroup } from '../kit';
import { HoursForm } from './HoursForm';

type Props = { timeZone: string };
type RowProps = Props & {
  overview: HoursOverview;
  skill?: HoursOverview['skills'][number];
};

const POLL_MS = 60_000;

function HoursRow({ overview, skill, timeZone }: RowProps): ReactElement {
  const { t } = useTranslation('organisation');
  const connection = useConnection();
  const [editing, setEditing] = useState(false);
  const { hours, closed } = skill ?? overview;
  const state = closed?.opensAt
    ? t('hours.opens', { time: formatTime(closed.opensAt, connection.now()) })
    : t(closed ? 'hours.closed' : 'hours.open');
  const kept = t(
    `hours.${skill ? 'skill' : 'organisation'}.${hours ? 'set' : 'unset'}`,
  );
  return (
    <>
      <ListRow
        icon={skill ? 'pricetag-outline' : 'calendar-outline'}
        title={skill ? t('hours.of', { name: skill.name }) : t('hours.title')}
        subtitle={hours || overview.hours ? `${kept} · ${state}` : kept}
        trailing={<Icon name="chevron-forward" color="secondary" />}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <HoursForm
          skill={skill}
          hours={hours}
          usualWeek={overview.hours?.week}
          timeZone={timeZone}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

/** The organisation's opening hours, and then each skill's. */
export function HoursRows({ timeZone }: Props): ReactElement {
  const {
    data: overview,
    error,
    refetch,
  } = useHoursQuery(undefined, { pollingInterval: POLL_MS });
  if (!overview) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    <RowGroup>
      <HoursRow overview={overview} timeZone={timeZone} />
      {overview.skills.map(skill => (
        <HoursRow
          key={skill.id}
          overview={overview}
          skill={skill}
          timeZone={timeZone}
        />
      ))}
    </RowGroup>
  );
}
