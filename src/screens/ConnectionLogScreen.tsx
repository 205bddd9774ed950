import dayjs from 'dayjs';
import { type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Header,
  Screen,
  Text,
} from '../components/kit';
import { useAction, useToast } from '../hooks';
import { device } from '../platform/device';
import { colors, space } from '../theme';
import { connectionLog, type LogEntry } from '../utils/connectionLog';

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
  const { t } = useTranslation(['desk', 'common']);
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  const entries = useSyncExternalStore(
    connectionLog.subscribe,
    connectionLog.entries,
  );
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const copy = useAction(async () => {
    await device.copyText(connectionLog.asText());
    toast(t('common:copied'));
  });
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
        <Button
          variant="text"
          icon="copy-outline"
          label={t('common:copy')}
          disabled={empty}
          onPress={copy.run}
        />
      </Header>
      <Banner text={t('log.hint')} />
      <ErrorBanner error={copy.error} onDismiss={copy.clear} />
      <FlatList
        data={newestFirst}
        initialNumToRender={30}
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
