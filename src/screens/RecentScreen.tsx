import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CallScope, useCallsInfiniteQuery } from '../api/records';
import { PagedList, Screen, Segmented } from '../components/kit';
import { RecordRow } from '../components/records/RecordRow';
import { useMe } from '../hooks';
import { space } from '../theme';

const SCOPES = ['organisation', 'mine'] as const;

function CallList({ scope }: { scope: CallScope }): ReactElement {
  const { t } = useTranslation('records');
  const { id } = useMe();
  const query = useCallsInfiniteQuery(scope);

  // No event tells of a colleague's call, or of one that was missed, so the list is read again on each visit.
  const focused = useIsFocused();
  const refresh = useEffectEvent(() => focused && query.refetch());
  useEffect(() => {
    refresh();
  }, [focused]);

  return (
    <PagedList
      query={query}
      keyOf={({ sessionId, agentId }) => `${sessionId} ${agentId}`}
      renderRow={record => (
        <RecordRow record={record} isOwn={record.agentId === id} />
      )}
      empty={{
        icon: 'time-outline',
        title: t('recent.empty'),
        hint: t('recent.emptyHint'),
      }}
    />
  );
}

export function RecentScreen(): ReactElement {
  const { t } = useTranslation('records');
  const isSupervisor = useMe().role === 'supervisor';
  const [chosen, setChosen] = useState<CallScope>('organisation');
  const scope = isSupervisor ? chosen : 'mine';
  return (
    <Screen>
      {isSupervisor && (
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
      )}
      <CallList key={scope} scope={scope} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: {
    alignSelf: 'flex-start',
    minWidth: 260,
    margin: space.lg,
    marginBottom: space.xs,
  },
});
