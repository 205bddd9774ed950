import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ErrorCode } from '../../../protocol/errors';
import { useRecordQuery } from '../../api/records';
import { useAppDispatch, useConnection, useMe } from '../../hooks';
import { errorText } from '../../i18n';
import {
  type Draft,
  draftDiscarded,
  joinNotes,
  saveDiscarded,
} from '../../store/notes';
import { colors, radius, space } from '../../theme';
import { formatTime } from '../../utils/formatTime';
import { Banner, Button, ErrorBanner, Text } from '../kit';
import { DiscardNotes } from './DiscardNotes';

type Props = {
  sessionId: string;
  refusal: ErrorCode;
  notes: string;
  onMerge: (change: Partial<Draft>) => void;
  onReplace: (version: number) => void;
  onDiscarded: () => void;
};

/** Why the server turned a save down. In a conflict it shows the other notes, and the agent chooses. */
export function RefusedSave({
  sessionId,
  refusal,
  notes,
  onMerge,
  onReplace,
  onDiscarded,
}: Props): ReactElement {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  const connection = useConnection();
  const conflict = refusal === 'record_conflict';
  const {
    data: theirs,
    error,
    refetch,
  } = useRecordQuery({ sessionId, agentId: useMe().id }, { skip: !conflict });

  function keepBoth(theirNotes: string, baseVersion: number): void {
    onMerge({
      notes: joinNotes(theirNotes, notes),
      baseVersion,
    });
    dispatch(saveDiscarded(sessionId));
  }

  function discard(): void {
    dispatch(saveDiscarded(sessionId));
    dispatch(draftDiscarded(sessionId));
    onDiscarded();
  }

  return (
    <View style={styles.card}>
      <Banner
        tone="danger"
        text={conflict ? t('refused.conflict') : errorText({ code: refusal })}
      />
      <ErrorBanner error={error} onRetry={refetch} />
      {theirs?.savedAt && theirs.outcome ? (
        <View style={styles.theirs}>
          <Text variant="label" color="secondary">
            {t('refused.theirs', {
              time: formatTime(theirs.savedAt, connection.now()),
              outcome: t(`outcome.${theirs.outcome}`),
            })}
          </Text>
          <Text selectable>{theirs.notes || t('notes.none')}</Text>
        </View>
      ) : null}
      <View style={styles.actions}>
        <DiscardNotes label={t('refused.discard')} onDiscard={discard} />
        {theirs && (
          <>
            <Button
              variant="secondary"
              label={t('refused.keepMine')}
              onPress={() => onReplace(theirs.version)}
            />
            <Button
              label={t('refused.keepBoth')}
              onPress={() => keepBoth(theirs.notes, theirs.version)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  theirs: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
  },
});
