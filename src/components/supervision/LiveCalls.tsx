import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LiveCall } from '../../../protocol/supervision';
import { endCall, useLiveCallsInfiniteQuery } from '../../api/supervision';
import { useListChange, useLive } from '../../hooks';
import { space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { Clock } from '../Clock';
import { ActionDialog } from '../form/ActionDialog';
import { Badge, Button, ErrorBanner, ListRow, PagedList } from '../kit';
import { isFull } from '../party/rules';
import { useJoin } from './useJoin';

/** A hold, or a guest's leaving, changes no queue, so no event tells of it. */
const REREAD_MS = 5000;
const ONE_LINE_FROM = 700;

export function LiveCalls(): ReactElement {
  const { t } = useTranslation('supervision');
  const narrow = useWindowDimensions().width < ONE_LINE_FROM;
  useLive('LiveCalls');
  const calls = useLiveCallsInfiniteQuery('all', {
    pollingInterval: useIsFocused() ? REREAD_MS : 0,
  });
  const [toEnd, setToEnd] = useState<LiveCall | null>(null);
  const join = useJoin();
  const end = useListChange(
    'LiveCalls',
    async () => toEnd && endCall(toEnd.id),
  );

  function renderRow(call: LiveCall): ReactElement {
    const { id, partyName: name, participants } = call;
    const others = participants
      .map(({ displayName }) => displayName)
      .filter(displayName => displayName !== name);
    return (
      <ListRow
        icon={narrow ? undefined : 'videocam-outline'}
        title={name}
        subtitle={factLine([call.skillName, others.join(', ')])}
        stacked={narrow}
        trailing={
          <View style={styles.facts}>
            {call.helpFor && (
              <Badge
                tone="warning"
                icon="hand-left"
                label={t('live.asksForHelp')}
              />
            )}
            {call.onHold && <Badge icon="pause" label={t('live.onHold')} />}
            <Clock since={call.startedAt} variant="rowTitle" />
          </View>
        }
        actions={
          <>
            <Button
              variant="secondary"
              label={t('live.join')}
              accessibilityLabel={t('live.joinNamed', { name })}
              disabled={join.busy || isFull(call)}
              onPress={() => join.run(id)}
            />
            <Button
              variant="dangerText"
              label={t('live.end')}
              accessibilityLabel={t('live.endNamed', { name })}
              onPress={() => setToEnd(call)}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <ErrorBanner error={join.error} onDismiss={join.clear} />
      <PagedList
        query={calls}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={{
          icon: 'videocam-outline',
          title: t('live.empty'),
          hint: t('live.emptyHint'),
        }}
      />
      {toEnd && (
        <ActionDialog
          title={t('live.endTitle', { name: toEnd.partyName })}
          message={t('live.endMessage')}
          confirmLabel={t('live.endConfirm')}
          action={end}
          onClose={() => setToEnd(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
