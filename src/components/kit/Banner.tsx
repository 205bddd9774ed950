import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { isTransient } from '../../../client/refusals';
import { errorText } from '../../i18n';
import { space, type Tone, tones } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type BannerAction = {
  label: string;
  onPress: () => void;
  busy?: boolean;
  /** For the action that the banner is there for. */
  variant?: 'primary';
};

type Props = {
  text: string;
  tone?: Tone;
  icon?: IconName;
  actions?: BannerAction[];
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  /** After the text, for what changes too often to be read out, such as a clock. */
  children?: ReactNode;
};

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({
  text,
  tone = 'neutral',
  icon = icons[tone],
  actions = [],
  onDismiss,
  style,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      <View style={styles.message}>
        <Icon name={icon} color={color} />
        <Text
          variant="detail"
          color={color}
          role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}
          style={styles.text}
        >
          {text}
        </Text>
        {children}
      </View>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="text"
          style={action.variant && styles.filled}
          {...action}
        />
      ))}
      {onDismiss && (
        <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

type ErrorBannerProps = {
  error: unknown;
  onRetry?: () => void;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Says why something failed, with Retry where that can help. Without an error it shows nothing. */
export function ErrorBanner({
  error,
  onRetry,
  ...props
}: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  return error ? (
    <Banner
      tone="danger"
      text={errorText(error)}
      actions={
        onRetry && isTransient(error)
          ? [{ label: t('retry'), onPress: onRetry }]
          : []
      }
      {...props}
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  filled: { marginVertical: space.xs },
});
