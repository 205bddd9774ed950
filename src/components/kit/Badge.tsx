import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Status } from '../../../protocol/agents';
import { radius, space, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName; tabular?: boolean };

export function Badge({
  label,
  tone = 'neutral',
  icon,
  tabular,
}: Props): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="badge"
        tabular={tabular}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export const statusLooks: Record<Status, { tone: Tone; icon: IconName }> = {
  available: { tone: 'good', icon: 'checkmark-circle' },
  busy: { tone: 'danger', icon: 'remove-circle' },
  away: { tone: 'warning', icon: 'time' },
  offline: { tone: 'neutral', icon: 'ellipse-outline' },
  wrapup: { tone: 'warning', icon: 'create' },
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...statusLooks[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
