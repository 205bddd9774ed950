import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Figures } from '../../../protocol/reports';
import { colors, sizes, space } from '../../theme';
import { Button, Text } from '../kit';
import type { Figure } from './figures';

const ROWS_AT_A_TIME = 100;

type Props = {
  title: string;
  /** Heads the column of names. */
  subject: string;
  columns: Figure[];
  rows: (Figures & { id: string | null; name: string })[];
};

export function FigureTable({
  title,
  subject,
  columns,
  rows,
}: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <>
      <ScrollView
        horizontal
        role="region"
        aria-label={title}
        tabIndex={0}
        style={styles.frame}
        contentContainerStyle={styles.table}
      >
        <View role="table" aria-label={title} style={styles.table}>
          <View role="row" style={[styles.row, styles.head]}>
            {[subject, ...columns.map(({ label }) => label)].map(
              (label, index) => (
                <Text
                  key={label}
                  role="columnheader"
                  variant="meta"
                  color="secondary"
                  style={index ? styles.cell : styles.name}
                >
                  {label}
                </Text>
              ),
            )}
          </View>
          {rows.slice(0, shown).map(row => (
            <View key={row.id} role="row" style={styles.row}>
              <Text role="rowheader" variant="rowTitle" style={styles.name}>
                {row.name}
              </Text>
              {columns.map(({ label, of }) => (
                <Text
                  key={label}
                  role="cell"
                  variant="detail"
                  tabular
                  style={styles.cell}
                >
                  {of(row)}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {rows.length > shown && (
        <Button
          variant="secondary"
          label={t('more')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  table: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  head: { alignItems: 'flex-end', borderBottomColor: colors.hairline },
  name: { flexGrow: 2, width: 130 },
  cell: { flexGrow: 1, width: 76, textAlign: 'right' },
});
