import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../protocol/reports';
import { space } from '../../theme';
import { EmptyState, Segmented, Text } from '../kit';
import { figuresFor, type Group, GROUPS } from './figures';
import { FigureTable } from './FigureTable';
import { HourChart } from './HourChart';

export function ReportView({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'records']);
  const [shown, setShown] = useState<Group>('calls');
  const { total, skills, agents, hours } = report;
  if (skills.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('empty')}
        hint={t('emptyHint')}
      />
    );
  }
  const ofQueue = figuresFor('queue', t);
  return (
    <>
      <View role="group" aria-label={t('total')} style={styles.totals}>
        {GROUPS.map(group => (
          <View key={group} style={styles.group}>
            {ofQueue[group].map(({ label, of }) => (
              <View key={label} accessible style={styles.total}>
                <Text variant="meta" color="secondary">
                  {label}
                </Text>
                <Text variant="title" tabular>
                  {of(total)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.section}>
        <Text role="heading" aria-level={2} variant="title">
          {t('chart.title')}
        </Text>
        <HourChart hours={hours} />
      </View>
      <View style={styles.section}>
        <Text role="heading" aria-level={2} variant="title">
          {t('tables')}
        </Text>
        <Segmented
          label={t('group')}
          value={shown}
          options={GROUPS.map(value => ({
            value,
            label: t(`groups.${value}`),
          }))}
          onChange={setShown}
        />
        <FigureTable
          title={t('bySkill')}
          subject={t('skill')}
          columns={ofQueue[shown]}
          rows={skills.map(row => ({
            ...row,
            name: row.name ?? t(row.id ? 'deletedSkill' : 'noSkill'),
          }))}
        />
        <FigureTable
          title={t('byAgent')}
          subject={t('agent')}
          columns={figuresFor('agent', t)[shown]}
          rows={agents}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  totals: { gap: space.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  total: { minWidth: 110, flexBasis: '14%', gap: 2 },
});
