import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallsQuery } from '../../protocol/records';
import { useCallsInfiniteQuery } from '../api/records';
import {
  Button,
  PagedList,
  Screen,
  SearchField,
  Segmented,
} from '../components/kit';
import {
  countOf,
  NO_FILTERS,
  queryOf,
} from '../components/records/callFilters';
import { FilterDialog } from '../components/records/FilterDialog';
import { RecordRow } from '../components/records/RecordRow';
import { Toolbar } from '../components/Toolbar';
import { useConnection, useDebounced, useMe } from '../hooks';

const SCOPES = ['organisation', 'mine'] as const;

type Props = { wanted: CallsQuery; onClear: () => void };

function CallList({ wanted, onClear }: Props): ReactElement {
  const { t } = useTranslation('records');
  const { id } = useMe();
  const query = useCallsInfiniteQuery(wanted);

  // No event tells of a colleague's call, or of one that was missed, so the list is read again on each visit.
  const focused = useIsFocused();
  const refresh = useEffectEvent(() => focused && query.refetch());
  useEffect(() => {
    refresh();
  }, [focused]);

  return (
    <PagedList
      // A long history takes a moment to search, and the last search's rows would pass for its answer.
      query={{ ...query, data: query.currentData }}
      keyOf={({ sessionId, agentId }) => `${sessionId} ${agentId}`}
      renderRow={record => (
        <RecordRow record={record} isOwn={record.agentId === id} />
      )}
      empty={
        wanted.q || countOf(wanted) > 0
          ? {
              icon: 'search',
              title: t('recent.noMatch'),
              hint: t('recent.noMatchHint'),
              action: (
                <Button
                  variant="secondary"
                  label={t('recent.clear')}
                  onPress={onClear}
                />
              ),
            }
          : {
              icon: 'time-outline',
              title: t('recent.empty'),
              hint: t('recent.emptyHint'),
            }
      }
    />
  );
}

export function RecentScreen(): ReactElement {
  const { t } = useTranslation('records');
  const isSupervisor = useMe().role === 'supervisor';
  const [chosen, setChosen] = useState<(typeof SCOPES)[number]>('organisation');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const scope = isSupervisor ? chosen : 'mine';
  const wanted: CallsQuery = {
    ...queryOf(filters, useConnection().now()),
    ...(scope === 'mine' && { agentId: undefined }),
    q: useDebounced(search.trim()) || undefined,
    scope,
  };
  const number = countOf(wanted);

  return (
    <Screen>
      <Toolbar
        before={
          isSupervisor && (
            <Segmented
              label={t('recent.scope')}
              value={scope}
              options={SCOPES.map(value => ({
                value,
                label: t(`recent.${value}`),
              }))}
              onChange={setChosen}
              style={styles.scope}
            />
          )
        }
        main={
          <SearchField
            label={t('recent.search')}
            value={search}
            onChangeText={setSearch}
          />
        }
      >
        <Button
          variant={number > 0 ? 'primary' : 'secondary'}
          icon="filter"
          label={number > 0 ? t('filter.inUse', { number }) : t('filter.open')}
          onPress={() => setFiltering(true)}
        />
      </Toolbar>
      <CallList
        key={scope}
        wanted={wanted}
        onClear={() => {
          setSearch('');
          setFilters(NO_FILTERS);
        }}
      />
      {isFiltering && (
        <FilterDialog
          filters={filters}
          ofEveryone={scope === 'organisation'}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ scope: { minWidth: 220 } });
