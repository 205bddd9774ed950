import { useFocusEffect } from '@react-navigation/native';
import dayjs from 'dayjs';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReportQuery } from '../../../protocol/reports';
import { useOrganisationQuery } from '../../api/organisation';
import { saveCallsCsv, useReportQuery } from '../../api/reports';
import { useAction, useConnection } from '../../hooks';
import { space } from '../../theme';
import {
  Button,
  ErrorBanner,
  NotYetLoaded,
  Picker,
  Screen,
  Text,
} from '../kit';
import { DaysDialog } from './DaysDialog';
import { daysOf, type Period, PERIODS } from './periods';
import { ReportView } from './ReportView';

const dayText = (day: string): string => dayjs(day).format('D MMM YYYY');

function Reports({ timeZone }: { timeZone: string }): ReactElement {
  const { t } = useTranslation('reports');
  const now = useConnection().now();
  const [choice, setChoice] = useState<Period | ReportQuery>('thisWeek');
  const [isTyping, setTyping] = useState(false);
  const isPeriod = typeof choice === 'string';
  const days = isPeriod ? daysOf(choice, now, timeZone) : choice;
  const { currentData: report, error, refetch } = useReportQuery(days);
  const save = useAction(saveCallsCsv);
  // A tab stays mounted, and its figures would be those of the last visit.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.bar}>
        <Picker
          label={t('period')}
          labelHidden
          value={isPeriod ? choice : null}
          placeholder={t('chosenDays')}
          options={PERIODS.map(value => ({
            value,
            label: t(`periods.${value}`),
          }))}
          onChange={setChoice}
          containerStyle={styles.period}
        />
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={t('chooseDays')}
          onPress={() => setTyping(true)}
        />
        <Text variant="detail" color="secondary" style={styles.days}>
          {t(days.from === days.to ? 'day' : 'range', {
            from: dayText(days.from),
            to: dayText(days.to),
            timeZone,
          })}
        </Text>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('export')}
          busy={save.busy}
          onPress={() => save.run(days)}
        />
      </View>
      <ErrorBanner
        error={save.error}
        onRetry={save.retry}
        onDismiss={save.clear}
      />
      {report && !error ? (
        <ReportView report={report} />
      ) : (
        <NotYetLoaded error={error} onRetry={refetch} />
      )}
      {isTyping && (
        <DaysDialog
          days={days}
          onChange={setChoice}
          onClose={() => setTyping(false)}
        />
      )}
    </ScrollView>
  );
}

export function ReportsTab(): ReactElement {
  const { data: profile, error, refetch } = useOrganisationQuery();
  if (!profile) {
    return <NotYetLoaded error={error} onRetry={refetch} />;
  }
  return (
    <Screen>
      <Reports timeZone={profile.timeZone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.xl, padding: space.lg },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  period: { width: 170 },
  days: { flexGrow: 1, flexBasis: 160 },
});
