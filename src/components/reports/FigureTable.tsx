import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Figures } from '../../../protocol/reports';
import { colors, sizes, space } from '../../theme';
import { Text } from '../kit';
import type { Figure } from './figures';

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
  return (
    <ScrollView
      horizontal
      role="region"
      aria-label={title}
      tabIndex={0}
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
        {rows.map(row => (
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
  );
}

const styles = StyleSheet.create({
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
  name: { flexGrow: 1, width: 150 },
  cell: { width: 68, textAlign: 'right' },
});
