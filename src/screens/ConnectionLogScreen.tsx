import dayjs from 'dayjs';
import { type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CopyButton } from '../components/CopyButton';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
  Text,
} from '../components/kit';

import { colors, space } from '../theme';
import { connectionLog, type LogEntry, logText } from '../utils/connectionLog';

function LogLine({
  entry: { at, source, text },
}: {
  entry: LogEntry;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="label" color="secondary" tabular>
        {dayjs(at).format('DD MMM HH:mm:ss')}
      </Text>
      <Text variant="label" color="secondary" style={styles.source}>
        {source}
      </Text>
      <Text variant="label" selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function ConnectionLogScreen({
  onBack,
}: {
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation('desk');

  const { bottom } = useSafeAreaInsets();
  const entries = useSyncExternalStore(
    connectionLog.subscribe,
    connectionLog.entries,
  );
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const text = useMemo(() => logText(entries), [entries]);
  const empty = entries.length === 0;

  return (
    <Screen>
      <Header title={t('log.title')} onBack={onBack}>
        <Button
          variant="text"
          label={t('log.clear')}
          disabled={empty}
          onPress={connectionLog.clear}
        />
        {!empty && (
          <CopyButton value={text} accessibilityLabel={t('log.copy')} />
        )}
      </Header>
      <Banner text={t('log.hint')} />

      <FlatList
        data={newestFirst}
        initialNumToRender={30}
        tabIndex={0}
        renderItem={({ item }) => <LogLine entry={item} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
        ListEmptyComponent={
          <EmptyState icon="pulse-outline" title={t('log.empty')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  line: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  source: { minWidth: 48 },
  text: { flex: 1 },
});
