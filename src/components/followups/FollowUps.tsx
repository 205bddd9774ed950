import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FollowUp } from '../../../protocol/followUps';
import {
  dismissFollowUp,
  useFollowUpsInfiniteQuery,
} from '../../api/followUps';
import { wentStale } from '../../api/queries';
import { useAction, useAppDispatch, useMe, useServerEvent } from '../../hooks';
import { colors, space } from '../../theme';
import { ActionDialog } from '../form/ActionDialog';
import { ErrorBanner, PagedList, Text } from '../kit';
import type { PagedQuery } from '../kit/PagedList';
import { useDial } from '../party/useDial';
import { FollowUpRow } from './FollowUpRow';

/** A supervisor sees everyone's, so that none is left with an agent who has gone. */
function useFollowUps(): PagedQuery<FollowUp> {
  const dispatch = useAppDispatch();
  const { id, role, skills } = useMe();
  const isForAll = role === 'supervisor';
  const owners = [id, ...skills.map(({ skillId }) => skillId)].join();
  useServerEvent('followups.changed', ({ ownerId }) => {
    if (isForAll || owners.includes(ownerId)) {
      dispatch(wentStale('FollowUps'));
    }
  });
  useEffect(() => {
    dispatch(wentStale('FollowUps'));
  }, [dispatch, owners]);
  return useFollowUpsInfiniteQuery(isForAll ? 'organisation' : 'mine');
}

/** The people to call. Without any, it takes no room. */
export function FollowUps(): ReactElement {
  const { t } = useTranslation('followUps');
  const query = useFollowUps();
  const dial = useDial();
  const [closing, setClosing] = useState<FollowUp | null>(null);
  const dismiss = useAction(async () => closing && dismissFollowUp(closing.id));

  if (!query.data?.pages[0]?.items.length && !dial.error && !closing) {
    return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View role="group" aria-label={t('title')} style={styles.pane}>
      <Text variant="rowTitle" role="heading" style={styles.title}>
        {t('title')}
      </Text>
      <ErrorBanner error={dial.error} onDismiss={dial.clear} />
      <PagedList
        query={query}
        extraData={dial.busy}
        keyOf={({ id }) => id}
        renderRow={followUp => (
          <FollowUpRow
            followUp={followUp}
            disabled={dial.busy}
            onCall={() => dial.run({ followUpId: followUp.id })}
            onDismiss={() => setClosing(followUp)}
          />
        )}
        empty={{ icon: 'calendar-outline', title: t('empty') }}
      />
      {closing && (
        <ActionDialog
          title={t('dismiss.title')}
          message={t('dismiss.message', { name: closing.name })}
          confirmLabel={t('dismiss.confirm')}
          action={dismiss}
          onClose={() => setClosing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderTopWidth: 1, borderTopColor: colors.hairline },
  title: { padding: space.lg, paddingBottom: space.sm },
});
