import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent } from '../../../protocol/roster';
import { useColleagues } from '../../hooks/useDirectory';
import { ListRow, PagedList, StatusBadge } from '../kit';
import { noMatch } from './noMatch';

type Props = { search: string; renderAction: (colleague: Agent) => ReactNode };

/** The other agents, with their skills, their live status and a button each. */
export function Colleagues({ search, renderAction }: Props): ReactElement {
  const { t } = useTranslation('directory');
  return (
    <PagedList
      query={useColleagues(search)}
      keyOf={({ id }) => id}
      renderRow={colleague => (
        <ListRow
          title={colleague.displayName}
          subtitle={colleague.skills.map(({ name }) => name).join(', ')}
          trailing={<StatusBadge status={colleague.status} />}
          actions={renderAction(colleague)}
        />
      )}
      empty={
        search
          ? noMatch()
          : {
              icon: 'headset-outline',
              title: t('colleagues.empty'),
              hint: t('colleagues.emptyHint'),
            }
      }
    />
  );
}
