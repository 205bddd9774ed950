import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../protocol/reports';
import { type ColorName, colors, space } from '../../theme';
import { Text } from '../kit';
import { countText, durationText } from './figures';

const CALLS_HEIGHT = 110;
const WAITS_HEIGHT = 50;
/** So that short waits look short. */
const LEAST_SCALE_MS = 30_000;
const LABELLED_EVERY = 3;

function Bar({
  height,
  color,
}: {
  height: number;
  color: ColorName;
}): ReactElement {
  return <View style={{ height, backgroundColor: colors[color] }} />;
}

function Key({
  color,
  label,
}: {
  color: ColorName;
  label: string;
}): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="meta" color="secondary">
        {label}
      </Text>
    </View>
  );
}

/** Calls rise above the hours, and their waits hang below. */
export function HourChart({ hours }: Pick<Report, 'hours'>): ReactElement {
  const { t } = useTranslation(['reports', 'records']);
  const mostCalls = Math.max(...hours.map(({ offered }) => offered));
  const waitScale = Math.max(
    LEAST_SCALE_MS,
    ...hours.map(hour => hour.averageWaitMs ?? 0),
  );
  const perCall = CALLS_HEIGHT / (mostCalls || 1);
  const perMs = WAITS_HEIGHT / waitScale;
  return (
    <View role="group" aria-label={t('chart.title')} style={styles.chart}>
      <View style={styles.legend}>
        <Text variant="meta" color="secondary">
          {t('chart.calls', { most: countText(mostCalls) })}
        </Text>
        <Key color="ink" label={t('chart.answered')} />
        <Key color="danger" label={t('chart.unanswered')} />
      </View>
      <View style={styles.hours}>
        {hours.map(({ offered, answered, averageWaitMs }, hour) => (
          <View
            key={hour}
            role="img"
            accessible
            aria-label={t('chart.hour', {
              hour,
              offered,
              answered,
              wait: durationText(averageWaitMs, t),
            })}
            style={styles.hour}
          >
            <View style={styles.calls}>
              <Bar height={(offered - answered) * perCall} color="danger" />
              <Bar height={answered * perCall} color="ink" />
            </View>
            <Text variant="meta" color="secondary" tabular style={styles.label}>
              {hour % LABELLED_EVERY ? ' ' : hour}
            </Text>
            <View style={styles.waits}>
              <Bar height={(averageWaitMs ?? 0) * perMs} color="secondary" />
            </View>
          </View>
        ))}
      </View>
      <Key
        color="secondary"
        label={t('chart.waits', { most: durationText(waitScale, t) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10 },
  hours: { flexDirection: 'row', gap: 3 },
  hour: { flex: 1 },
  calls: {
    height: CALLS_HEIGHT + 2,
    justifyContent: 'flex-end',
    gap: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  label: { alignSelf: 'center', width: 20, textAlign: 'center' },
  waits: {
    height: WAITS_HEIGHT + 1,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
