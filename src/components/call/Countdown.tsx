import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks';
import { colors, radius } from '../../theme';
import { Text } from '../kit';

const HURRY_SECONDS = 5;

export function Countdown({ until }: { until: number }): ReactElement {
  const { t } = useTranslation('call');
  const count = Math.max(0, Math.round((until - useNow()) / 1000));
  const hurry = count <= HURRY_SECONDS;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.secondsLeft', { count })}
      style={[styles.ring, hurry && styles.hurry]}
    >
      <Text variant="headline" color={hurry ? 'danger' : 'ink'} tabular>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.ink,
  },
  hurry: { borderColor: colors.danger },
});
