import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../../i18n';
import { colors, space } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={36} color="faint" />
      <Text variant="title" style={styles.words}>
        {title}
      </Text>
      {hint ? (
        <Text variant="detail" color="secondary" style={styles.words}>
          {hint}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} color={colors.ink} />
    </View>
  );
}

type FailureProps = { error: unknown; onRetry: () => void };

export function LoadFailed({ error, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('loadFailed')}
      hint={errorText(error)}
      action={
        <Button variant="secondary" label={t('retry')} onPress={onRetry} />
      }
    />
  );
}

/** Stands in for what a query has yet to return. */
export function NotYetLoaded(props: FailureProps): ReactElement {
  return props.error ? <LoadFailed {...props} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  words: { maxWidth: 380, textAlign: 'center' },
  action: { marginTop: space.sm },
});
