import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent } from '../../../protocol/roster';
import { useColleagues } from '../../store/directory';
import { ListRow, PagedList, SearchField, StatusBadge } from '../kit';
import { inset } from './inset';

type Props = { renderAction: (colleague: Agent) => ReactNode };

/** A search over colleagues, with their skills and live status. */
export function ColleagueList({ renderAction }: Props): ReactElement {
  const { t } = useTranslation('party');
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField
        label={t('colleagues.search')}
        value={search}
        onChangeText={setSearch}
        style={inset}
      />
      <PagedList
        query={useColleagues(search)}
        keyOf={({ id }) => id}
        extraData={renderAction}
        renderRow={colleague => (
          <ListRow
            title={colleague.displayName}
            subtitle={colleague.skills.map(({ name }) => name).join(', ')}
            trailing={<StatusBadge status={colleague.status} />}
            actions={renderAction(colleague)}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: t('colleagues.none'),
          hint: t('colleagues.noneHint'),
        }}
      />
    </>
  );
}
