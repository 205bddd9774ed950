import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../protocol/reports';
import { space } from '../../theme';
import { EmptyState, Text } from '../kit';
import { figuresFor } from './figures';
import { FigureTable } from './FigureTable';
import { HourChart } from './HourChart';

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ReportView({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'records']);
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
        {ofQueue.map(({ label, of }) => (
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
      <Section title={t('chart.title')}>
        <HourChart hours={hours} />
      </Section>
      <Section title={t('bySkill')}>
        <FigureTable
          title={t('bySkill')}
          subject={t('skill')}
          columns={ofQueue}
          rows={skills.map(row => ({
            ...row,
            name: row.name ?? t(row.id ? 'deletedSkill' : 'noSkill'),
          }))}
        />
      </Section>
      <Section title={t('byAgent')}>
        <FigureTable
          title={t('byAgent')}
          subject={t('agent')}
          columns={figuresFor('agent', t)}
          rows={agents}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  total: { width: 108, gap: 2 },
});
