import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../client/duration';
import type { CallRecord } from '../../protocol/records';
import { deleteNotes, useRecordQuery } from '../api/records';
import { AskFirst } from '../components/form/AskFirst';
import { Button, ErrorBanner, Header, Screen, Text } from '../components/kit';
import { DiscardNotes } from '../components/records/DiscardNotes';
import { RecordForm } from '../components/records/RecordForm';
import { RecordBadge } from '../components/records/RecordRow';
import { StoryBeside } from '../components/records/StoryBeside';
import {
  useAppDispatch,
  useConnection,
  useListChange,
  useMe,
  useToast,
} from '../hooks';
import { useUnsent } from '../hooks/useDraft';
import type { ScreenProps } from '../navigation/routes';
import { draftDiscarded } from '../store/notes';
import { colors, radius, space } from '../theme';
import { formatTime } from '../utils/formatTime';
import { shownName } from '../utils/shownName';

type Props = { record: CallRecord };

function Facts({ record }: Props): ReactElement {
  const { t } = useTranslation('records');
  const connection = useConnection();
  const facts = [
    [t('detail.direction'), t(`direction.${record.direction}`)],
    [t('detail.started'), formatTime(record.startedAt, connection.now())],
    [t('detail.duration'), formatDuration(record.durationSec)],
    [t('detail.skill'), record.skillName],
    [t('detail.agent'), record.agentName],
  ];
  return (
    <View style={styles.facts}>
      {facts.map(
        ([label, value]) =>
          value && (
            <View key={label} style={styles.fact}>
              <Text variant="meta" color="secondary">
                {label}
              </Text>
              <Text variant="rowTitle">{value}</Text>
            </View>
          ),
      )}
    </View>
  );
}

function DeleteNotes({ record: { sessionId } }: Props): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const toast = useToast();

  const remove = useListChange('Calls', async () => {
    await deleteNotes(sessionId);
    toast(t('detail.deleted'));
  });
  return (
    <AskFirst
      title={t('detail.deleteTitle')}
      message={t('detail.deleteMessage')}
      confirmLabel={t('common:delete')}
      action={remove}
    >
      {ask => (
        <Button
          variant="dangerText"
          label={t('detail.deleteNotes')}
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}

export function CallDetailScreen({
  navigation,
  route,
}: ScreenProps<'CallDetail'>): ReactElement {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  const { sessionId, agentId } = route.params.record;
  const {
    data: record = route.params.record,
    error,
    refetch,
  } = useRecordQuery({ sessionId, agentId });
  const isOwn = useMe().id === agentId;
  const { queued, draft } = useUnsent(record);
  const { outcome, notes, version, dropped } = record;

  return (
    <Screen>
      <Header
        title={shownName(record.partyName)}
        subtitle={t('detail.title')}
        onBack={navigation.goBack}
      >
        <RecordBadge record={record} queued={queued} draft={draft} />
      </Header>
      <ErrorBanner error={error} onRetry={refetch} />
      <StoryBeside sessionId={sessionId}>
        <Facts record={record} />
        {isOwn ? (
          <RecordForm
            sessionId={sessionId}
            partyName={record.partyName}
            isErased={!record.partyName}
            start={{
              outcome: outcome ?? (dropped ? 'dropped' : null),
              notes,
              baseVersion: version,
            }}
            onDone={() => navigation.isFocused() && navigation.goBack()}
          >
            {draft && (
              <DiscardNotes
                label={t('detail.discardChanges')}
                onDiscard={() => dispatch(draftDiscarded(sessionId))}
              />
            )}
            {!draft && !queued && notes ? (
              <DeleteNotes record={record} />
            ) : null}
          </RecordForm>
        ) : (
          <View style={styles.fact}>
            <Text variant="label" color="label">
              {t('notes.label')}
            </Text>
            <Text selectable color={notes ? 'text' : 'secondary'}>
              {notes || t(record.partyName ? 'notes.none' : 'notes.erased')}
            </Text>
          </View>
        )}
      </StoryBeside>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  fact: { maxWidth: '100%', gap: space.xs },
});
