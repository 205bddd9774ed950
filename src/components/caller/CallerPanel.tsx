import i18next from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCallerInfiniteQuery } from '../../api/links';
import { useAppDispatch, useConnection } from '../../hooks';
import { panelOpened } from '../../store/callView';
import { space } from '../../theme';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { Button, ErrorBanner, NotYetLoaded, Text } from '../kit';
import { CallerFacts } from './CallerFacts';
import { EarlierCallRow } from './EarlierCallRow';

const ID = 'caller';

function CallerBody({ seat }: PanelProps): ReactElement {
  const { t } = useTranslation('caller');
  const now = useConnection().now();
  const query = useCallerInfiniteQuery(seat.session.id);
  const { currentData, error, refetch } = query;
  const [caller] = currentData?.pages ?? [];
  if (!currentData || !caller) {
    return <NotYetLoaded error={error} onRetry={refetch} />;
  }
  const calls = currentData.pages.flatMap(page => page.earlierCalls);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
      <CallerFacts caller={caller} now={now} />
      <Text variant="rowTitle" role="heading" style={styles.heading}>
        {t('earlier')}
      </Text>
      {calls.length === 0 && (
        <Text variant="detail" color="secondary">
          {t(caller.verified ? 'noEarlier' : 'noHistory')}
        </Text>
      )}
      {calls.map(call => (
        <EarlierCallRow key={call.sessionId} call={call} now={now} />
      ))}
      <ErrorBanner error={error} />
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </ScrollView>
  );
}

/** A call with someone who is known begins with what is known of them. */
function OpenForKnown({ seat }: PanelProps): null {
  const dispatch = useAppDispatch();
  const { knownCustomer } = seat.session;
  useEffect(() => {
    if (knownCustomer) {
      dispatch(panelOpened(ID));
    }
  }, [knownCustomer, dispatch]);
  return null;
}

export const callerPanel: CallPanel = {
  id: ID,
  icon: 'person-outline',
  label: () => i18next.t('title', { ns: 'caller' }),
  Body: CallerBody,
  Presence: OpenForKnown,
};

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  heading: { marginTop: space.sm },
});
