import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Caller } from '../../../protocol/caller';
import { useLanguageName } from '../../hooks/useLanguageName';
import { space } from '../../theme';
import { formatTime } from '../../utils/formatTime';
import { Text } from '../kit';
import { VerifiedBadge } from './VerifiedBadge';

type Props = { caller: Caller; now: number };
type Fact = [label: string, value: string | null];

export function CallerFacts({ caller, now }: Props): ReactElement {
  const { t } = useTranslation('caller');
  const { appointmentAt, details } = caller;
  const facts: Fact[] = [
    [t('reference'), caller.reference],
    [t('appointment'), appointmentAt ? formatTime(appointmentAt, now) : null],
    [t('language'), useLanguageName(caller.language)],
    [t('callAddress'), caller.callAddress],
    ...Object.entries(details).map(
      ([label, value]): Fact => [
        label,
        typeof value === 'boolean' ? t(value ? 'yes' : 'no') : String(value),
      ],
    ),
    [t('page'), caller.pageUrl],
  ];
  return (
    <View style={styles.facts}>
      <View style={styles.name}>
        <Text variant="title" selectable style={styles.words}>
          {caller.name}
        </Text>
        <VerifiedBadge verified={caller.verified} />
      </View>
      {facts.map(([label, value], index) =>
        value ? (
          <View key={index} style={styles.fact}>
            <Text variant="label" color="secondary" style={styles.label}>
              {label}
            </Text>
            <Text variant="detail" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  label: { width: 104 },
  value: { flex: 1, minWidth: 0 },
});
